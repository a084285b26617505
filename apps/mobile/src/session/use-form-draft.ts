import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { deleteDraft, saveDraft, type DraftKey } from './drafts.ts';
import { useSession } from './session-context.ts';

/** Fills `form` from `draft`, and stores each change. The caller deletes the draft after saving. */
export function useFormDraft<Values extends FieldValues>(
  { reset, subscribe }: UseFormReturn<Values>,
  { childId, key }: DraftKey,
  draft: Values | null,
): void {
  const { database, services } = useSession();

  useEffect(() => {
    if (draft) reset(draft, { keepDefaultValues: true });

    return subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) => {
        const write = isDirty
          ? saveDraft(database, { childId, key }, values)
          : deleteDraft(database, { childId, key });
        write.catch((error: unknown) => services.errorReporter.reportError(error));
      },
    });
  }, [reset, subscribe, database, services, childId, key, draft]);
}
