import { onSchedule } from 'firebase-functions/scheduler';
import * as z from 'zod';

import { handleDeleteAccount } from './accounts/delete-account';
import { defineApiFunction, getServerContext } from './api-function';
import { runCleanup } from './cleanup';
import { handleCompleteUpload } from './files/complete-upload';
import { handleCreateUpload } from './files/create-upload';
import { handleDeleteCloudFile } from './files/delete-cloud-file';
import { handleGetDownloadUrl } from './files/get-download-url';
import { handleListCloud } from './files/list-cloud';
import {
  deleteCloudFileSchema,
  fileKeySchema,
  fileMetadataSchema,
  listCloudSchema,
} from './files/request-schemas';
import { receiptSchema } from './purchases/receipt';
import { handleVerifyPurchase } from './purchases/verify-purchase';
import { SECRETS } from './settings';

export { searchStations } from './stations/search-stations';

export const verifyPurchase = defineApiFunction<'verifyPurchase'>(
  receiptSchema,
  handleVerifyPurchase,
);
export const createUpload = defineApiFunction<'createUpload'>(
  fileMetadataSchema,
  handleCreateUpload,
);
export const completeUpload = defineApiFunction<'completeUpload'>(
  fileKeySchema,
  handleCompleteUpload,
);
export const listCloud = defineApiFunction<'listCloud'>(listCloudSchema, handleListCloud);
export const getDownloadUrl = defineApiFunction<'getDownloadUrl'>(
  fileKeySchema,
  handleGetDownloadUrl,
);
export const deleteCloudFile = defineApiFunction<'deleteCloudFile'>(
  deleteCloudFileSchema,
  handleDeleteCloudFile,
);
export const deleteAccount = defineApiFunction<'deleteAccount'>(z.object({}), handleDeleteAccount);

export const purgeExpiredData = onSchedule(
  {
    schedule: 'every 15 minutes',
    timeoutSeconds: 540,
    memory: '512MiB',
    maxInstances: 1,
    secrets: SECRETS,
  },
  () => runCleanup(getServerContext()),
);
