/** Runs a task one at a time. Requests made during a run share one further run. */
export class SerialRunner {
  readonly #runTask: () => Promise<void>;
  #lastRun = Promise.resolve();
  #hasQueuedRun = false;
  #isStopped = false;

  /** `runTask` must not reject. */
  constructor(runTask: () => Promise<void>) {
    this.#runTask = runTask;
  }

  /** Resolves at the end of a run that starts after this call. */
  requestRun(): Promise<void> {
    if (!this.#hasQueuedRun) {
      this.#hasQueuedRun = true;
      this.#lastRun = this.#lastRun.then(async () => {
        this.#hasQueuedRun = false;
        if (!this.#isStopped) await this.#runTask();
      });
    }
    return this.#lastRun;
  }

  /** Prevents further runs, and resolves when the current one ends. */
  stop(): Promise<void> {
    this.#isStopped = true;
    return this.#lastRun;
  }
}
