import { endpoints } from '@care/domain/api/endpoints';

import { reportDeviceState } from './report-device-state.ts';
import type { SessionListener } from '../../session/session.ts';

export const pushTokenListener: SessionListener = {
  async reconcile(session) {
    const body = await session.services.notifications.getPushRegistration();
    if (body) await reportDeviceState(session, endpoints.setPushToken, { body });
  },
  // After a sign-out without a network, the server still holds the token.
  cleanUp: ({ services }) => services.notifications.resetNotifications(),
};
