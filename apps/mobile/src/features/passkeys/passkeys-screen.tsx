import { endpoints } from '@care/domain/api/endpoints';
import { MAXIMUM_PASSKEY_COUNT } from '@care/domain/passkeys/passkey';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { addPasskey } from './passkey-flows.ts';
import { PasskeyRow } from './passkey-row.tsx';
import { getErrorMessage } from '../../api/error-messages.ts';
import { hasErrorCode } from '../../api/request-error.ts';
import { useSession } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';

const INTRODUCTION =
  "A passkey signs you in with your face, fingerprint or phone's passcode. Anyone who can unlock this phone can use it. Sign-in codes keep working.";

function describeAddError(error: unknown): string {
  return hasErrorCode(error, 'INVALID_PASSKEY')
    ? "The passkey wasn't added. Please try again."
    : getErrorMessage(error);
}

export function PasskeysScreen(): ReactElement {
  const session = useSession();
  const passkeysQuery = useQuery({
    queryKey: ['passkeys'],
    queryFn: () => session.api.sendRequest(endpoints.listPasskeys, {}),
  });
  const addAction = useSubmitAction(async () => {
    await addPasskey(session);
    await passkeysQuery.refetch();
  }, describeAddError);

  const footer = passkeysQuery.data && (
    <>
      {addAction.errorNotice}
      {passkeysQuery.data.passkeys.length < MAXIMUM_PASSKEY_COUNT ? (
        <Button
          variant="filled"
          icon="plus"
          label="Add a passkey"
          isLoading={addAction.isRunning}
          onPress={addAction.run}
        />
      ) : (
        <Text variant="secondary">To add another passkey, remove one first.</Text>
      )}
    </>
  );

  return (
    <Screen title="Passkeys" footer={footer}>
      <QueryContent query={passkeysQuery}>
        {({ passkeys }) => (
          <ScrollContent>
            {passkeys.length === 0 ? (
              <EmptyState
                icon="key-outline"
                title="Sign in without a code"
                message={INTRODUCTION}
              />
            ) : (
              <>
                <Text>{INTRODUCTION}</Text>
                <ListCard>
                  {passkeys.map((passkey) => (
                    <PasskeyRow
                      key={passkey.id}
                      passkey={passkey}
                      onRemoved={passkeysQuery.refetch}
                    />
                  ))}
                </ListCard>
              </>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
