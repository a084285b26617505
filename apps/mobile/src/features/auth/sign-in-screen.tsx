import { useState, type ReactElement } from 'react';

import { CodeStep } from './code-step.tsx';
import { EmailStep } from './email-step.tsx';

export function SignInScreen(): ReactElement {
  const [{ email, isCodeSent }, setState] = useState({ email: '', isCodeSent: false });

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setState({ email, isCodeSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentEmail) => setState({ email: sentEmail, isCodeSent: true })}
    />
  );
}
