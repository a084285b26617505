/** Work that the system runs from time to time while the app is in the background or closed. */
export interface BackgroundTask {
  /** Must be called while the JavaScript bundle loads. */
  defineTask(runTask: () => Promise<void>): void;
  setScheduled(isScheduled: boolean): Promise<void>;
}
