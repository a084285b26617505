import { object, type InferType } from 'yup';

import { createEnumField, createTextField } from '../validation/fields.ts';

export const pushRegistrationSchema = object({
  // An APNs token becomes part of the request's path.
  pushToken: createTextField(1024).matches(/^[\w:-]+$/),
  platform: createEnumField(['ios', 'android']),
});

/** The address of one installation of the app at APNs or FCM. */
export type PushRegistration = InferType<typeof pushRegistrationSchema>;
