import { pushRegistrationSchema } from './push-registration.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';

export const notificationEndpoints = {
  /** Assigns the token to the calling device, and removes it from any other. */
  setPushToken: {
    method: 'PUT',
    path: '/v1/device/push-token',
    access: 'user',
    body: pushRegistrationSchema,
  },
  /** Pushes to the calling device. `isSent` is false if the device has no valid token. */
  sendTestNotification: {
    method: 'POST',
    path: '/v1/device/test-notifications',
    access: 'user',
    response: declareResponse<{ isSent: boolean }>(),
  },
} satisfies Record<string, Endpoint>;
