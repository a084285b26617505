import { expect, test } from 'vitest';

import { getCallUrl } from './phone-number.ts';

test.each([
  ['4165550123', 'tel:4165550123'],
  [' (416) 555-0123 ', 'tel:4165550123'],
  ['416.555.0123', 'tel:4165550123'],
  ['1-416-555-0123', 'tel:14165550123'],
  ['+1 (416) 555–0123', 'tel:+14165550123'],
  ['\u202d(416)\u00a0555\u20110123\u202c', 'tel:4165550123'],
  ['+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['211', 'tel:211'],
])('dials %j as %s', (phoneNumber, expectedUrl) => {
  expect(getCallUrl(phoneNumber)).toBe(expectedUrl);
});

test.each([' ext. 204', ', Ext: 204', ' (extension 204)', 'x204', ' #204', ' poste 204', ',204'])(
  'dials the extension %j after a pause',
  (suffix) => {
    expect(getCallUrl(`416-555-0123${suffix}`)).toBe('tel:4165550123,204');
  },
);

test.each([
  ['no area code', '555-0123'],
  ['a missing digit', '416-555-012'],
  ['a missing digit after the country code', '1-416-555-012'],
  ['an extra digit', '416-555-01234'],
  ['two numbers', '416-555-0123, 647-555-0199'],
  ['an extension without digits', '416-555-0123 ext.'],
  ['a carrier code', '*21*4165550123#'],
  ['words', 'ask Dana'],
  ['no text', ''],
])('rejects a number with %s', (_, phoneNumber) => {
  expect(getCallUrl(phoneNumber)).toBeNull();
});
