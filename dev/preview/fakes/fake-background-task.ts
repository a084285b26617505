import type { BackgroundTask } from '@care/mobile/src/services/background-task.ts';

export class FakeBackgroundTask implements BackgroundTask {
  runTask: (() => Promise<void>) | null = null;
  isScheduled = false;

  defineTask(runTask: () => Promise<void>): void {
    this.runTask = runTask;
  }

  setScheduled(isScheduled: boolean): Promise<void> {
    this.isScheduled = isScheduled;
    return Promise.resolve();
  }
}
