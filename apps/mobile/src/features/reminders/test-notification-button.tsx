import { endpoints } from '@care/domain/api/endpoints';
import { buildTestContent } from '@care/domain/notifications/notification-content';
import { addMilliseconds, SECOND_MS } from '@care/domain/time/durations';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '../../api/error-messages.ts';
import { useSession } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useAction } from '../../ui/use-action.ts';

const LOCAL_TEST_DELAY_MS = 5 * SECOND_MS;
const PUSH_FAILURE_TEXT = "The test over the internet wasn't sent.";

/** Tests both ways in which a reminder arrives. */
export function TestNotificationButton({ canSchedule }: { canSchedule: boolean }): ReactElement {
  const { api, services } = useSession();
  const [resultLines, setResultLines] = useState<string[]>([]);
  const addResultLine = (line: string): void => setResultLines((lines) => [...lines, line]);

  async function sendTests(): Promise<void> {
    setResultLines([]);
    if (canSchedule) {
      await services.notifications.scheduleNotification({
        id: 'test',
        triggerAt: addMilliseconds(services.deviceClock.getTime(), LOCAL_TEST_DELAY_MS),
        ...buildTestContent('local'),
      });
      addResultLine('A test from this phone comes in 5 seconds.');
    }

    const { isSent } = await api.sendRequest(endpoints.sendTestNotification, {});
    addResultLine(
      isSent
        ? 'A test over the internet is on its way.'
        : `${PUSH_FAILURE_TEXT} Close the app fully, open it and try again.`,
    );
  }
  const sendAction = useAction(sendTests, (error) =>
    addResultLine(`${PUSH_FAILURE_TEXT} ${getErrorMessage(error)}`),
  );

  return (
    <>
      <Button
        label="Send a test"
        icon="bell-ring-outline"
        isLoading={sendAction.isRunning}
        onPress={sendAction.run}
      />
      {resultLines.length > 0 && <Notice message={resultLines.join(' ')} />}
    </>
  );
}
