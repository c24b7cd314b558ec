import type * as z from 'zod';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * - `notConfigured`: the build has no functions address.
 * - `network`: the server could not be reached.
 * - `timeout`: the server did not answer in time.
 * - `aborted`: the caller's signal was aborted.
 * - `refused`: the server answered with a 4xx status.
 * - `server`: the server answered with a 5xx status, or with a body that is not valid.
 */
export type BackendFailureReason =
  'notConfigured' | 'network' | 'timeout' | 'aborted' | 'refused' | 'server';

const USER_MESSAGES: Record<BackendFailureReason, string> = {
  notConfigured: 'This version of Duskdial isn’t connected to a server.',
  network: 'Check your connection and try again.',
  timeout: 'The server took too long to answer.',
  aborted: 'It was cancelled.',
  refused: 'The server didn’t accept the request.',
  server: 'The server has a problem. Try again in a moment.',
};

interface BackendErrorOptions {
  status?: number;
  body?: unknown;
  cause?: unknown;
}

export class BackendError extends Error {
  readonly reason: BackendFailureReason;
  /** The cause in the listener's words, as a sentence. */
  readonly userMessage: string;
  /** The HTTP status, if the server answered. */
  readonly status: number | undefined;
  /** The JSON body of an error response. */
  readonly body: unknown;

  constructor(reason: BackendFailureReason, message: string, options: BackendErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'BackendError';
    this.reason = reason;
    this.userMessage = USER_MESSAGES[reason];
    this.status = options.status;
    this.body = options.body;
  }
}

export interface BackendRequest<Result> {
  method: 'GET' | 'POST';
  functionName: string;
  /** Undefined values are omitted. */
  query?: Record<string, string | number | undefined>;
  /** Sent as JSON. */
  body?: object;
  /** Sent as a Bearer token. */
  idToken?: string;
  signal?: AbortSignal;
  responseSchema: z.ZodType<Result>;
}

/** Calls the app's Cloud Functions. */
export interface BackendClient {
  /** Rejects only with a BackendError. */
  callFunction<Result>(request: BackendRequest<Result>): Promise<Result>;
}
