import { useState, type ReactElement } from 'react';

import { useAccountState } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { ToggleRow } from '../../ui/toggle-row.tsx';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';
import { AiConsentSheet } from '../assistant/ai-consent-sheet.tsx';
import { setAiConsent } from '../assistant/ai-consent.ts';

/** Withdraws consent at once, and grants it only through the consent sheet. */
export function AiConsentToggle(): ReactElement {
  const session = useSession();
  const { account } = useAccountState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const withdrawAction = useSubmitAction(() => setAiConsent(session, false));
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ToggleRow
        label="AI features"
        description="The assistant, summaries and briefs. Turning this off also stops them for your care circles."
        value={account.aiConsentAt !== null}
        onChange={(isGranted) => (isGranted ? setIsSheetOpen(true) : withdrawAction.run())}
      />
      {withdrawAction.errorNotice}
      {isSheetOpen && <AiConsentSheet onAllow={closeSheet} onDismiss={closeSheet} />}
    </>
  );
}
