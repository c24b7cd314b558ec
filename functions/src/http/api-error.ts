import type { ApiErrorBody, ApiErrorCode, ApiErrorDetails } from '@functions/api-types';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalidParameter: 400,
  unauthenticated: 401,
  quota: 403,
  invalidReceipt: 403,
  recentSignInRequired: 403,
  notFound: 404,
  methodNotAllowed: 405,
  purchaseInUse: 409,
  uploadIncomplete: 409,
  internal: 500,
};

/** An error whose details and message are sent to the caller. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly body: ApiErrorBody;

  constructor(details: ApiErrorDetails, message: string) {
    super(message);
    this.name = 'ApiError';
    this.statusCode = STATUS_CODES[details.error];
    this.body = { ...details, message };
  }
}
