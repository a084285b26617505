// The device libraries for which jest-expo's stub of the native module is missing or insufficient.
// The JavaScript of every other library runs as it does in a release.

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-pdf-renderer', () => ({}));

jest.mock('expo-background-task', () => ({ unregisterTaskAsync: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-iap', () => ({
  initConnection: jest.fn(),
  getAvailablePurchases: async () => [],
  getPendingTransactionsIOS: async () => [],
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  addPushTokenListener: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'token' }),
  getExactAlarmPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: () => null,
  getNotificationChannelAsync: async () => ({ importance: 6 }),
  getPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('expo-sqlite', () => ({
  deleteDatabaseAsync: jest.fn(),
  async openDatabaseAsync(fileName) {
    const { NodeDatabaseStorage } = require('../node-database-storage.ts');
    const { execute, close } = await new NodeDatabaseStorage().openDatabase(fileName);
    return {
      execAsync: (statement) => execute(statement, []),
      getFirstAsync: async () => ({ cipher_version: '4.7.0' }),
      getAllAsync: execute,
      closeAsync: close,
    };
  },
}));

// Only Metro implements require.context.
jest.mock('../../src/routes.ts', () => ({
  routes: require('expo-router/testing-library').getMockContext(`${__dirname}/../../src/app`),
}));
