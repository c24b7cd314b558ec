import { selectDeviceTrackList } from '@/services/device-library/device-track-repository';
import { selectTrack, selectTracks } from '@/services/library/track-repository';
import { createDeviceItem, type FakeDeviceItem } from '@test/fakeDeviceLibrary';

import { launchTestApp, type TestApp } from './test-app';

/** Launches the app on a phone that holds `items`. The item "A" becomes the track "device-A". */
export function launchWithDeviceItems(items: (string | FakeDeviceItem)[], permission = 'granted') {
  return launchTestApp({
    prepareServices: ({ deviceLibrary }) =>
      Object.assign(deviceLibrary, {
        permission,
        items: items.map((item) => (typeof item === 'string' ? createDeviceItem(item) : item)),
      }),
  });
}

export function selectDeviceTrack(app: TestApp, itemId: string) {
  return selectTrack(app.services.database, `device-${itemId}`);
}

export async function selectDeviceTitles({ services: { database } }: TestApp) {
  const { trackIds } = await selectDeviceTrackList(database);
  return (await selectTracks(database, trackIds)).map((track) => track?.title);
}
