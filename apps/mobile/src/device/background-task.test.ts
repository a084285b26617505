import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundTask } from './background-task.ts';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

test('the system task runs the callback and reports success', async () => {
  const runTask = jest.fn();
  createBackgroundTask().defineTask(runTask);
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(1);
  expect(runTask).toHaveBeenCalled();
});

test('scheduling registers the task at the shortest interval', async () => {
  await createBackgroundTask().setScheduled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });
});

test('unscheduling unregisters the task', async () => {
  await createBackgroundTask().setScheduled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith('sync');
});
