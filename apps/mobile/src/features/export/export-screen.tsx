import { formatBytes } from '@care/domain/bytes/format-bytes';
import { EXPORT_MIME_TYPE } from '@care/domain/export/endpoints';
import type { ReactElement } from 'react';

import { useExport, type ExportState } from './use-export.ts';
import { getErrorMessage } from '../../api/error-messages.ts';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useUnsyncedData } from '../account/use-unsynced-data.ts';

function ExportProgress({ state }: { state: ExportState }): ReactElement {
  if (state.status !== 'downloading') return <ProgressBar label="Getting ready" fraction={0} />;

  const { transferredBytes } = state;
  const totalBytes = Math.max(state.estimatedBytes, transferredBytes);
  return (
    <ProgressBar
      label={`${formatBytes(transferredBytes)} of about ${formatBytes(totalBytes)}. Keep this screen open.`}
      fraction={transferredBytes / totalBytes}
    />
  );
}

function ExportActions(): ReactElement {
  const { files } = useServices();
  const { state, startExport, cancelExport } = useExport();
  const shareAction = useAction((uri: string) => files.shareFile(uri, EXPORT_MIME_TYPE));

  if (state.status === 'ready') {
    return (
      <>
        <Notice
          tone="positive"
          icon="check-circle-outline"
          title="Your export is ready"
          message="Save it before you leave this screen."
        />
        <Button variant="filled" label="Save or share" onPress={() => shareAction.run(state.uri)} />
      </>
    );
  }
  if (state.status === 'preparing' || state.status === 'downloading') {
    return (
      <>
        <ExportProgress state={state} />
        <Button label="Cancel export" onPress={cancelExport} />
      </>
    );
  }
  return (
    <>
      {state.status === 'failed' && (
        <Notice tone="caution" icon="alert-circle-outline" message={getErrorMessage(state.error)} />
      )}
      <Button variant="filled" label="Create export" onPress={startExport} />
    </>
  );
}

export function ExportScreen(): ReactElement {
  const unsyncedDescriptions = useUnsyncedData().data ?? [];

  return (
    <Screen title="Export your data" footer={<ExportActions />}>
      <ScrollContent>
        <Text>
          Get one ZIP file with everything that you can see, for every child. It’s free on every
          plan.
        </Text>
        {unsyncedDescriptions.length > 0 && (
          <Notice
            tone="caution"
            title="Not included yet"
            message={unsyncedDescriptions.join(', ')}
          />
        )}
        <ListCard>
          <ListRow
            icon="table"
            title="Spreadsheets"
            description="Notes, medications, doses, measurements and the calendar, ready for Excel"
          />
          <ListRow
            icon="folder-lock-outline"
            title="Vault files"
            description="Every report, form and document"
          />
          <ListRow
            icon="code-json"
            title="A complete copy"
            description="All of it as JSON, with the profile, your chats and your briefs"
          />
        </ListCard>
        <Text variant="secondary">
          The file isn’t encrypted, so keep it somewhere private. If you are in someone else’s
          circle, they can see that you exported their child’s record.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
