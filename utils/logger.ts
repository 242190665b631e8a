/** Writes a handled error to the device log. Nothing is stored or sent. */
export function logError(context: string, error: unknown): void {
  console.warn(`[Rollsift] ${context}`, error);
}

/** Lets `task` finish unobserved, logging a rejection. For work whose failure the user cannot act on. */
export function runInBackground(context: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(context, error));
}
