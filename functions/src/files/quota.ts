import type { CloudFileMetadata, QuotaReason } from '@functions/api-types';
import { ApiError } from '@functions/http/api-error';
import type { Caller } from '@functions/http/authenticate-caller';
import { LIMITS } from '@functions/limits';

import { getTotalByteCount } from './file-records';
import type { UsageRecord } from './usage';

function createQuotaError(reason: QuotaReason, message: string): ApiError {
  return new ApiError({ error: 'quota', reason }, message);
}

export function checkPlanLimits(caller: Caller, { byteCount }: CloudFileMetadata): void {
  if (!caller.isPremium) {
    throw createQuotaError('premiumRequired', 'The ID token has no premium claim');
  }
  if (byteCount > LIMITS.maxFileByteCount) {
    throw createQuotaError(
      'fileTooLarge',
      `byteCount must be at most ${LIMITS.maxFileByteCount}, received ${byteCount}`,
    );
  }
}

export function checkFreeSpace(usage: UsageRecord, metadata: CloudFileMetadata): void {
  const byteCount = getTotalByteCount(metadata);
  const freeByteCount = LIMITS.quotaByteCount - usage.usedByteCount - usage.reservedByteCount;
  if (byteCount > freeByteCount) {
    throw createQuotaError(
      'storageFull',
      `The upload needs ${byteCount} bytes, and ${freeByteCount} are free`,
    );
  }
  if (usage.fileCount + usage.reservationCount >= LIMITS.maxFileCount) {
    throw createQuotaError('tooManyFiles', `An account holds at most ${LIMITS.maxFileCount} files`);
  }
}
