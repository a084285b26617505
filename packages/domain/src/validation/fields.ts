// Field schemas shared by requests, records and forms. Messages are written for the app's users;
// the server returns only the path and the type of a failed test.
import { array, boolean, number, string } from 'yup';
import type { ArraySchema, ISchema, NumberSchema, StringSchema } from 'yup';

import { formatCount } from '../text/format-count.ts';
import { isTimeZone } from '../time/time-zones.ts';

const DATE_PATTERN = /^(19|20|21)\d\d-\d\d-\d\d$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const UTC_TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,3})?Z$/;
// With the u flag, this range matches only unpaired surrogates.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

function isCalendarDate(text: string): boolean {
  // Date rolls 30 February over into March, so the parsed day is compared with the input.
  return DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

function isUtcInstant(text: string): boolean {
  return isCalendarDate(text.slice(0, 10)) && UTC_TIME_PATTERN.test(text.slice(10));
}

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\u0000') && !LONE_SURROGATE_PATTERN.test(text);
}

/** Lets null pass `predicate`, so that `.nullable()` alone decides whether null is valid. */
function skipNull(predicate: (text: string) => boolean): (text?: string | null) => boolean {
  return (text) => typeof text !== 'string' || predicate(text);
}

/** Lowercase only: ids are compared as strings, and PostgreSQL returns them in lowercase. */
export const idField = string()
  .defined()
  .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

export const booleanField = boolean().defined();

export const dateField = string()
  .defined()
  .nonNullable('Choose a date')
  .test('date', 'Choose a date', skipNull(isCalendarDate));

export const timeField = string()
  .defined()
  .nonNullable('Choose a time')
  .matches(TIME_PATTERN, 'Choose a time');

/** ISO 8601 in UTC, with at most millisecond precision. */
export const instantField = string()
  .defined()
  .test('instant', 'Choose a date and time', skipNull(isUtcInstant));

export const timeZoneField = string()
  .defined()
  .max(64)
  .test('timeZone', 'Choose a time zone', skipNull(isTimeZone));

export function createTextField(maximumLength: number): StringSchema<string> {
  return string()
    .defined()
    .max(maximumLength, `Use at most ${formatCount(maximumLength, 'character')}`)
    .test('storable', 'Remove the unreadable character', skipNull(isStorableText));
}

/** Rejects text that is empty or only white space. */
export function createRequiredTextField(
  maximumLength: number,
  message = 'Fill this in',
): StringSchema<string> {
  return createTextField(maximumLength).test(
    'blank',
    message,
    skipNull((text) => text.trim() !== ''),
  );
}

export function createEnumField<Value extends string>(
  values: readonly Value[],
): StringSchema<Value> {
  return string().defined().oneOf(values, 'Choose one');
}

export function createNumberField(minimum: number, maximum: number): NumberSchema<number> {
  const message = `Enter a number from ${minimum} to ${maximum}`;
  return number()
    .defined()
    .nonNullable('Enter a number')
    .min(minimum, message)
    .max(maximum, message);
}

export function createIntegerField(minimum: number, maximum: number): NumberSchema<number> {
  return createNumberField(minimum, maximum).integer('Enter a whole number');
}

export function createArrayField<Item>(
  itemField: ISchema<Item>,
  maximumLength: number,
): ArraySchema<Item[], object> {
  return array<object, Item>(itemField)
    .defined()
    .max(maximumLength, `Add at most ${maximumLength}`);
}
