import { sortBySeverity, type Interaction } from '@care/domain/interactions/interaction-flag';

import { capitalizeText } from './capitalize-text.ts';
import type { Ingredient } from './interaction-table.ts';
import type { RuleMatch } from './match-rules.ts';

/** Past this count, only serious effects are described: a long summary would hide them. */
const MAXIMUM_EFFECT_COUNT = 3;

const alternativesFormat = new Intl.ListFormat('en-CA', { type: 'disjunction' });

function formatMatch({ summary, firstIngredient, secondIngredient }: RuleMatch): string {
  return summary
    .split('. ')
    .map((sentence) =>
      capitalizeText(
        sentence
          .replaceAll('{first}', firstIngredient.name)
          .replaceAll('{second}', secondIngredient.name),
      ),
    )
    .join('. ');
}

/** Describes the most severe match of each effect. Returns null without a match. */
export function summarizeMatches(
  allMatches: RuleMatch[],
  possibleIngredients: Ingredient[],
): Interaction | null {
  const sortedMatches = sortBySeverity(allMatches);
  const matches = sortedMatches
    .filter((match) => match === sortedMatches.find(({ effect }) => effect === match.effect))
    .filter(({ severity }, index) => severity === 'serious' || index < MAXIMUM_EFFECT_COUNT);
  const [mostSevereMatch] = matches;
  if (!mostSevereMatch) return null;

  const lines = matches.map(formatMatch);
  const uncertainNames = new Set(
    matches
      .flatMap((match) => [match.firstIngredient, match.secondIngredient])
      .filter((ingredient) => possibleIngredients.includes(ingredient))
      .map(({ name }) => name),
  );
  if (uncertainNames.size > 0) {
    const alternatives = alternativesFormat.format(uncertainNames);
    lines.push(`Not every product with this name has ${alternatives}, so check the label.`);
  }
  return { severity: mostSevereMatch.severity, summary: lines.join('\n') };
}
