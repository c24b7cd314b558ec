import { getCloudFailureReason } from '@/domain/cloud/cloud-error';
import { canUploadTrack } from '@/domain/cloud/cloud-file';
import { downloadTrack } from '@/services/cloud/download-content';
import { prepareUpload } from '@/services/cloud/prepare-upload';
import { createAccountStore } from '@/stores/account/account-store';
import type { AccountStores } from '@/stores/account/account-stores';
import { createFavouriteSyncStore } from '@/stores/account/favourite-sync-store';
import type { AppStores } from '@/stores/app-stores';
import { createCloudQueries } from '@/stores/cloud/cloud-queries';
import { createCloudStore } from '@/stores/cloud/cloud-store';
import type { TransferTask } from '@/stores/cloud/transfer-state';
import { createTransferStore } from '@/stores/cloud/transfer-store';
import { invalidateLibraryQueries } from '@/stores/library/library-queries';
import { createPremiumStore } from '@/stores/premium/premium-store';
import type { StoreContext } from '@/stores/store-context';

export async function createAccountStores(
  context: StoreContext,
  stores: Pick<AppStores, 'entitlementStore' | 'playerStore' | 'stationStore'>,
): Promise<AccountStores> {
  const accountStore = await createAccountStore(context);
  const premiumStore = createPremiumStore(context, accountStore, stores.entitlementStore);
  const cloudStore = createCloudStore(context, stores.playerStore);

  async function runUpload({ ownerId, track, signal, onProgress }: TransferTask): Promise<void> {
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
  }

  async function runDownload({ track, signal, onProgress }: TransferTask): Promise<void> {
    await downloadTrack(context, track, { signal, onProgress });
    invalidateLibraryQueries(context.queryClient);
  }

  return {
    accountStore,
    cloudQueries: createCloudQueries(context),
    cloudStore,
    downloadStore: createTransferStore(context, 'download', runDownload),
    favouriteSyncStore: await createFavouriteSyncStore(context, stores.stationStore),
    premiumStore,
    uploadStore: createTransferStore(context, 'upload', runUpload),
  };
}
