import type { Child } from '@care/domain/children/child';
import { getCardContent, type CardContent } from '@care/domain/emergency/card-content';
import { renderCardPage } from '@care/domain/emergency/card-page';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmergencyCardView } from './emergency-card-view.tsx';
import { useServices } from '../../services/services.ts';
import { useSyncStatus } from '../../session/session-context.ts';
import { useLocalQuery } from '../../session/use-local-query.ts';
import { useToday } from '../../session/use-now.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useAvatarUri } from '../avatars/use-avatar-uri.ts';
import { loadMedicationRecords, MEDICATION_TABLE_NAMES } from '../medications/queries.ts';

function CardActions({ child, content }: { child: Child; content: CardContent }): ReactElement {
  const { printing } = useServices();
  const pageOptions = { photoUri: useAvatarUri(child), today: useToday(child.timeZone) };
  const printAction = useAction(() =>
    printing.printHtml(renderCardPage(content, pageOptions).html),
  );
  const shareAction = useAction(() => printing.sharePdf(renderCardPage(content, pageOptions)));

  return (
    <>
      {child.isOwner && !child.archived && (
        <Button
          variant="filled"
          icon="pencil-outline"
          label={child.emergencyCard ? 'Edit the card' : 'Fill in the card'}
          onPress={() => router.navigate(`/emergency-card-editor?childId=${child.id}`)}
        />
      )}
      <Row isWrapping>
        <Button
          icon="printer-outline"
          label="Print"
          isFlexible
          isLoading={printAction.isRunning}
          onPress={printAction.run}
        />
        <Button
          icon="export-variant"
          label="Share as PDF"
          isFlexible
          isLoading={shareAction.isRunning}
          onPress={shareAction.run}
        />
      </Row>
    </>
  );
}

export function EmergencyCardSection({ child }: { child: Child }): ReactElement {
  const today = useToday(child.timeZone);
  const hasSynced = useSyncStatus('lastSyncedAt') !== null;
  const medicationsQuery = useLocalQuery({
    key: ['emergencyCardMedications', child.id],
    tables: MEDICATION_TABLE_NAMES,
    runQuery: (database) => loadMedicationRecords(database, child),
  });

  return (
    <QueryContent query={medicationsQuery}>
      {(medicationRecords) => {
        const content = getCardContent(child, medicationRecords, today);
        return (
          <>
            {!hasSynced && (
              <Notice
                tone="caution"
                message="This phone hasn't finished syncing, so medications may be missing."
              />
            )}
            <EmergencyCardView child={child} content={content} />
            {hasSynced && <CardActions child={child} content={content} />}
          </>
        );
      }}
    </QueryContent>
  );
}
