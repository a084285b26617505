import {
  MAXIMUM_CHECKED_NAME_COUNT,
  type InteractionCheckResponse,
} from '@care/domain/interactions/endpoints';

import type { CheckerResult, InteractionChecker, NamedItem } from './interaction-checker.ts';
import { ApiError } from '../../http/api-error.ts';

/** The number of pairs is quadratic, so medications past the limit are reported as unchecked. */
export function runInteractionCheck<Item extends NamedItem>(
  checker: InteractionChecker,
  medications: Item[],
): CheckerResult<Item> {
  try {
    const result = checker.checkMedications(medications.slice(0, MAXIMUM_CHECKED_NAME_COUNT));
    return {
      pairs: result.pairs,
      unrecognizedMedications: [
        ...result.unrecognizedMedications,
        ...medications.slice(MAXIMUM_CHECKED_NAME_COUNT),
      ],
    };
  } catch (cause) {
    throw new ApiError('INTERACTION_CHECK_UNAVAILABLE', 'InteractionChecker failed', { cause });
  }
}

export function buildCheckResponse(result: CheckerResult<NamedItem>): InteractionCheckResponse {
  return {
    pairs: result.pairs.map((pair) => ({ ...pair, a: pair.a.name, b: pair.b.name })),
    unrecognizedNames: [...new Set(result.unrecognizedMedications.map(({ name }) => name))],
  };
}
