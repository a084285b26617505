import { object } from 'yup';

import { MAXIMUM_REPORTED_REMINDER_COUNT } from './local-reminders.ts';
import { reminderIdField } from './reminder.ts';
import type { Endpoint } from '../api/endpoint.ts';
import { childParamsSchema } from '../children/child.ts';
import { booleanField, createArrayField } from '../validation/fields.ts';

export const reminderEndpoints = {
  /** Turns the caller's reminders for one child on or off, on all of the caller's devices. */
  setReminderSetting: {
    method: 'PUT',
    path: '/v1/children/:childId/reminder-setting',
    access: 'user',
    params: childParamsSchema,
    body: object({ isEnabled: booleanField }),
  },
  /** Replaces the list of reminders that the server does not push to the calling device. */
  reportLocalReminders: {
    method: 'PUT',
    path: '/v1/device/local-reminders',
    access: 'user',
    body: object({
      reminderIds: createArrayField(reminderIdField, MAXIMUM_REPORTED_REMINDER_COUNT),
    }),
  },
} satisfies Record<string, Endpoint>;
