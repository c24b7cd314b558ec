import { isDeviceMedia } from '@/domain/device-library/device-item';
import { selectUnusedGoneTrackIds } from '@/services/device-library/device-track-repository';
import { deleteTracks } from '@/services/library/library-writer';
import type { AppStores } from '@/stores/app-stores';
import type { StoreContext } from '@/stores/store-context';

/** Deletes only the app's own rows and artwork. Safe at launch, when no list holds their ids. */
async function deleteUnusedGoneTracks({ database, libraryStorage }: StoreContext): Promise<void> {
  const trackIds = await selectUnusedGoneTrackIds(database);
  if (trackIds.length === 0) return;
  await libraryStorage.commitChange([], (transaction) => deleteTracks(transaction, trackIds));
}

/** Updates the device tracks at launch, and reads the details of each one that becomes current. */
export function connectDeviceLibrary(
  context: StoreContext,
  { deviceLibraryStore, playerStore }: AppStores,
): void {
  const { readShownTrack, synchronizeTracks } = deviceLibraryStore.getState();
  void deleteUnusedGoneTracks(context).catch(context.logger.logError).then(synchronizeTracks);

  playerStore.subscribe(({ currentMedia }, previousState) => {
    if (currentMedia !== previousState.currentMedia && isDeviceMedia(currentMedia)) {
      void readShownTrack(currentMedia.track.id);
    }
  });
}
