import { endpoints } from '@care/domain/api/endpoints';
import { emailField, normalizeEmail } from '@care/domain/auth/email';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { useSignInAction } from './use-sign-in-action.tsx';
import { sendRequest } from '../../api/send-request.ts';
import { useAuthState, useSessionManager } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';
import { Notice } from '../../ui/notice.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { signInWithPasskey } from '../passkeys/passkey-flows.ts';

const emailSchema = object({ email: emailField });

interface Props {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: Props): ReactElement {
  const sessionManager = useSessionManager();
  const { services } = sessionManager;
  const { wasSessionRefused } = useAuthState();
  const { control, handleSubmit } = useSchemaForm(emailSchema, { email: initialEmail });

  const sendAction = useSignInAction(
    handleSubmit(async (body) => {
      await sendRequest(services, endpoints.requestSignInCode, { body });
      onCodeSent(normalizeEmail(body.email));
    }),
  );
  const passkeyAction = useSignInAction(() => signInWithPasskey(sessionManager));

  const blockingScreen = sendAction.blockingScreen ?? passkeyAction.blockingScreen;
  if (blockingScreen) return blockingScreen;

  return (
    <Screen navigation="none">
      <ScrollContent>
        <Text variant="headline" role="heading">
          Sign in
        </Text>
        {wasSessionRefused && (
          <Notice
            tone="caution"
            icon="logout"
            title="This phone was signed out"
            message="Sign in with the same address to get dose reminders again, and to send anything that hadn't synced."
          />
        )}
        <Text>We’ll e-mail you a code. If you’re new, this creates your account.</Text>
        <TextField
          control={control}
          name="email"
          label="E-mail address"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => sendAction.run()}
        />
        {sendAction.errorNotice}
        <Button
          variant="filled"
          label="Send code"
          isLoading={sendAction.isRunning}
          onPress={sendAction.run}
        />
        <Button
          variant="text"
          icon="key-outline"
          label="Sign in with a passkey"
          isLoading={passkeyAction.isRunning}
          onPress={passkeyAction.run}
        />
        {passkeyAction.errorNotice}
      </ScrollContent>
    </Screen>
  );
}
