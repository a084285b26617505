/** A failure that the operator can fix. `message` says how, and holds no secret. */
export class StartUpError extends Error {}

/** Prints a StartUpError without its stack and exits. Rethrows any other error. */
export function exitOnStartUpError(error: unknown): never {
  if (!(error instanceof StartUpError)) throw error;
  console.error(error.message);
  process.exit(1);
}
