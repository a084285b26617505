import { endpoints } from '@care/domain/api/endpoints';
import type { NameSuggestions } from '@care/domain/interactions/endpoints';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useSession } from '../../session/session-context.ts';
import { useDebouncedText } from '../../ui/use-debounced-text.ts';

const MINIMUM_TEXT_LENGTH = 2;

/** Suggestions are optional, so a failed request returns none. */
export function useNameSuggestions(text: string): NameSuggestions {
  const { api } = useSession();
  const debouncedText = useDebouncedText(text);

  const { data, isPlaceholderData } = useQuery({
    queryKey: ['medicationNameSuggestions', debouncedText],
    queryFn: () =>
      api.sendRequest(endpoints.suggestMedicationNames, { body: { text: debouncedText } }),
    enabled: debouncedText.length >= MINIMUM_TEXT_LENGTH,
    // Keeps the fields below from moving at each keystroke.
    placeholderData: keepPreviousData,
  });

  if (!data || text.length < MINIMUM_TEXT_LENGTH) return { completions: [], correction: null };
  // A correction of earlier text would discard what was typed since.
  const isOutdated = isPlaceholderData || text !== debouncedText;
  return { completions: data.completions, correction: isOutdated ? null : data.correction };
}
