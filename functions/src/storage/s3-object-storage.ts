import { AwsClient } from 'aws4fetch';

import type { ObjectStorage } from './object-storage';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_COUNT = 3;

export interface S3Credentials {
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface S3Config extends S3Credentials {
  /** Path style (`https://host/bucket`) or virtual-host style (`https://bucket.host`). */
  bucketUrl: string;
}

export function createS3ObjectStorage({ bucketUrl, ...credentials }: S3Config): ObjectStorage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });

  function getObjectUrl(objectKey: string): string {
    const path = objectKey.split('/').map(encodeURIComponent).join('/');
    return `${bucketUrl.replace(/\/$/, '')}/${path}`;
  }

  async function signUrl(
    objectKey: string,
    lifetimeMs: number,
    init: RequestInit,
  ): Promise<string> {
    const url = `${getObjectUrl(objectKey)}?X-Amz-Expires=${Math.floor(lifetimeMs / 1000)}`;
    // Without allHeaders, aws4fetch leaves Content-Length out of the signature.
    const request = await client.sign(url, { ...init, aws: { signQuery: true, allHeaders: true } });
    return request.url;
  }

  /** Returns null if the object does not exist. */
  async function sendRequest(method: string, objectKey: string): Promise<Response | null> {
    const response = await client.fetch(getObjectUrl(objectKey), {
      method,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      aws: { signQuery: true },
    });
    await response.body?.cancel();
    if (response.status === 404) return null;
    if (!response.ok) {
      throw new Error(`${method} of object "${objectKey}" failed with status ${response.status}`);
    }
    return response;
  }

  return {
    async createUploadTarget(objectKey, { byteCount, contentHash }, lifetimeMs) {
      const headers = {
        'Content-MD5': Buffer.from(contentHash, 'hex').toString('base64'),
        // Signed, so that no upload can be served as a web page.
        'Content-Type': 'application/octet-stream',
      };
      const url = await signUrl(objectKey, lifetimeMs, {
        method: 'PUT',
        headers: { ...headers, 'Content-Length': String(byteCount) },
      });
      return { url, headers };
    },
    createDownloadUrl: (objectKey, lifetimeMs) => signUrl(objectKey, lifetimeMs, { method: 'GET' }),
    async getByteCount(objectKey) {
      const response = await sendRequest('HEAD', objectKey);
      return response && Number(response.headers.get('Content-Length'));
    },
    async deleteObject(objectKey) {
      await sendRequest('DELETE', objectKey);
    },
  };
}
