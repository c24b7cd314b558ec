import { gzipSync } from 'node:zlib';

import { detectFormat } from '@/services/metadata/detect-format';
import { createMemoryFile } from '@/services/metadata/file-views';

// Hermes has none. Each test file has its own globals.
globalThis.DecompressionStream = undefined;

test('a compressed archive is not audio', async () => {
  const file = createMemoryFile(new Uint8Array(gzipSync('notes')));

  await expect(detectFormat(file)).rejects.toMatchObject({ reason: 'notAudio' });
});
