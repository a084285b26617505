import { string } from 'yup';

// yup alone accepts a host without a dot, and a leading, trailing or repeated dot before the "@".
const addressSchema = string()
  .required()
  .email()
  .matches(/^[^.@]+(\.[^.@]+)*@.+\./);

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Accepts any case and surrounding white space. Call `normalizeEmail` before using the value. */
export const emailField = string()
  .defined()
  .max(254, 'This address is too long')
  .test('email', 'Enter an e-mail address, such as name@example.com', (email) =>
    addressSchema.isValidSync(normalizeEmail(email)),
  );
