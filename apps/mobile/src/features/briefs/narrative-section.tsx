import type { DateRange } from '@care/domain/time/dates';

export function NarrativeSection(_props: { range: DateRange }): null {
  return null;
}
