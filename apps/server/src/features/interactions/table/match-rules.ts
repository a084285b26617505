import {
  SAME_INGREDIENT,
  type Composition,
  type Ingredient,
  type Rule,
} from './interaction-table.ts';

/** The ingredients of one medication that can be a rule's first or second ingredient. */
interface RuleCandidates {
  firstIngredients: Ingredient[];
  secondIngredients: Ingredient[];
}

export type CandidatesByRule = Map<Rule, RuleCandidates>;

export interface RuleMatch extends Rule {
  firstIngredient: Ingredient;
  secondIngredient: Ingredient;
}

function hasAnyProperty(ingredient: Ingredient, properties: string[]): boolean {
  return properties.some((property) => ingredient.properties.has(property));
}

/** Runs once for each medication, so that a pair does not cost ingredients × ingredients × rules. */
export function findCandidates(rules: Rule[], composition: Composition): CandidatesByRule {
  const allIngredients = [...composition.ingredients, ...composition.possibleIngredients];

  return new Map(
    rules.map((rule) => {
      const ingredients = allIngredients.filter((item) => !hasAnyProperty(item, rule.except));
      const firstIngredients = ingredients.filter((item) => hasAnyProperty(item, rule.first));
      const secondIngredients = rule.second.includes(SAME_INGREDIENT)
        ? firstIngredients
        : ingredients.filter((item) => hasAnyProperty(item, rule.second));
      return [rule, { firstIngredients, secondIngredients }];
    }),
  );
}

function matchRule(
  rule: Rule,
  first: CandidatesByRule,
  second: CandidatesByRule,
): RuleMatch | null {
  const requiresSameIngredient = rule.second.includes(SAME_INGREDIENT);
  const secondIngredients = second.get(rule)?.secondIngredients ?? [];

  for (const firstIngredient of first.get(rule)?.firstIngredients ?? []) {
    const secondIngredient = secondIngredients.find((ingredient) =>
      requiresSameIngredient ? ingredient === firstIngredient : ingredient !== firstIngredient,
    );
    if (secondIngredient) return { ...rule, firstIngredient, secondIngredient };
  }
  return null;
}

/** Lists the rules that two medications match in either direction, in the table's order. */
export function matchRules(a: CandidatesByRule, b: CandidatesByRule): RuleMatch[] {
  return [...a.keys()].flatMap((rule) => matchRule(rule, a, b) ?? matchRule(rule, b, a) ?? []);
}
