import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { persistStore } from '@/stores/persist-store';
import type { StoreContext } from '@/stores/store-context';

const entitlementSchema = z.object({
  premium: z.boolean(),
  /** The store that sold the unlock. Empty on the free plan. */
  source: z.string(),
  /** When the claims were last read, or null if they never were. */
  checkedAt: z.number().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** A copy of the signed-in account's claims, which only the server writes. It is kept for offline use. */
export type EntitlementStore = StoreApi<Entitlement>;

export const FREE_ENTITLEMENT: Entitlement = { premium: false, source: '', checkedAt: null };

export function createEntitlementStore(context: StoreContext): Promise<EntitlementStore> {
  const store = createStore<Entitlement>(() => FREE_ENTITLEMENT);
  return persistStore(context, store, {
    key: 'entitlement',
    version: 1,
    schema: entitlementSchema,
    label: 'plan details',
  });
}
