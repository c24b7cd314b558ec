import * as z from 'zod';

import { AuthError } from '@/domain/account/auth-error';
import type { AuthService, AuthToken } from '@/services/account/auth-service';
import type { ApiFunctionName, ApiRequest, ApiResponse } from '@functions/api-types';

import { type BackendClient, BackendError, REQUEST_TIMEOUT_MS } from './backend-client';

const refusalSchema = z.object({ error: z.string(), reason: z.string().optional() });

export interface ApiServices {
  authService: AuthService;
  backendClient: BackendClient;
}

interface ApiCall<Name extends ApiFunctionName> {
  functionName: Name;
  body: ApiRequest<Name>;
  responseSchema: z.ZodType<ApiResponse<Name>>;
  signal?: AbortSignal;
}

/** Applies the app's timeout to a token refresh, for which Firebase's own is a minute. */
export function fetchToken(authService: AuthService, forceRefresh: boolean): Promise<AuthToken> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BackendError('timeout', `getToken exceeded ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
    authService
      .getToken({ forceRefresh })
      .finally(() => clearTimeout(timer))
      .then(resolve, (cause: unknown) => {
        const isOffline = cause instanceof AuthError && cause.reason === 'network';
        reject(new BackendError(isOffline ? 'network' : 'refused', 'getToken failed', { cause }));
      });
  });
}

/** Calls a function as the signed-in user. Rejects only with a BackendError. */
export async function callApi<Name extends ApiFunctionName>(
  { authService, backendClient }: ApiServices,
  call: ApiCall<Name>,
): Promise<ApiResponse<Name>> {
  async function sendCall(forceRefresh: boolean): Promise<ApiResponse<Name>> {
    const { idToken } = await fetchToken(authService, forceRefresh);
    return backendClient.callFunction({ ...call, method: 'POST', idToken });
  }

  try {
    return await sendCall(false);
  } catch (error) {
    // A refresh replaces an expired token, and signs the user out if the session was revoked.
    if (error instanceof BackendError && error.status === 401) return sendCall(true);
    throw error;
  }
}

/** Returns the most specific code of an error response, such as "storageFull" or "notFound". */
export function getRefusalCode({ body }: BackendError): string {
  const refusal = refusalSchema.safeParse(body).data;
  return refusal?.reason ?? refusal?.error ?? '';
}
