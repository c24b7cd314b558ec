import { getCalendars } from 'expo-localization';

import type { Localization } from './localization';

export const expoLocalization: Localization = {
  getClockSettings: () => ({
    // Hermes on iOS rejects some valid names, such as Asia/Kolkata, until it has resolved them itself.
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  }),
};
