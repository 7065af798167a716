// Defined by dev/jest/TimeZoneEnvironment.js.
declare const setProcessTimeZone: (timeZone: string) => void;

/** Sets the IANA time zone of `Date` and `Intl` until the current Jest test ends. */
export function setTimeZone(timeZone: string): void {
  // Node treats an unknown TZ as UTC; Intl throws a RangeError that names it.
  new Intl.DateTimeFormat('en', { timeZone });
  setProcessTimeZone(timeZone);
}
