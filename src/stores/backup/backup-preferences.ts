// Reads and restores the part of a backup that the stores keep in key-value storage.
import {
  type Additions,
  getPresetAdditions,
  getStationAdditions,
} from '@/domain/backup/merge-rules';
import type { UserPreset } from '@/domain/equalizer/user-presets';
import type { Station } from '@/domain/station';
import type { AlarmStore } from '@/stores/alarm/alarm-store';
import { findPreset, getCustomChanges } from '@/stores/equalizer/equalizer-state';
import type { EqualizerStore } from '@/stores/equalizer/equalizer-store';
import type { LibraryStore } from '@/stores/library/library-store';
import type { StationStore } from '@/stores/radio/station-store';
import type { SettingsStore } from '@/stores/settings/settings-store';
import type { SleepStore } from '@/stores/sleep/sleep-store';

import { type Preferences, preferencesSchema } from './backup-file';

export interface PreferenceStores {
  alarmStore: AlarmStore;
  equalizerStore: EqualizerStore;
  libraryStore: LibraryStore;
  settingsStore: SettingsStore;
  sleepStore: SleepStore;
  stationStore: StationStore;
}

/** Settings and the alarm cannot be merged, so the user chooses whether to replace them. */
export interface RestoreOptions {
  replacesSettings: boolean;
  replacesAlarm: boolean;
}

export interface PreferenceRestoreReport extends RestoreOptions {
  stations: Additions<Station>;
  presets: Additions<UserPreset>;
}

export function readPreferences(stores: PreferenceStores): Preferences {
  return preferencesSchema.parse({
    stations: stores.stationStore.getState().favourites,
    equalizer: stores.equalizerStore.getState(),
    alarm: stores.alarmStore.getState(),
    sleepTimer: stores.sleepStore.getState(),
    settings: stores.settingsStore.getState(),
    sortOrders: stores.libraryStore.getState(),
  } satisfies Preferences);
}

function replaceEqualizerSettings(
  equalizerStore: EqualizerStore,
  { userPresets, ...settings }: Preferences['equalizer'],
): void {
  equalizerStore.setState(settings);
  if (!findPreset(equalizerStore.getState(), settings.activePresetId)) {
    equalizerStore.setState(getCustomChanges(settings));
  }
  equalizerStore.getState().deactivateLockedPreset();
}

function replaceSettings(stores: PreferenceStores, preferences: Preferences): void {
  stores.settingsStore.getState().updateSettings(preferences.settings);
  stores.sleepStore.getState().updateSettings(preferences.sleepTimer);
  stores.libraryStore.setState(preferences.sortOrders);
  replaceEqualizerSettings(stores.equalizerStore, preferences.equalizer);
}

function replaceAlarm(
  alarmStore: AlarmStore,
  { enabled, time, days, ...soundSettings }: Preferences['alarm'],
): void {
  alarmStore.getState().updateSound(soundSettings);
  alarmStore.getState().updateSchedule({ enabled, time, days });
}

export function restorePreferences(
  stores: PreferenceStores,
  preferences: Preferences,
  options: RestoreOptions,
): PreferenceRestoreReport {
  const { favourites, mergeFavourites } = stores.stationStore.getState();
  const stations = getStationAdditions(favourites, preferences.stations);
  mergeFavourites({ added: stations.addedItems, removedIds: [] });

  const { userPresets } = stores.equalizerStore.getState();
  const presets = getPresetAdditions(userPresets, preferences.equalizer.userPresets);
  stores.equalizerStore.setState({ userPresets: [...userPresets, ...presets.addedItems] });

  if (options.replacesSettings) replaceSettings(stores, preferences);
  if (options.replacesAlarm) replaceAlarm(stores.alarmStore, preferences.alarm);
  return { ...options, stations, presets };
}
