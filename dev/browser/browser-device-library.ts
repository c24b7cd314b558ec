import noop from 'lodash/noop';
import once from 'lodash/once';

import type { DeviceItem, DevicePermission } from '@/domain/device-library/device-item';
import { type PickedFile, planImport } from '@/domain/import/import-plan';
import type { DeviceItemDetails, DeviceLibrary } from '@/services/device-library/device-library';
import { readMetadata } from '@/services/metadata/read-metadata';
import type { SystemPlayer } from '@/services/system-player/system-player';
import { DEV_SERVER_URL } from '@dev/dev-host';

import { createElementSource, loadAudioElement } from './browser-audio';

const MODE_KEY = 'dev.deviceLibraryMode';

const listSamples = once(async () => {
  const response = await fetch(`${DEV_SERVER_URL}/samples`);
  return planImport('directory', (await response.json()) as PickedFile[]);
});

async function fetchBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(DEV_SERVER_URL + uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function readDetails(uri: string): Promise<DeviceItemDetails> {
  const bytes = await fetchBytes(uri);
  const metadata = await readMetadata({
    byteCount: bytes.length,
    readBytes: async (position, length) => bytes.slice(position, position + length),
    close: async () => {},
  });
  const coverFile = (await listSamples()).find(({ file }) => file.uri === uri)?.coverFile;
  const artwork = coverFile ? await fetchBytes(coverFile.uri) : metadata.artwork;
  return { ...metadata, artwork, byteCount: bytes.length };
}

async function listSampleItems(): Promise<DeviceItem[]> {
  return (await listSamples()).map(({ file }, index) => ({
    id: String(index),
    uri: file.uri,
    fileName: file.name,
    durationMs: 0,
    changedAt: 0,
    rawTags: null,
  }));
}

/**
 * Lists the sample music as Android would. The page's `device` parameter selects `granted`, `denied`
 * or `empty`, and is remembered. Without it the permission is undetermined until it is requested.
 */
export function createBrowserDeviceLibrary(): DeviceLibrary {
  const requestedMode = new URLSearchParams(location.search).get('device');
  if (requestedMode) localStorage.setItem(MODE_KEY, requestedMode);

  async function getPermission(): Promise<DevicePermission> {
    const mode = localStorage.getItem(MODE_KEY);
    if (mode === null) return 'undetermined';
    return mode === 'denied' ? 'denied' : 'granted';
  }

  return {
    getPermission,
    requestPermission() {
      localStorage.setItem(MODE_KEY, 'granted');
      return getPermission();
    },
    async listItems(offset, limit) {
      const items = localStorage.getItem(MODE_KEY) === 'empty' ? [] : await listSampleItems();
      return items.slice(offset, offset + limit);
    },
    readDetails,
  };
}

/** An audio element that is not connected to the graph. */
export const browserSystemPlayer: SystemPlayer = {
  openSource: async (track, request) =>
    createElementSource(await loadAudioElement(DEV_SERVER_URL + track.uri), request),
  subscribeToExternalChanges: () => noop,
};
