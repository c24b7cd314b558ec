/** Starts in the machine's time zone, as the fake scheduler does. Tests assign to `settings`. */
export function createFakeLocalization() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const settings = { timeZone, uses24HourClock: true };
  return { settings, getClockSettings: () => settings };
}
