/** Whether a mutation's outcome is a failure, which its toast has reported. */
export const hasFailed = (outcome: unknown) =>
  Boolean((outcome as {error?: unknown} | null | undefined)?.error);
