import { object, type InferType } from 'yup';

import { createTextField, idField } from '../validation/fields.ts';

/** A tap selects `childId` and opens `route`, a path of the app such as "/invitations". */
export const notificationTargetSchema = object({
  // The router opens a URL with a scheme, or with two leading slashes, in the browser.
  route: createTextField(200).matches(/^\/(?![/\\])/),
  childId: idField.nullable(),
});

export type NotificationTarget = InferType<typeof notificationTargetSchema>;

/** What a local or push notification shows. It holds no medication name and no record text. */
export interface NotificationContent {
  title: string;
  body: string;
  /** The Android channel. `doses` is also time-sensitive on iOS. */
  channel: 'doses' | 'updates';
  target: NotificationTarget;
}

export function buildTestContent(delivery: 'local' | 'push'): NotificationContent {
  return {
    title: 'Test reminder',
    body:
      delivery === 'local'
        ? 'This phone can remind you without a connection.'
        : 'Reminders and alerts reach this phone over the internet.',
    channel: 'doses',
    target: { route: '/notification-settings', childId: null },
  };
}
