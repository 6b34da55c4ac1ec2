/**
 * Every caught error comes here, and goes to the device's log. The log must
 * never hold what the user wrote, and libraries do quote their input in a
 * message, so quoted passages are taken out. Our own messages quote nothing,
 * except a Refusal's, which is an answer to the user and is not logged.
 */

/** From the first quotation mark to the last, since the text may hold more of them. */
const QUOTED = /\B["'`“‘].*["'`”’]/s;
const STACK_FRAME = /^\s+at |@.*:\d+:\d+$/;
const MAX_CAUSES = 4;

const describe = (error: unknown, depth = 0): string => {
  if (!(error instanceof Error)) {
    return `A thrown ${typeof error}`;
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  const cause =
    'cause' in error && depth < MAX_CAUSES
      ? [`Caused by: ${describe(error.cause, depth + 1)}`]
      : [];
  const message = error.message.replace(QUOTED, '"…"');
  return [`${error.name}: ${message}`, ...frames, ...cause].join('\n');
};

/** Logs an error with its causes. `where` is a fixed phrase, such as "Saving a page". */
export const reportError = (where: string, error: unknown) =>
  // eslint-disable-next-line no-console
  console.warn(`${where} failed. ${describe(error)}`);
