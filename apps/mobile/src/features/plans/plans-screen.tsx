import { endpoints } from '@care/domain/api/endpoints';
import { storeLabels } from '@care/domain/plans/labels';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CurrentPlanCard } from './current-plan-card.tsx';
import { ArchivedChildrenNotice, LimitNotice, SharedChildNotice } from './plan-notices.tsx';
import { StoreSection } from './store-section.tsx';
import { getErrorMessage } from '../../api/error-messages.ts';
import { useServices } from '../../services/services.ts';
import { useSession, useSyncStatus } from '../../session/session-context.ts';
import { useRefetchAfterSync } from '../../session/use-refetch-after-sync.ts';
import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';

/** Both stores require these terms and links on the screen that sells a subscription. */
function SubscriptionTerms(): ReactElement {
  const storeLabel = storeLabels[useServices().purchases.store];
  return (
    <Column gap="small">
      <Text variant="secondary">
        You pay through {storeLabel} when you confirm. A subscription renews automatically at the
        price shown, each month or year, unless you cancel it there at least 24 hours before the
        period ends. You can use the Free plan without one.
      </Text>
      <Text variant="secondary">
        If you cancel, nothing is deleted. Children over the new limit become read-only, and you can
        always export your records.
      </Text>
      <Row isWrapping>
        <Button
          variant="text"
          label="Terms of use"
          isFlexible
          onPress={() => router.navigate('/legal/terms')}
        />
        <Button
          variant="text"
          label="Privacy policy"
          isFlexible
          onPress={() => router.navigate('/legal/privacy')}
        />
      </Row>
    </Column>
  );
}

export function PlansScreen(): ReactElement {
  const { api } = useSession();
  const isOnline = useSyncStatus('isOnline');
  const usageQuery = useQuery({
    queryKey: ['planUsage'],
    queryFn: () => api.sendRequest(endpoints.getPlanUsage, {}),
  });
  useRefetchAfterSync(usageQuery);

  return (
    <Screen title="Plans">
      <ScrollContent>
        <LimitNotice />
        <SharedChildNotice />
        <ArchivedChildrenNotice />
        <CurrentPlanCard usage={usageQuery.data} />
        {!isOnline && (
          <Notice icon="cloud-off-outline" message="Usage and purchases need a connection." />
        )}
        {isOnline && usageQuery.isLoadingError && (
          <Notice icon="alert-circle-outline" message={getErrorMessage(usageQuery.error)}>
            <Button label="Try again" onPress={() => void usageQuery.refetch()} />
          </Notice>
        )}
        <StoreSection usage={usageQuery.data} />
        <SubscriptionTerms />
      </ScrollContent>
    </Screen>
  );
}
