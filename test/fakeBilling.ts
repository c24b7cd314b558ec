import type { KeyValueStorage } from '@/services/key-value/key-value-storage';
import type { Billing } from '@/services/premium/billing';
import type { Receipt } from '@functions/api-types';

const RECEIPT_KEY = 'fakeBilling.receipt';

export type BillingOutcome = 'success' | 'cancel' | 'failure';

export interface FakeBilling extends Billing {
  setOutcome(outcome: BillingOutcome): void;
}

/** A store that charges nothing. `storage` stands for the store account, which outlives the app. */
export function createFakeBilling(
  storage: KeyValueStorage,
  createReceipt: () => Promise<Receipt>,
): FakeBilling {
  let outcome: BillingOutcome = 'success';

  function assertReachable(): void {
    if (outcome === 'failure') throw new Error('The outcome of the fake billing is "failure"');
  }

  return {
    setOutcome(value) {
      outcome = value;
    },
    getProduct: async () => ({ displayPrice: '$9.99' }),
    async purchase() {
      assertReachable();
      if (outcome === 'cancel') return null;
      const receipt = await createReceipt();
      await storage.setItem(RECEIPT_KEY, JSON.stringify(receipt));
      return receipt;
    },
    async restore() {
      assertReachable();
      return JSON.parse((await storage.getItem(RECEIPT_KEY)) ?? 'null') as Receipt | null;
    },
  };
}
