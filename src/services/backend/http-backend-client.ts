import compact from 'lodash/compact';

import {
  type BackendClient,
  BackendError,
  type BackendRequest,
  REQUEST_TIMEOUT_MS,
} from './backend-client';

function getRequestUrl(functionsUrl: string, request: BackendRequest<unknown>): string {
  const queryText = Object.entries(request.query ?? {})
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  const url = `${functionsUrl}/${request.functionName}`;
  return queryText ? `${url}?${queryText}` : url;
}

function getRequestHeaders({ body, idToken }: BackendRequest<unknown>): Record<string, string> {
  return {
    ...(body && { 'Content-Type': 'application/json' }),
    ...(idToken && { Authorization: `Bearer ${idToken}` }),
  };
}

/** The timeout covers the whole exchange, including the response body. */
async function sendRequest(
  functionsUrl: string,
  request: BackendRequest<unknown>,
): Promise<{ status: number; text: string }> {
  const { functionName, signal } = request;
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(getRequestUrl(functionsUrl, request), {
      method: request.method,
      headers: getRequestHeaders(request),
      body: request.body && JSON.stringify(request.body),
      signal: AbortSignal.any(compact([signal, timeoutController.signal])),
    });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    if (signal?.aborted) throw new BackendError('aborted', `${functionName} was aborted`);
    if (timeoutController.signal.aborted) {
      throw new BackendError('timeout', `${functionName} exceeded ${REQUEST_TIMEOUT_MS} ms`);
    }
    throw new BackendError('network', `${functionName} is unreachable`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns undefined for text that is not JSON, such as a proxy's error page. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** `functionsUrl` is the address to which a function's name is appended, or null for no server. */
export function createHttpBackendClient(functionsUrl: string | null): BackendClient {
  return {
    async callFunction(request) {
      const { functionName, responseSchema } = request;
      if (functionsUrl === null) {
        throw new BackendError('notConfigured', `${functionName} needs a functionsUrl`);
      }
      const { status, text } = await sendRequest(functionsUrl, request);
      const body = parseJson(text);
      if (status >= 400) {
        const reason = status < 500 ? 'refused' : 'server';
        throw new BackendError(reason, `${functionName} answered ${status}`, { status, body });
      }
      const result = responseSchema.safeParse(body);
      if (result.success) return result.data;
      throw new BackendError('server', `${functionName} answered with an invalid body`, {
        status,
        cause: result.error,
      });
    },
  };
}
