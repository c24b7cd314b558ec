import { File } from 'expo-file-system';
import {
  Asset,
  AssetField,
  type AssetMetadata,
  getPermissionsAsync,
  MediaType,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';

import type { DeviceItem } from '@/domain/device-library/device-item';
import { openRandomAccessFile } from '@/services/files/expo-file-storage';
import { readMetadata } from '@/services/metadata/read-metadata';

import type { DeviceItemDetails, DeviceLibrary } from './device-library';

const IS_WRITE_ONLY = false;

/** An asset's `id` is its content URI, which ends with its MediaStore id. */
function convertAsset({ id, filename, duration, modificationTime }: AssetMetadata): DeviceItem {
  return {
    id: id.slice(id.lastIndexOf('/') + 1),
    uri: id,
    fileName: filename ?? '',
    durationMs: duration ?? 0,
    changedAt: modificationTime ?? 0,
    rawTags: null,
  };
}

async function listItems(offset: number, limit: number): Promise<DeviceItem[]> {
  const assets = await new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.AUDIO)
    .orderBy(AssetField.MODIFICATION_TIME)
    .offset(offset)
    .limit(limit)
    .exeForMetadata();
  return assets.map(convertAsset);
}

async function readDetails(uri: string): Promise<DeviceItemDetails> {
  // expo-file-system has no file handle for a MediaStore URI, so the file is opened by its path.
  const file = openRandomAccessFile(new File(await new Asset(uri).getUri()));
  try {
    return { ...(await readMetadata(file)), byteCount: file.byteCount };
  } finally {
    await file.close();
  }
}

export const nativeDeviceLibrary: DeviceLibrary = {
  getPermission: async () => (await getPermissionsAsync(IS_WRITE_ONLY, ['audio'])).status,
  requestPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY, ['audio'])).status,
  listItems,
  readDetails,
};
