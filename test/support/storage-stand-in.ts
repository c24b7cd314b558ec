import { once } from 'node:events';
import { createServer } from 'node:http';

import express from 'express';

import { BUCKET_PATH, createStorageRouter } from '@dev/backend/storage/storage-routes';

import { createTemporaryDirectory } from './temporary-directory';

const server = createServer();

afterAll(() => server.close().closeAllConnections());

/** Serves the dev server's storage routes on a free port until the file's tests end. */
export async function startStorageStandIn() {
  const credentials = { region: 'us-east-1', accessKeyId: 'test', secretAccessKey: 'secret' };
  server.on('request', express().use(createStorageRouter(createTemporaryDirectory(), credentials)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { ...credentials, bucketUrl: `http://127.0.0.1:${server.address().port}${BUCKET_PATH}` };
}
