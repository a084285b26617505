import type { InferType } from 'yup';

import { recordSchema, type Authored, type ServerFields } from '../sync/record.ts';
import {
  booleanField,
  createEnumField,
  createRequiredTextField,
  createTextField,
  idField,
  instantField,
} from '../validation/fields.ts';

export const EVENT_TYPES = ['appointment', 'task'] as const;

export type EventType = (typeof EVENT_TYPES)[number];

export interface EventTimes {
  startAt: string;
  endAt: string | null;
}

export function isEndBeforeStart({ startAt, endAt }: EventTimes): boolean {
  // yup runs an object's tests before those of its fields, so either value can have any type.
  if (typeof startAt !== 'string' || typeof endAt !== 'string') return false;
  return Date.parse(endAt) < Date.parse(startAt);
}

export const eventFields = {
  type: createEnumField(EVENT_TYPES),
  title: createRequiredTextField(200, 'Enter a title'),
  startAt: instantField,
  endAt: instantField.nullable(),
  location: createTextField(300).nullable(),
  notes: createTextField(5000).nullable(),
  done: booleanField,
  seriesId: idField.nullable(),
};

export const eventSchema = recordSchema
  .shape(eventFields)
  .test('endNotBeforeStart', (event) => !isEndBeforeStart(event));

export interface CalendarEvent extends InferType<typeof eventSchema>, ServerFields, Authored {}

/** An event without the fields that sync maintains. */
export type EventContent = Pick<CalendarEvent, 'id' | keyof typeof eventFields>;
