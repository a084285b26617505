import { documentDetailsSchema } from '@care/domain/documents/document';
import { booleanField, dateField } from '@care/domain/validation/fields';
import type { InferType } from 'yup';

export const documentFormSchema = documentDetailsSchema.shape({
  hasFile: booleanField.test('hasFile', 'Add a photo or a file', (hasFile) => hasFile),
  reviewDate: dateField.nullable(),
});

export type DocumentFormValues = InferType<typeof documentFormSchema>;
