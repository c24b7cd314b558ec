import { getPermissionsAsync, Query } from 'expo-media-library';

import { nativeDeviceLibrary as iosLibrary } from '@/services/device-library/native-device-library';
import { nativeDeviceLibrary as androidLibrary } from '@/services/device-library/native-device-library.android';
import { musicLibraryModule } from '@modules/device-audio/music-library';

jest.mock('react-native', () => ({}));
jest.mock('expo', () => ({ requireNativeModule: () => ({ listSongs: jest.fn() }) }));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-media-library', () => ({
  AssetField: { MEDIA_TYPE: 'mediaType' },
  MediaType: { AUDIO: 'audio' },
  Query: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
}));

function mockQuery(assets = []) {
  const query = { exeForMetadata: async () => assets };
  for (const method of ['eq', 'orderBy', 'offset', 'limit']) query[method] = jest.fn(() => query);
  Query.mockImplementation(() => query);
  return query;
}

test('Android checks the permission to read audio alone', async () => {
  await androidLibrary.getPermission();

  expect(getPermissionsAsync).toHaveBeenCalledWith(false, ['audio']);
});

test('Android lists audio alone', async () => {
  const query = mockQuery();

  await androidLibrary.listItems(0, 500);

  expect(query.eq).toHaveBeenCalledWith('mediaType', 'audio');
});

test('an asset without a duration, as before Android 10, is listed under its MediaStore id', async () => {
  const uri = 'content://media/external/audio/media/42';
  mockQuery([{ id: uri, filename: 'a.mp3', duration: null, modificationTime: 5000 }]);

  expect(await androidLibrary.listItems(0, 500)).toEqual([
    { id: '42', uri, fileName: 'a.mp3', durationMs: 0, changedAt: 5000, rawTags: null },
  ]);
});

test('an iOS song keeps its 64-bit id as text', async () => {
  const persistentId = '18446744073709551615';
  musicLibraryModule.listSongs.mockResolvedValue([
    { persistentId, durationSec: 1.5, addedAt: 5000, title: 'Cairn' },
  ]);

  expect(await iosLibrary.listItems(0, 500)).toMatchObject([
    { uri: persistentId, durationMs: 1500, rawTags: { title: 'Cairn' } },
  ]);
});
