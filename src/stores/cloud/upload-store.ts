import { getCloudFailureReason } from '@/domain/cloud/cloud-error';
import { canUploadTrack } from '@/domain/cloud/cloud-file';
import { prepareUpload } from '@/services/cloud/prepare-upload';
import type { PremiumStore } from '@/stores/premium/premium-store';
import type { StoreContext } from '@/stores/store-context';

import type { CloudStore } from './cloud-store';
import type { TransferStore } from './transfer-state';
import { createTransferStore } from './transfer-store';

export function createUploadStore(
  context: StoreContext,
  cloudStore: CloudStore,
  premiumStore: PremiumStore,
): TransferStore {
  return createTransferStore(context, 'upload', async ({ ownerId, track, signal, onProgress }) => {
    // The tracks of a disc image share one file, which the first of their jobs uploads.
    if (!canUploadTrack(track)) return;
    try {
      const file = await prepareUpload(context, track);
      const upload = await context.mediaStore.upload(track.id, file, onProgress, signal);
      await cloudStore.getState().recordUpload(ownerId, upload);
    } catch (error) {
      // If premium has ended, the refresh stops the uploads, and Cloud shows the premium prompt.
      if (getCloudFailureReason(error) === 'premiumRequired') {
        await premiumStore.getState().refreshEntitlement();
      }
      throw error;
    }
  });
}
