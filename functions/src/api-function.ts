import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import type * as z from 'zod';

import type { ApiFunctionName, ApiRequest, ApiResponse } from './api-types';
import { createServerContext } from './create-server-context';
import { authenticateCaller, type Caller } from './http/authenticate-caller';
import { createJsonHandler, HTTP_OPTIONS } from './http/json-handler';
import { parseInput } from './http/parse-input';
import type { ServerContext } from './server-context';
import { readSettings, SECRETS } from './settings';

type ApiHandler<Name extends ApiFunctionName> = (
  context: ServerContext,
  caller: Caller,
  request: ApiRequest<Name>,
) => Promise<ApiResponse<Name>>;

let serverContext: ServerContext | undefined;

export function getServerContext(): ServerContext {
  serverContext ??= createServerContext(readSettings());
  return serverContext;
}

/** Defines a function that authenticates the caller and validates the body before `handle` runs. */
export function defineApiFunction<Name extends ApiFunctionName>(
  schema: z.ZodType<ApiRequest<Name>>,
  handle: ApiHandler<Name>,
): HttpsFunction {
  return onRequest(
    { ...HTTP_OPTIONS, memory: '512MiB', secrets: SECRETS },
    createJsonHandler('POST', async (request) => {
      const context = getServerContext();
      const caller = await authenticateCaller(context.auth, request.get('Authorization'));
      return handle(context, caller, parseInput(schema, request.body));
    }),
  );
}
