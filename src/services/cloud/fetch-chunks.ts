import compact from 'lodash/compact';

import { CloudError } from '@/domain/cloud/cloud-error';
import { type Scheduler, scheduleTimeout } from '@/services/scheduler/scheduler';

import { assertSuccessStatus } from './file-transfer';

const STALL_TIMEOUT_MS = 15_000;
const PARTIAL_CONTENT_STATUS = 206;

export type StreamingFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'body'>>;

interface ChunkRequest {
  fetch: StreamingFetch;
  scheduler: Scheduler;
  url: string;
  signal?: AbortSignal;
  /** `byteCount` includes `chunk`. */
  onChunk(chunk: Uint8Array<ArrayBuffer>, byteCount: number): void;
}

/** Reads the response from `startOffset` to its end, over one connection. */
async function readResponse(request: ChunkRequest, startOffset: number): Promise<void> {
  const { fetch, scheduler, url, onChunk } = request;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const signal = AbortSignal.any(compact([request.signal, controller.signal]));
  let cancelStallTimeout = scheduleTimeout(scheduler, STALL_TIMEOUT_MS, abortRequest);
  try {
    const headers: Record<string, string> =
      startOffset > 0 ? { Range: `bytes=${startOffset}-` } : {};
    const { status, body } = await fetch(url, { headers, signal });
    assertSuccessStatus(status);
    if (!body || (startOffset > 0 && status !== PARTIAL_CONTENT_STATUS)) {
      throw new CloudError('server', `The storage sent no body from startOffset ${startOffset}`);
    }
    const reader = body.getReader();
    let byteCount = startOffset;
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      cancelStallTimeout();
      cancelStallTimeout = scheduleTimeout(scheduler, STALL_TIMEOUT_MS, abortRequest);
      byteCount += result.value.length;
      onChunk(result.value, byteCount);
    }
  } catch (error) {
    abortRequest();
    throw error;
  } finally {
    cancelStallTimeout();
  }
}

/** Reads `url` chunk by chunk. A connection that delivers data, then drops or stalls, is resumed. */
export async function fetchChunks(request: ChunkRequest): Promise<void> {
  let receivedByteCount = 0;

  function onChunk(chunk: Uint8Array<ArrayBuffer>, byteCount: number): void {
    request.onChunk(chunk, byteCount);
    receivedByteCount = byteCount;
  }

  while (true) {
    const startOffset = receivedByteCount;
    try {
      return await readResponse({ ...request, onChunk }, startOffset);
    } catch (error) {
      if (request.signal?.aborted || receivedByteCount === startOffset) throw error;
    }
  }
}
