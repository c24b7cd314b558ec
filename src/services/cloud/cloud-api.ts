import type * as z from 'zod';

import { CloudError, type CloudFailureReason } from '@/domain/cloud/cloud-error';
import { BackendError } from '@/services/backend/backend-client';
import { type ApiServices, callApi, getRefusalCode } from '@/services/backend/call-api';
import type { ApiFunctionName, ApiRequest, ApiResponse } from '@functions/api-types';

import {
  completeUploadSchema,
  createUploadSchema,
  deleteFileSchema,
  downloadUrlSchema,
  listCloudSchema,
} from './cloud-schemas';

type CloudFunctionName = Exclude<ApiFunctionName, 'verifyPurchase' | 'deleteAccount'>;

const RESPONSE_SCHEMAS: { [Name in CloudFunctionName]: z.ZodType<ApiResponse<Name>> } = {
  createUpload: createUploadSchema,
  completeUpload: completeUploadSchema,
  listCloud: listCloudSchema,
  getDownloadUrl: downloadUrlSchema,
  deleteCloudFile: deleteFileSchema,
};

const REASONS_BY_REFUSAL_CODE: Record<string, CloudFailureReason> = {
  premiumRequired: 'premiumRequired',
  fileTooLarge: 'fileTooLarge',
  storageFull: 'storageFull',
  tooManyFiles: 'tooManyFiles',
  notFound: 'notFound',
  uploadIncomplete: 'damaged',
};

function getFailureReason(error: BackendError): CloudFailureReason {
  if (error.reason === 'network' || error.reason === 'timeout') return error.reason;
  return REASONS_BY_REFUSAL_CODE[getRefusalCode(error)] ?? 'server';
}

/** Calls one of the cloud storage functions. Rejects with a CloudError. */
export async function callCloudApi<Name extends CloudFunctionName>(
  services: ApiServices,
  functionName: Name,
  body: ApiRequest<Name>,
  signal?: AbortSignal,
): Promise<ApiResponse<Name>> {
  try {
    const responseSchema = RESPONSE_SCHEMAS[functionName];
    return await callApi<Name>(services, { functionName, body, responseSchema, signal });
  } catch (error) {
    if (!(error instanceof BackendError)) throw error;
    throw new CloudError(getFailureReason(error), error.message, { cause: error });
  }
}
