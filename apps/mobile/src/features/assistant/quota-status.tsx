import type { AiUsage } from '@care/domain/assistant/ai-usage';
import { formatCount } from '@care/domain/text/format-count';
import { formatMonthAndDay } from '@care/domain/time/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useSelectedChild } from '../../session/account-context.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { WrappingCell } from '../../ui/wrapping-cell.tsx';

export function QuotaStatus({ usage }: { usage: AiUsage }): ReactElement {
  const { isOwner } = useSelectedChild();
  const remainingCount = usage.maximumRequestCount - usage.requestCount;

  if (remainingCount > 0) {
    return (
      <Text variant="secondary" isCentered>
        {remainingCount} of {formatCount(usage.maximumRequestCount, 'request')} left this month
      </Text>
    );
  }
  return (
    <Row gap="none" isWrapping>
      <WrappingCell>
        <Text variant="secondary">No requests left until {formatMonthAndDay(usage.resetDate)}</Text>
      </WrappingCell>
      {isOwner && (
        <Button
          variant="text"
          label="See plans"
          onPress={() => router.navigate('/plans?limit=assistant')}
        />
      )}
    </Row>
  );
}
