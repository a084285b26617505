import { AREAS, NO_RIGHTS, OWNER_RIGHTS, type Rights } from './rights.ts';

export const PRESETS = ['parent', 'caregiver', 'therapist', 'viewOnly'] as const;

export type Preset = (typeof PRESETS)[number];

/** A preset only fills in the form: a membership stores rights, not a preset. */
export const presetRights: Record<Preset, Rights> = {
  parent: OWNER_RIGHTS,
  caregiver: { ...NO_RIGHTS, notes: 'edit', meds: 'log', calendar: 'view', profile: 'view' },
  therapist: {
    ...NO_RIGHTS,
    notes: 'edit',
    meds: 'view',
    calendar: 'view',
    insights: 'view',
    profile: 'view',
  },
  viewOnly: {
    ...NO_RIGHTS,
    notes: 'view',
    meds: 'view',
    calendar: 'view',
    insights: 'view',
    profile: 'view',
  },
};

export function findPreset(rights: Rights): Preset | undefined {
  return PRESETS.find((preset) =>
    AREAS.every((area) => presetRights[preset][area] === rights[area]),
  );
}
