import { getDeviceTrackId } from '@/domain/device-library/device-item';
import type { AppServices } from '@/services/app-services';

import { markGoneTracks, saveDeviceItems, selectChangedItems } from './device-track-repository';

/** Small enough that converting one page does not delay a touch. */
const PAGE_ITEM_COUNT = 500;

/**
 * Makes the stored tracks match the device, and returns how many changed. No track is marked as
 * gone unless every page was read. `onProgress` receives the number of items read so far.
 */
export async function synchronizeDeviceTracks(
  { database, deviceLibrary }: Pick<AppServices, 'database' | 'deviceLibrary'>,
  onProgress: (itemCount: number) => void,
): Promise<number> {
  const listedIds: string[] = [];
  let changedCount = 0;
  let hasNextPage = true;
  while (hasNextPage) {
    const items = await deviceLibrary.listItems(listedIds.length, PAGE_ITEM_COUNT);
    const changedItems = await selectChangedItems(database, items);
    if (changedItems.length > 0) {
      await database.runTransaction((transaction) => saveDeviceItems(transaction, changedItems));
    }
    changedCount += changedItems.length;
    listedIds.push(...items.map(getDeviceTrackId));
    hasNextPage = items.length === PAGE_ITEM_COUNT;
    onProgress(listedIds.length);
  }
  return changedCount + (await markGoneTracks(database, listedIds));
}
