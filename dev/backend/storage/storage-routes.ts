import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { type ErrorRequestHandler, json, type Request, type Response, Router } from 'express';
import * as z from 'zod';

import type { S3Credentials } from '@functions/storage/s3-object-storage';

import { receiveObject, sendObject, type Transfer } from './object-transfers';
import { isAuthorizedRequest } from './signed-request';
import { createThrottle } from './throttle';

export const BUCKET_PATH = '/storage';

const OBJECT_ROUTE = `${BUCKET_PATH}/:userId/:name` as const;
const THROTTLE_ROUTE = '/storage-throttles/:userId';
const DISCONNECT_CODES = ['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE'];

const throttleSchema = z.object({ bytesPerSecond: z.number().positive() });

type ObjectRequest = Request<{ userId: string; name: string }>;

// A client that cancels a transfer closes its connection, which is not a server error.
const ignoreDisconnect: ErrorRequestHandler = (error, _request, _response, next) => {
  if (!DISCONNECT_CODES.includes(error.code)) next(error);
};

/**
 * Serves one bucket of an S3-compatible server from `directory`, to presigned requests only.
 * PUT /storage-throttles/:userId limits the rate of that user's transfers, and DELETE restores it.
 */
export function createStorageRouter(directory: string, credentials: S3Credentials): Router {
  const ratesByUserId = new Map<string, number>();

  function getObjectPath({ params }: ObjectRequest): string {
    return join(directory, encodeURIComponent(`${params.userId}/${params.name}`));
  }

  function createTransfer(request: ObjectRequest, response: Response): Transfer {
    const { userId } = request.params;
    const throttle = createThrottle(() => ratesByUserId.get(userId));
    return { request, response, path: getObjectPath(request), throttle };
  }

  return Router()
    .use(BUCKET_PATH, async (request, response, next) => {
      if (await isAuthorizedRequest(request, credentials)) next();
      else response.status(403).end();
    })
    .put(OBJECT_ROUTE, (request, response) => receiveObject(createTransfer(request, response)))
    .get(OBJECT_ROUTE, (request, response) => sendObject(createTransfer(request, response)))
    .delete(OBJECT_ROUTE, async (request, response) => {
      await rm(getObjectPath(request), { force: true });
      response.status(204).end();
    })
    .put(THROTTLE_ROUTE, json(), (request, response) => {
      ratesByUserId.set(request.params.userId, throttleSchema.parse(request.body).bytesPerSecond);
      response.status(204).end();
    })
    .delete(THROTTLE_ROUTE, (request, response) => {
      ratesByUserId.delete(request.params.userId);
      response.status(204).end();
    })
    .use(ignoreDisconnect);
}
