import { getAiAvailability, type AiAvailability } from '@care/domain/assistant/ai-access';

import { useAccountState, useSelectedChild } from '../../session/account-context.ts';

/** AI output is shown only while this is `available`. */
export function useAiAvailability(): AiAvailability {
  return getAiAvailability(useSelectedChild(), useAccountState().account);
}
