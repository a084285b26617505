import { MAXIMUM_UNITS_PER_DOSE, type Dosage } from './medication-schedule.ts';

export type DoseAmount = Pick<Dosage, 'dose' | 'unit' | 'unitsPerDose'>;

/** `scheduledTime` is null for an as-needed dose. An override scales `unitsPerDose` in proportion. */
export function getDoseAmount(dosage: Dosage, scheduledTime: string | null): DoseAmount {
  const { unit, unitsPerDose, doseOverrides } = dosage;
  const dose = doseOverrides?.find(({ time }) => time === scheduledTime)?.dose ?? dosage.dose;
  if (!unitsPerDose) return { dose, unit, unitsPerDose: null };

  // The limit keeps the dose's log valid.
  const scaledUnits = Math.min(unitsPerDose * (dose / dosage.dose), MAXIMUM_UNITS_PER_DOSE);
  return { dose, unit, unitsPerDose: scaledUnits };
}

export function hasDoseOverrides(dosage: Dosage): boolean {
  return dosage.times.some((time) => getDoseAmount(dosage, time).dose !== dosage.dose);
}
