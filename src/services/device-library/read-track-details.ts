import compact from 'lodash/compact';

import { interpretDeviceTags } from '@/domain/device-library/device-item';
import { ImportError } from '@/domain/import/import-error';
import type { Track } from '@/domain/track';
import type { AppServices } from '@/services/app-services';
import { stageArtwork } from '@/services/import/stage-artwork';
import type { LibraryStorage } from '@/services/library/library-storage';

import type { DeviceItemDetails, DeviceLibrary } from './device-library';
import {
  type DetailScope,
  saveTrackArtwork,
  saveTrackTags,
  selectUnreadTrack,
} from './device-track-repository';

interface DetailDependencies extends Pick<
  AppServices,
  'database' | 'deviceLibrary' | 'fileStorage'
> {
  libraryStorage: LibraryStorage;
}

async function readItemDetails(
  deviceLibrary: DeviceLibrary,
  uri: string,
): Promise<DeviceItemDetails> {
  try {
    return await deviceLibrary.readDetails(uri);
  } catch (error) {
    // The system player supports more formats than the tag reader. Such a file keeps its name.
    if (error instanceof ImportError) return {};
    throw error;
  }
}

function applyDetails(track: Track, { rawTags, properties, byteCount }: DeviceItemDetails): Track {
  return {
    ...track,
    ...(rawTags && interpretDeviceTags(rawTags, track.fileName)),
    ...properties,
    byteCount: byteCount ?? track.byteCount,
  };
}

/** Reads and stores a device track's details. Returns false if there was nothing left to read. */
export async function readTrackDetails(
  { database, deviceLibrary, fileStorage, libraryStorage }: DetailDependencies,
  trackId: string,
  scope: DetailScope,
): Promise<boolean> {
  const track = await selectUnreadTrack(database, trackId, scope);
  if (!track) return false;
  const details = await readItemDetails(deviceLibrary, track.uri);
  const taggedTrack = applyDetails(track, details);
  if (scope === 'tags') {
    await database.runTransaction((transaction) => saveTrackTags(transaction, taggedTrack));
    return true;
  }

  const artwork = details.artwork && (await stageArtwork(fileStorage, details.artwork));
  await libraryStorage.commitChange(compact([artwork]), async (transaction) => {
    await saveTrackTags(transaction, taggedTrack);
    await saveTrackArtwork(transaction, track, artwork?.path ?? null);
  });
  return true;
}
