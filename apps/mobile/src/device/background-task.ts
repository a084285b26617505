import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../services/background-task.ts';

const TASK_NAME = 'sync';
/** The shortest interval that Android allows. */
const INTERVAL_MINUTES = 15;

export function createBackgroundTask(): BackgroundTask {
  return {
    defineTask(runTask) {
      defineTask(TASK_NAME, async () => {
        await runTask();
        return BackgroundTaskResult.Success;
      });
    },
    setScheduled: (isScheduled) =>
      isScheduled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
  };
}
