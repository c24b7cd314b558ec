import { router } from 'expo-router';

import { useStores } from '@/hooks/use-app';
import type { BillingAction } from '@/stores/premium/premium-store';

/** Returns a function that buys or restores premium, after a sign-in if there is no user. */
export function useUnlockPremium(): (action: BillingAction) => void {
  const { accountStore, premiumStore } = useStores();
  return (action) => {
    if (accountStore.getState().user) void premiumStore.getState().unlockPremium(action);
    else router.push({ pathname: '/sign-in', params: { nextAction: action } });
  };
}
