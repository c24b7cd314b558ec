// The iOS implementation. Android has its own file, because each imports a native module that the
// other platform lacks.
import type { DeviceItem } from '@/domain/device-library/device-item';
import { musicLibraryModule, type Song } from '@modules/device-audio/music-library';

import type { DeviceLibrary } from './device-library';

function convertSong({ persistentId, durationSec, addedAt, ...rawTags }: Song): DeviceItem {
  return {
    id: persistentId,
    uri: persistentId,
    fileName: '',
    durationMs: Math.round(durationSec * 1000),
    changedAt: Math.round(addedAt),
    rawTags,
  };
}

export const nativeDeviceLibrary: DeviceLibrary = {
  getPermission: () => musicLibraryModule.getPermission(),
  requestPermission: () => musicLibraryModule.requestPermission(),
  listItems: async (offset, limit) =>
    (await musicLibraryModule.listSongs(offset, limit)).map(convertSong),
  readDetails: async (uri) => ({ artwork: await musicLibraryModule.readArtwork(uri) }),
};
