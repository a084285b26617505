import { EMPTY_EMERGENCY_CARD, type EmergencyCard } from './emergency-card.ts';
import type { Child } from '../children/child.ts';
import { getCurrentSchedule } from '../medications/effective-schedules.ts';
import { formatDosage } from '../medications/labels.ts';
import type { MedicationRecords } from '../medications/medication-records.ts';
import { getMedicationStatus } from '../medications/medication-status.ts';
import { hasRight } from '../memberships/rights.ts';
import { formatAge, formatDate } from '../time/format.ts';

export const cardSectionLabels = {
  allergies: 'Allergies',
  medications: 'Current medications',
  communication: 'How they communicate',
  calmingStrategies: 'What calms them',
  wanderingLocations: 'Where they tend to wander',
};

export type CardSectionName = keyof typeof cardSectionLabels;

/** The text of an emergency card, for both the screen and the printed page. */
export interface CardContent {
  name: string;
  /** The age and the diagnoses, where known. */
  profileLines: string[];
  sections: { name: CardSectionName; text: string }[];
  contacts: EmergencyCard['contacts'];
}

function formatCurrentMedications(records: MedicationRecords, today: string): string {
  const lines = records.medications
    .filter((medication) => getMedicationStatus(medication, records.stops, today) === 'active')
    .map((medication) => {
      const schedule = getCurrentSchedule(medication, records.schedules, today);
      return schedule ? `${medication.name} ${formatDosage(schedule)}` : medication.name;
    });
  return lines.join('\n') || 'None recorded';
}

/**
 * Blank sections are omitted, except allergies and medications: a responder would read their
 * absence as "none".
 */
export function getCardContent(
  child: Pick<Child, 'name' | 'birthDate' | 'diagnoses' | 'emergencyCard' | 'rights'>,
  medicationRecords: MedicationRecords,
  today: string,
): CardContent {
  const { name, birthDate, diagnoses, rights } = child;
  const card = child.emergencyCard ?? EMPTY_EMERGENCY_CARD;
  const ageText = birthDate ? `${formatAge(birthDate, today)}, born ${formatDate(birthDate)}` : '';
  const medicationsText = hasRight(rights, 'meds', 'view')
    ? formatCurrentMedications(medicationRecords, today)
    : 'Not shown here. Ask a parent or guardian.';
  const allergiesText = card.allergies?.trim() ?? '';
  const optionalSections = (['communication', 'calmingStrategies', 'wanderingLocations'] as const)
    .map((sectionName) => ({ name: sectionName, text: card[sectionName]?.trim() ?? '' }))
    .filter(({ text }) => text !== '');

  return {
    name,
    profileLines: [ageText, diagnoses.join(', ')].filter(Boolean),
    sections: [
      { name: 'allergies', text: allergiesText || 'Not filled in' },
      { name: 'medications', text: medicationsText },
      ...optionalSections,
    ],
    contacts: card.contacts,
  };
}
