import { object } from 'yup';

import { createEnumField } from '../validation/fields.ts';

/** The levels of each area, from least to most access. */
export const areaLevels = {
  notes: ['none', 'view', 'edit'],
  meds: ['none', 'view', 'log', 'edit'],
  calendar: ['none', 'view', 'edit'],
  vault: ['none', 'view', 'edit'],
  insights: ['none', 'view'],
  assistant: ['none', 'use'],
  profile: ['none', 'view'],
} as const;

export type Area = keyof typeof areaLevels;
export type Rights = { [Key in Area]: (typeof areaLevels)[Key][number] };
export type Level = Rights[Area];

export const AREAS = Object.keys(areaLevels) as Area[];

/** An absent area means `none`: spread the value over `NO_RIGHTS`. */
export const rightsSchema = object({
  notes: createEnumField(areaLevels.notes).optional(),
  meds: createEnumField(areaLevels.meds).optional(),
  calendar: createEnumField(areaLevels.calendar).optional(),
  vault: createEnumField(areaLevels.vault).optional(),
  insights: createEnumField(areaLevels.insights).optional(),
  assistant: createEnumField(areaLevels.assistant).optional(),
  profile: createEnumField(areaLevels.profile).optional(),
}).defined();

export const NO_RIGHTS: Rights = {
  notes: 'none',
  meds: 'none',
  calendar: 'none',
  vault: 'none',
  insights: 'none',
  assistant: 'none',
  profile: 'none',
};

export const OWNER_RIGHTS: Rights = {
  notes: 'edit',
  meds: 'edit',
  calendar: 'edit',
  vault: 'edit',
  insights: 'view',
  assistant: 'use',
  profile: 'view',
};

export function hasRight<Key extends Area>(rights: Rights, area: Key, level: Rights[Key]): boolean {
  const levels: readonly Level[] = areaLevels[area];
  return levels.indexOf(rights[area]) >= levels.indexOf(level);
}

/** Like `hasRight`, except that an archived child is read-only for everyone. */
export function canAccess<Key extends Area>(
  child: { rights: Rights; archived: boolean },
  area: Key,
  level: Rights[Key],
): boolean {
  const isWrite = level === 'log' || level === 'edit';
  return hasRight(child.rights, area, level) && !(isWrite && child.archived);
}

export function hasAllRights(rights: Rights, requiredRights: Rights): boolean {
  return AREAS.every((area) => hasRight(rights, area, requiredRights[area]));
}
