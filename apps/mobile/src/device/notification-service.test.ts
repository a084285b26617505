import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from './notification-service.ts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const target = { route: '/', childId: '7d0f3c9e-5b1a-4c55-9a47-2f6e8d1b0a33' };
const reminder = {
  id: 'reminder-id',
  title: 'Reminder for Maya',
  body: '1 medication scheduled for 8:00 a.m.',
  channel: 'doses',
  target,
  triggerAt: new Date('2027-02-01T13:00:00Z'),
};

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  for (const mock of Object.values(Notifications).filter(jest.isMockFunction)) mock.mockReset();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token' });
  Notifications.unregisterForNotificationsAsync.mockResolvedValue();
});

afterEach(() => jest.useRealTimers());

describe('permissions', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('%o is %s', async (response, notificationStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotificationService().getPermissions()).toMatchObject({
      notificationStatus,
    });
  });

  test('a blocked doses channel is denied on Android', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

    const { notificationStatus } = await createNotificationService().getPermissions();

    expect(notificationStatus).toBe(Platform.select({ android: 'denied', ios: 'granted' }));
  });

  test('reports a missing exact-alarm permission', async () => {
    Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

    const { canScheduleExactAlarms } = await createNotificationService().getPermissions();

    expect(canScheduleExactAlarms).toBe(false);
  });
});

describe('local notifications', () => {
  test('schedules a reminder as a time-sensitive alarm with a sound', async () => {
    await createNotificationService().scheduleNotification(reminder);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-id',
      content: {
        title: reminder.title,
        body: reminder.body,
        data: target,
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: 'date',
        date: reminder.triggerAt,
        channelId: 'doses',
        delivery: 'alarmClock',
      },
    });
  });

  test('schedules an unchanged notification once', async () => {
    const service = createNotificationService();

    await service.scheduleNotification(reminder);
    await service.scheduleNotification(reminder);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('schedules a cancelled notification again', async () => {
    const service = createNotificationService();
    await service.scheduleNotification(reminder);
    await service.cancelNotification(reminder.id);

    await service.scheduleNotification(reminder);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  test('shows a notification in the foreground', async () => {
    createNotificationService();

    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('push token', () => {
  test('follows a token that the platform rotates', async () => {
    const service = createNotificationService();
    await service.getPushRegistration();

    const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;
    emitToken({ type: Platform.OS, data: 'rotated' });

    expect(await service.getPushRegistration()).toEqual({
      pushToken: 'rotated',
      platform: Platform.OS,
    });
  });

  test('requests the token again after a failure', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    const service = createNotificationService();

    expect(await service.getPushRegistration()).toBeNull();
    expect(await service.getPushRegistration()).toMatchObject({ pushToken: 'token' });
  });

  test('returns null when the request stays pending', async () => {
    jest.useFakeTimers();
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const registration = createNotificationService().getPushRegistration();
    await jest.runAllTimersAsync();

    expect(await registration).toBeNull();
  });

  test('a reset unregisters from the gateway', async () => {
    await createNotificationService().resetNotifications();

    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  });
});

describe('taps', () => {
  test('reports and clears the tap that started the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(target));
    const listener = jest.fn();

    createNotificationService().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[target]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  function listReportedTargets(data) {
    const listener = jest.fn();
    createNotificationService().subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(buildResponse(data));
    return listener.mock.calls.flat();
  }

  test('reports an absent childId as null', () => {
    expect(listReportedTargets({ route: '/invitations' })).toEqual([
      { route: '/invitations', childId: null },
    ]);
  });

  test.each([null, {}, { route: 'https://example.com' }, { route: '//example.com' }])(
    'ignores a tap with data %o',
    (data) => {
      expect(listReportedTargets(data)).toEqual([]);
    },
  );
});
