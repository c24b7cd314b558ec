import { createS3ObjectStorage } from '@functions/storage/s3-object-storage';
import { describeContent, putBytes } from '@test/support/object-content';
import { startStorageStandIn } from '@test/support/storage-stand-in';

const BYTES = Buffer.alloc(1_000_000);
const OBJECT_KEY = 'user/key.audio';

let downloadUrl;
let throttleUrl;

beforeAll(async () => {
  const storage = createS3ObjectStorage(await startStorageStandIn());
  await putBytes(
    await storage.createUploadTarget(OBJECT_KEY, describeContent(BYTES), 60_000),
    BYTES,
  );
  downloadUrl = await storage.createDownloadUrl(OBJECT_KEY, 60_000);
  throttleUrl = new URL('/storage-throttles/user', downloadUrl);
});

beforeEach(async () => {
  const headers = { 'Content-Type': 'application/json' };
  await fetch(throttleUrl, { method: 'PUT', headers, body: '{"bytesPerSecond":1000}' });
});

test('a throttled download sends a tenth of a second of bytes at a time', async () => {
  const reader = (await fetch(downloadUrl)).body.getReader();

  const { value } = await reader.read();
  await reader.cancel();

  expect(value).toHaveLength(100);
});

test('removing the throttle lets a running download finish', async () => {
  const response = await fetch(downloadUrl);

  await fetch(throttleUrl, { method: 'DELETE' });

  expect((await response.arrayBuffer()).byteLength).toBe(1_000_000);
});
