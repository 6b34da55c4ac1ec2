const MAX_CLOCK_LEAD_MS = 30 * 86_400_000;

/** Whether a time is too far in the future to say which of two texts came first. */
export const isFarAhead = (time: string, now: string) =>
  Date.parse(time) - Date.parse(now) > MAX_CLOCK_LEAD_MS;

/** An edit is dated after the text that it follows, even if that came from a faster clock. */
export const timeOfEdit = (previous: string, now: string) =>
  Date.parse(previous) > Date.parse(now) && !isFarAhead(previous, now)
    ? new Date(Date.parse(previous) + 1).toISOString()
    : now;
