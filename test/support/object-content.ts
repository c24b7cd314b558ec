import { createHash } from 'node:crypto';

import type { UploadTarget } from '@functions/api-types';

export function describeContent(bytes: Buffer) {
  return { byteCount: bytes.length, contentHash: createHash('md5').update(bytes).digest('hex') };
}

export function putBytes({ url, headers }: UploadTarget, bytes: Buffer) {
  return fetch(url, { method: 'PUT', headers, body: new Uint8Array(bytes) });
}
