import { BackendError, type BackendRequest } from '@/services/backend/backend-client';

type RequestHandler = (request: BackendRequest<unknown>) => unknown;

/** A function that has no handler fails as it does in a build without a server. */
export function createFakeBackendClient() {
  const handlers = new Map<string, RequestHandler>();
  const requests: BackendRequest<unknown>[] = [];
  return {
    /** Every request that was made, in order. */
    requests,
    /** `handler` returns the response body, or throws a BackendError. */
    setHandler(functionName: string, handler: RequestHandler) {
      handlers.set(functionName, handler);
    },
    async callFunction<Result>(request: BackendRequest<Result>) {
      const { functionName, responseSchema, signal } = request;
      requests.push(request);
      const handler = handlers.get(functionName);
      if (!handler) throw new BackendError('notConfigured', `${functionName} has no handler`);
      const body = await handler(request);
      if (signal?.aborted) throw new BackendError('aborted', `${functionName} was aborted`);
      return responseSchema.parse(body);
    },
  };
}
