import { getChangedStations } from '@/domain/account/favourite-records';
import { getUserId } from '@/stores/account/account-store';
import type { AppStores } from '@/stores/app-stores';
import { FREE_ENTITLEMENT } from '@/stores/premium/entitlement-store';
import type { StoreContext } from '@/stores/store-context';

/** Reads what another phone may have changed. The cloud listing is refreshed by connectCloud. */
function refreshAccount({
  accountStore,
  favouriteSyncStore,
  networkStore,
  premiumStore,
}: AppStores): void {
  if (!accountStore.getState().user || !networkStore.getState().isOnline) return;
  void premiumStore.getState().refreshEntitlement();
  void favouriteSyncStore.getState().syncFavourites();
}

function switchAccountData(stores: AppStores): Promise<void> {
  const userId = getUserId(stores.accountStore.getState());
  stores.favouriteSyncStore.getState().setOwner(userId);
  refreshAccount(stores);
  return stores.cloudStore.getState().setOwner(userId);
}

/** Makes the entitlement, the favourite stations and the cloud follow the signed-in account. */
export function connectAccount({ appLifecycle, logger }: StoreContext, stores: AppStores): void {
  const { accountStore, cloudStore, entitlementStore, favouriteSyncStore } = stores;

  if (!accountStore.getState().user) entitlementStore.setState(FREE_ENTITLEMENT);
  accountStore.subscribe((state, previousState) => {
    if (getUserId(state) === getUserId(previousState)) return;
    entitlementStore.setState(FREE_ENTITLEMENT);
    stores.premiumStore.setState({ unverifiedReceipt: null });
    switchAccountData(stores).catch(logger.logError);
  });

  accountStore.getState().subscribeToDeletion((userId) => {
    favouriteSyncStore.getState().deleteOwnerData(userId);
    cloudStore.getState().deleteOwnerData(userId).catch(logger.logError);
  });

  stores.stationStore.subscribe(({ favourites }, previousState) => {
    const stations = getChangedStations(previousState.favourites, favourites);
    if (stations.length > 0) favouriteSyncStore.getState().recordChanges(stations);
  });

  stores.networkStore.subscribe(({ isOnline }, previousState) => {
    if (isOnline !== previousState.isOnline) refreshAccount(stores);
  });
  appLifecycle.subscribeToForeground(() => refreshAccount(stores));
}

/** Call after the queue has been restored. It is the first use of Firebase. */
export async function restoreAccount(stores: AppStores): Promise<void> {
  await Promise.all([switchAccountData(stores), stores.accountStore.getState().followSession()]);
}
