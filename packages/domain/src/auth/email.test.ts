import { expect, test } from 'vitest';

import { emailField } from './email.ts';

test.each([' Dana@Example.COM ', "dana.o'neil+care@mail.example.ca"])('accepts "%s"', (email) => {
  expect(emailField.isValidSync(email)).toBe(true);
});

test.each(['dana@example', 'dana.@example.com', '.dana@example.com', 'dana..t@example.com'])(
  'rejects "%s"',
  (email) => {
    expect(emailField.isValidSync(email)).toBe(false);
  },
);
