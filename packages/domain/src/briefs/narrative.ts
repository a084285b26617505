import { object } from 'yup';

import { getInsightRange } from '../insights/ranges.ts';
import { planLimits, type Plan } from '../plans/plan.ts';
import { addDays, type DateRange } from '../time/dates.ts';
import { createRequiredTextField } from '../validation/fields.ts';

/** The AI summary of one range of Insights. */
export interface Narrative {
  text: string;
  createdAt: string;
}

export const narrativeOutputSchema = object({ text: createRequiredTextField(5000) });

/** Counts the 3 months from yesterday, because a device may choose `range` just before midnight. */
export function isNarrativeInPlan(range: DateRange, plan: Plan, today: string): boolean {
  const earliestStartDate = getInsightRange('3months', addDays(today, -1)).startDate;
  return planLimits[plan].hasLongRangeInsights || range.startDate >= earliestStartDate;
}
