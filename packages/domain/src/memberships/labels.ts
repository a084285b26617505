import type { Invitation } from './invitation.ts';
import { getEndDate, type Membership } from './membership.ts';
import { findPreset, type Preset } from './presets.ts';
import { AREAS, type Area, type Level, type Rights } from './rights.ts';
import { getContributorName, type Child } from '../children/child.ts';
import { formatDate } from '../time/format.ts';

export const presetLabels: Record<Preset, string> = {
  parent: 'Parent',
  caregiver: 'Caregiver',
  therapist: 'Therapist',
  viewOnly: 'View only',
};

export const areaLabels: Record<Area, string> = {
  notes: 'Notes',
  meds: 'Medications',
  calendar: 'Calendar',
  vault: 'Vault',
  insights: 'Insights',
  assistant: 'Assistant',
  profile: 'Child profile',
};

export const levelLabels: Record<Level, string> = {
  none: 'No access',
  view: 'View',
  log: 'Record doses',
  edit: 'Edit',
  use: 'Use',
};

const rightDescriptions: { [Key in Area]: Record<Rights[Key], string> } = {
  notes: {
    none: "Can't see notes or measurements",
    view: 'Can read notes and measurements',
    edit: 'Can read, add, change and delete notes and measurements',
  },
  meds: {
    none: "Can't see medications or doses",
    view: 'Can see medications and doses',
    log: "Can record doses, but can't change a medication",
    edit: 'Can record doses, and add, change and stop medications',
  },
  calendar: {
    none: "Can't see appointments or tasks",
    view: 'Can see appointments and tasks',
    edit: 'Can see, add, change and delete appointments and tasks',
  },
  vault: {
    none: "Can't see documents",
    view: 'Can open documents',
    edit: 'Can open, add and delete documents',
  },
  insights: {
    none: "Can't see charts or patterns",
    view: 'Can see charts and patterns of what is shared',
  },
  assistant: {
    none: "Can't use the AI assistant",
    use: "Can use the AI assistant on what is shared, within the owner's plan",
  },
  profile: {
    none: "Sees only the child's name and photo, and no emergency card",
    view: 'Can see the birth date, diagnoses, school, “Good to know” and emergency card',
  },
};

export function describeRight<Key extends Area>(area: Key, level: Rights[Key]): string {
  return rightDescriptions[area][level];
}

export function getRoleLabel(rights: Rights): string {
  const preset = findPreset(rights);
  return preset ? presetLabels[preset] : 'Custom access';
}

/** Returns, for example, "Notes: edit · Medications: record doses". */
export function summarizeRights(rights: Rights): string {
  const grantedRights = AREAS.filter((area) => rights[area] !== 'none').map(
    (area) => `${areaLabels[area]}: ${levelLabels[rights[area]].toLowerCase()}`,
  );
  return grantedRights.join(' · ') || levelLabels.none;
}

export function describeExpiry(expiresAt: string | null, timeZone: string): string {
  return expiresAt ? `Until ${formatDate(getEndDate(expiresAt, timeZone))}` : 'No end date';
}

/** Returns `inviteEmail` for a member who has not accepted or has no display name. */
export function getMemberName(
  { contributors }: Pick<Child, 'contributors'>,
  { userId, inviteEmail }: Pick<Membership, 'userId' | 'inviteEmail'>,
): string {
  const contributor = contributors.find((candidate) => candidate.userId === userId);
  return contributor?.displayName ?? inviteEmail;
}

/** Returns "Dana (dana@example.com)", on one line whatever `ownerName` holds. */
export function getSenderLabel({
  ownerName,
  ownerEmail,
}: Pick<Invitation, 'ownerName' | 'ownerEmail'>): string {
  return ownerName ? `${ownerName.replace(/\s+/g, ' ')} (${ownerEmail})` : ownerEmail;
}

function isSameName(firstName: string, secondName: string): boolean {
  return firstName.toLowerCase() === secondName.toLowerCase();
}

export function listSameNamedChildren(child: Child, children: Child[]): Child[] {
  return children.filter(({ id, name }) => id !== child.id && isSameName(name, child.name));
}

/**
 * Returns "Shared by Dana", or null for the user's own child. It adds the owner's address when
 * another of `children` would read the same: many owners call themselves "Mom".
 */
export function getSharedByLabel(child: Child, children: Child[]): string | null {
  if (child.isOwner) return null;

  const ownerName = getContributorName(child, child.ownerId);
  const isAmbiguous = listSameNamedChildren(child, children).some((otherChild) =>
    isSameName(getContributorName(otherChild, otherChild.ownerId), ownerName),
  );
  return isAmbiguous ? `Shared by ${ownerName} (${child.ownerEmail})` : `Shared by ${ownerName}`;
}
