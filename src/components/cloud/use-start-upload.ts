import { router } from 'expo-router';

import { closeScreen } from '@/components/ui/navigation';
import { formatQuantity } from '@/domain/text/format';
import { useStores } from '@/hooks/use-app';

/** Returns a function that queues uploads from a sheet. A free user's jobs wait for the purchase. */
export function useStartUpload(): (trackIds: readonly string[]) => void {
  const { entitlementStore, toastStore, uploadStore } = useStores();
  return (trackIds) => {
    uploadStore.getState().addJobs(trackIds);
    if (!entitlementStore.getState().premium) return router.replace('/premium');
    closeScreen();
    toastStore.getState().showToast(`Uploading ${formatQuantity(trackIds.length, 'song')}`);
  };
}
