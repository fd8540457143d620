/** A failed start whose message names the fix, so it is printed without a stack trace. */
export class StartupError extends Error {}

export function exitWithStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
