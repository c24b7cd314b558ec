import type { CloudQueries } from '@/stores/cloud/cloud-queries';
import type { CloudStore } from '@/stores/cloud/cloud-store';
import type { TransferStore } from '@/stores/cloud/transfer-state';
import type { PremiumStore } from '@/stores/premium/premium-store';

import type { AccountStore } from './account-store';
import type { FavouriteSyncStore } from './favourite-sync-store';

/** The stores whose content belongs to the signed-in account. */
export interface AccountStores {
  accountStore: AccountStore;
  cloudQueries: CloudQueries;
  cloudStore: CloudStore;
  downloadStore: TransferStore;
  favouriteSyncStore: FavouriteSyncStore;
  premiumStore: PremiumStore;
  uploadStore: TransferStore;
}
