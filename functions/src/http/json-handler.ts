import type { Request, Response } from 'express';
import type { HttpsOptions } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { ApiError } from './api-error';

/** Any origin may call: a caller is identified by a Bearer token, never by a cookie. */
export const HTTP_OPTIONS = {
  cors: true,
  invoker: 'public',
  maxInstances: 10,
} satisfies HttpsOptions;

type Handler<Result> = (request: Request, response: Response) => Promise<Result>;

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  logger.error(error);
  return new ApiError({ error: 'internal' }, 'Internal server error');
}

/** Sends the result of `createBody` as JSON, or an ApiErrorBody if it throws. */
export function createJsonHandler(
  method: 'GET' | 'POST',
  createBody: Handler<object>,
): Handler<void> {
  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      if (request.method !== method) {
        response.set('Allow', method);
        throw new ApiError(
          { error: 'methodNotAllowed' },
          `method must be ${method}, received ${request.method}`,
        );
      }
      response.json(await createBody(request, response));
    } catch (error) {
      const { statusCode, body } = toApiError(error);
      response.set('Cache-Control', 'no-store').status(statusCode).json(body);
    }
  };
}
