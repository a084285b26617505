import { endpoints } from '@care/domain/api/endpoints';
import { signInCodeField } from '@care/domain/auth/endpoints';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { useSignInAction } from './use-sign-in-action.tsx';
import { sendRequest } from '../../api/send-request.ts';
import { useAuthState, useSessionManager } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';
import { Column } from '../../ui/layout.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { showToast } from '../../ui/toast.tsx';

const codeSchema = object({ signInCode: signInCodeField });

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: Props): ReactElement {
  const sessionManager = useSessionManager();
  const { services } = sessionManager;
  const { eligibility } = useAuthState();
  const { control, handleSubmit } = useSchemaForm(codeSchema, { signInCode: '' });

  const signInAction = useSignInAction(
    handleSubmit(async ({ signInCode }) => {
      if (!eligibility) throw new Error('The sign-in route requires a stored eligibility');
      const body = {
        ...eligibility,
        email,
        signInCode,
        hasAcceptedTerms: true,
        deviceName: services.deviceName,
      };
      await sessionManager.signIn(await sendRequest(services, endpoints.signInWithCode, { body }));
    }),
  );
  const resendAction = useSignInAction(async () => {
    await sendRequest(services, endpoints.requestSignInCode, { body: { email } });
    showToast('We sent a new code');
  });

  const blockingScreen = signInAction.blockingScreen ?? resendAction.blockingScreen;
  if (blockingScreen) return blockingScreen;

  return (
    <Screen navigation="none">
      <ScrollContent>
        <Text variant="headline" role="heading">
          Check your e-mail
        </Text>
        <Text>We sent a code to {email}. It works for 10 minutes.</Text>
        <TextField
          control={control}
          name="signInCode"
          label="6-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => signInAction.run()}
        />
        {signInAction.errorNotice ?? resendAction.errorNotice}
        <Column>
          <Button
            variant="filled"
            label="Sign in"
            isLoading={signInAction.isRunning}
            onPress={signInAction.run}
          />
          <Button
            variant="text"
            label="Send a new code"
            isLoading={resendAction.isRunning}
            onPress={resendAction.run}
          />
          <Button variant="text" label="Use another address" onPress={onChangeEmail} />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
