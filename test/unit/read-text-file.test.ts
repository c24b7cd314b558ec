import { readTextFile } from '@/services/files/read-text-file';
import { createNodeFileStorage } from '@dev/node/node-file-storage';
import { createExternalFile } from '@test/support/external-file';
import { createTemporaryDirectory } from '@test/support/temporary-directory';

const fileStorage = createNodeFileStorage(createTemporaryDirectory());

function readContent(content) {
  return readTextFile(fileStorage, createExternalFile('notes.txt', content));
}

test('decodes UTF-8', async () => {
  expect(await readContent('Café 夜 🌙')).toBe('Café 夜 🌙');
});

test('removes a byte order mark', async () => {
  expect(await readContent('\ufeffCafé')).toBe('Café');
});

test.each([
  ['Latin-1', Buffer.from('Café noir', 'latin1')],
  ['UTF-16', Buffer.from('\ufeffCafe', 'utf16le')],
])('rejects %s with a message that names UTF-8', async (_encoding, bytes) => {
  await expect(readContent(bytes)).rejects.toMatchObject({
    userMessage: 'This file isn’t UTF-8 text. Save it as UTF-8 and try again.',
  });
});

test('rejects a file over 50 MB without opening it', async () => {
  const file = { uri: 'file:///missing.txt', name: 'missing.txt', byteCount: 50_000_001 };

  await expect(readTextFile(fileStorage, file)).rejects.toMatchObject({
    userMessage: 'This file is larger than 50 MB.',
  });
});

test('deletes its staging copy', async () => {
  await readContent('Café');

  expect(await fileStorage.listFiles('staging')).toEqual([]);
});
