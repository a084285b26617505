import { dateField } from '../validation/fields.ts';

/** The `endDate` of an object that also has a `startDate`. */
export const endDateField = dateField.test(
  'dateOrder',
  "Choose a date that isn't before the first day",
  (endDate, { parent }) => {
    const { startDate } = parent as { startDate: unknown };
    return !endDate || typeof startDate !== 'string' || startDate <= endDate;
  },
);
