import noop from 'lodash/noop';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { BackendError } from '@/services/backend/backend-client';
import { callApi, fetchToken, getRefusalCode } from '@/services/backend/call-api';
import { type AccountStore, getUserId } from '@/stores/account/account-store';
import type { StoreContext } from '@/stores/store-context';
import type { Receipt } from '@functions/api-types';

import type { EntitlementStore } from './entitlement-store';

export const PURCHASES_UNAVAILABLE_MESSAGE = 'Purchases aren’t available in this version.';

const STORE_FAILURE_MESSAGES: Record<BillingAction, string> = {
  purchase: 'The purchase didn’t go through. Try again.',
  restore: 'Couldn’t reach the store. Try again.',
};

const REFUSAL_MESSAGES: Record<string, string> = {
  purchaseInUse: 'That purchase belongs to another Duskdial account.',
  pending: 'Your payment is still pending. Restore purchases once it has gone through.',
  revoked: 'That purchase was refunded.',
};

const premiumClaimsSchema = z.object({
  premium: z.literal(true),
  premiumSource: z.enum(['appStore', 'playStore']),
});

export type BillingAction = 'purchase' | 'restore';

export interface PremiumState {
  runningAction: BillingAction | null;
  /** A receipt that has not reached the server. The next action sends it instead of a new one. */
  unverifiedReceipt: Receipt | null;
  /** Gets a receipt from the store and has the server verify it. Needs a signed-in user. */
  unlockPremium(action: BillingAction): Promise<void>;
  /** Reads the account's claims again. If that fails, the stored entitlement stays. */
  refreshEntitlement(): Promise<void>;
}

export type PremiumStore = StoreApi<PremiumState>;

export function createPremiumStore(
  context: StoreContext,
  accountStore: AccountStore,
  entitlementStore: EntitlementStore,
): PremiumStore {
  const { authService, billing, scheduler } = context;
  const { showError, showToast } = context.toastStore.getState();

  async function readClaims(): Promise<void> {
    const { claims } = await fetchToken(authService, true);
    if (claims.sub !== getUserId(accountStore.getState())) return;
    const premiumClaims = premiumClaimsSchema.safeParse(claims).data;
    entitlementStore.setState({
      premium: premiumClaims !== undefined,
      source: premiumClaims?.premiumSource ?? '',
      checkedAt: scheduler.getCurrentTimeMs(),
    });
  }

  return createStore<PremiumState>((set, get) => {
    async function verifyReceipt(receipt: Receipt): Promise<void> {
      try {
        await callApi(context, {
          functionName: 'verifyPurchase',
          body: receipt,
          responseSchema: premiumClaimsSchema,
        });
        await readClaims();
        if (!entitlementStore.getState().premium) {
          throw new BackendError('server', 'The refreshed ID token has no premium claim');
        }
        set({ unverifiedReceipt: null });
        showToast('Premium is unlocked. Thank you!');
      } catch (error) {
        if (!(error instanceof BackendError)) throw error;
        if (error.reason === 'refused') {
          set({ unverifiedReceipt: null });
          showError(
            REFUSAL_MESSAGES[getRefusalCode(error)] ?? 'That purchase couldn’t be verified.',
          );
        } else {
          set({ unverifiedReceipt: receipt });
          showError(error.userMessage);
        }
      }
    }

    async function runAction(action: BillingAction): Promise<void> {
      if (!(await billing.getProduct())) return showError(PURCHASES_UNAVAILABLE_MESSAGE);
      const receipt = get().unverifiedReceipt ?? (await billing[action]());
      if (receipt) await verifyReceipt(receipt);
      else if (action === 'restore') showError('There’s no purchase to restore.');
    }

    return {
      runningAction: null,
      unverifiedReceipt: null,

      async unlockPremium(action) {
        if (get().runningAction) return;
        set({ runningAction: action });
        // An account that has just signed in may have premium already, and must not pay twice.
        await get().refreshEntitlement();
        if (entitlementStore.getState().premium) showToast('This account already has Premium.');
        else await runAction(action).catch(() => showError(STORE_FAILURE_MESSAGES[action]));
        set({ runningAction: null });
      },

      refreshEntitlement: () => readClaims().catch(noop),
    };
  });
}
