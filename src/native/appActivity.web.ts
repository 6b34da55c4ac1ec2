export const watchAppActivity = (onChange: (isActive: boolean) => void) => {
  const watching = new AbortController();
  const options = {signal: watching.signal};
  const reportVisibility = () => onChange(!document.hidden);
  const reportLeaving = () => onChange(false);

  document.addEventListener('visibilitychange', reportVisibility, options);
  addEventListener('pageshow', reportVisibility, options);
  addEventListener('pagehide', reportLeaving, options);
  // The earliest news of a reload, while the database's worker still runs.
  addEventListener('beforeunload', reportLeaving, options);
  return () => watching.abort();
};
