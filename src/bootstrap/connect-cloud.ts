import type { AppStores } from '@/stores/app-stores';
import type { StoreContext } from '@/stores/store-context';

/** Lists the cloud and runs transfers whenever the account, the plan and the connection allow it. */
export function connectCloud(
  { logger }: StoreContext,
  {
    cloudStore,
    downloadStore,
    entitlementStore,
    libraryStore,
    networkStore,
    uploadStore,
  }: AppStores,
): void {
  const uploads = uploadStore.getState();
  const downloads = downloadStore.getState();

  function updateTransfers(): void {
    const { isOnline } = networkStore.getState();
    uploads.setEnabled(isOnline && entitlementStore.getState().premium);
    downloads.setEnabled(isOnline);
  }

  function refreshFiles(): void {
    if (networkStore.getState().isOnline) void cloudStore.getState().refreshFiles();
  }

  updateTransfers();
  entitlementStore.subscribe(updateTransfers);
  networkStore.subscribe(({ isOnline }, previousState) => {
    if (isOnline === previousState.isOnline) return;
    updateTransfers();
    refreshFiles();
  });

  cloudStore.subscribe(({ ownerId }, previousState) => {
    if (ownerId === previousState.ownerId) return;
    uploads.setOwner(ownerId).catch(logger.logError);
    downloads.setOwner(ownerId).catch(logger.logError);
    refreshFiles();
  });

  libraryStore.getState().subscribeToDeletions((trackIds) => {
    uploads.cancelJobs(trackIds);
    cloudStore.getState().relinkTracks().catch(logger.logError);
  });
  cloudStore.getState().subscribeToDeletions((trackIds) => {
    uploads.cancelJobs(trackIds);
    downloads.cancelJobs(trackIds);
  });
}
