const freshSettings = () => ({
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  is24Hour: false,
});

/** The phone's own settings. As in Hermes, changing them does nothing to `Date`. */
export const phoneClock = freshSettings();

export const resetPhoneClock = () => Object.assign(phoneClock, freshSettings());

export const getTimeZone = () => phoneClock.timeZone;
export const uses24HourClock = () => phoneClock.is24Hour;
