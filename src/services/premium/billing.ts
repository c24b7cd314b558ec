import type { Receipt } from '@functions/api-types';

export interface Product {
  /** In the store's own currency and format, such as "$9.99". */
  displayPrice: string;
}

/** The app store's billing for the premium unlock. Only the server turns a receipt into premium. */
export interface Billing {
  /** Resolves to null if purchases are unavailable. */
  getProduct(): Promise<Product | null>;
  /** Resolves to null if the user cancels. */
  purchase(): Promise<Receipt | null>;
  /** Resolves to null if the store account has not bought the unlock. */
  restore(): Promise<Receipt | null>;
}

function rejectUnavailable(): Promise<never> {
  return Promise.reject(new Error('Billing is unavailable: getProduct() resolves to null'));
}

/** For a build that includes no store billing. */
export const unavailableBilling: Billing = {
  getProduct: async () => null,
  purchase: rejectUnavailable,
  restore: rejectUnavailable,
};
