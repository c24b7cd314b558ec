// No rule removes or reorders what the phone has, and applying one again changes nothing.
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import { pickGains } from '@/domain/equalizer/gains';
import {
  createUniquePresetName,
  MAX_USER_PRESET_COUNT,
  type UserPreset,
} from '@/domain/equalizer/user-presets';
import { MAX_FAVOURITE_COUNT } from '@/domain/radio/saved-stations';
import type { Station } from '@/domain/station';
import { cleanText } from '@/domain/text/normalize';

export interface Additions<Item> {
  addedItems: Item[];
  /** The number of new items that did not fit within the limit. */
  overflowCount: number;
}

/**
 * Inserts each of `backupIds` that `currentIds` lacks after its predecessor in the backup, so that
 * a track that was missing at an earlier restore gets its original position.
 */
export function mergeTrackIds(
  currentIds: readonly string[],
  backupIds: readonly string[],
): string[] {
  const followers = new Map(currentIds.map((trackId) => [trackId, [] as string[]]));
  const leadingIds: string[] = [];
  let insertedIds = leadingIds;
  for (const trackId of new Set(backupIds)) {
    const followingIds = followers.get(trackId);
    if (followingIds) insertedIds = followingIds;
    else insertedIds.push(trackId);
  }
  return leadingIds.concat([...followers].flat(2));
}

function limitAdditions<Item>(newItems: Item[], freeCount: number): Additions<Item> {
  const addedItems = newItems.slice(0, Math.max(0, freeCount));
  return { addedItems, overflowCount: newItems.length - addedItems.length };
}

export function getStationAdditions(
  favourites: readonly Station[],
  backupStations: readonly Station[],
): Additions<Station> {
  const newStations = differenceBy(
    uniqBy(backupStations, 'stationId'),
    favourites,
    'stationId',
  ).map((station) => ({ ...station, name: cleanText(station.name) || station.streamUrl }));
  return limitAdditions(newStations, MAX_FAVOURITE_COUNT - favourites.length);
}

function isSamePreset(first: UserPreset, second: UserPreset): boolean {
  if (first.id === second.id) return true;
  return first.name === second.name && isEqual(pickGains(first), pickGains(second));
}

/** A new preset whose name is taken is numbered. */
export function getPresetAdditions(
  presets: readonly UserPreset[],
  backupPresets: readonly UserPreset[],
): Additions<UserPreset> {
  const newPresets: UserPreset[] = [];
  for (const backupPreset of backupPresets) {
    if (presets.some((preset) => isSamePreset(preset, backupPreset))) continue;
    const name = createUniquePresetName(backupPreset.name, [...presets, ...newPresets]);
    newPresets.push({ ...backupPreset, name });
  }
  return limitAdditions(newPresets, MAX_USER_PRESET_COUNT - presets.length);
}
