import type { UseQueryResult } from '@tanstack/react-query';

import { loadDraft, type DraftKey } from './drafts.ts';
import { useLocalQuery } from './use-local-query.ts';

/** Reads the draft once, because a reloaded draft would replace what the user is typing. */
export function useInitialDraft<Value>(draftKey: DraftKey): UseQueryResult<Value | null> {
  return useLocalQuery({
    key: ['initialDraft', draftKey],
    tables: [],
    runQuery: (database) => loadDraft<Value>(database, draftKey),
  });
}
