import { sortBySeverity } from '@care/domain/interactions/interaction-flag';

import type { InteractionChecker } from './interaction-checker.ts';
import { loadInteractionTable } from './table/load-table.ts';
import { findCandidates, matchRules } from './table/match-rules.ts';
import { buildNameIndex } from './table/name-index.ts';
import { resolveName } from './table/resolve-name.ts';
import { suggestNames } from './table/suggest-names.ts';
import { summarizeMatches } from './table/summarize-matches.ts';

/** Reads the CSV files of data/. Rejects if they are inconsistent. */
export async function loadInteractionChecker(): Promise<InteractionChecker> {
  const table = await loadInteractionTable();
  const nameIndex = buildNameIndex(table);

  return {
    checkMedications(medications) {
      const resolvedNames = medications.map((medication) => {
        const resolvedName = resolveName(nameIndex, medication.name);
        return {
          ...resolvedName,
          medication,
          candidates: findCandidates(table.rules, resolvedName),
        };
      });
      const pairs = resolvedNames.flatMap((a, index) =>
        resolvedNames.slice(index + 1).flatMap((b) => {
          const interaction = summarizeMatches(matchRules(a.candidates, b.candidates), [
            ...a.possibleIngredients,
            ...b.possibleIngredients,
          ]);
          return interaction ? { a: a.medication, b: b.medication, ...interaction } : [];
        }),
      );

      return {
        pairs: sortBySeverity(pairs),
        unrecognizedMedications: resolvedNames
          .filter(({ isRecognized }) => !isRecognized)
          .map(({ medication }) => medication),
      };
    },
    suggestNames: (text) => suggestNames(nameIndex, text),
  };
}
