export interface TrialPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Product {
  /** The monthly price, formatted by the store. */
  displayPrice: string;
  /** Null when the product has no free trial. */
  trialPeriod: TrialPeriod | null;
  isEligibleForTrial: boolean;
}

export interface Entitlement {
  premiumActive: boolean;
  /** Milliseconds since the epoch. Also set for a subscription that has expired. */
  expiresAt: number | null;
  inTrial: boolean;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Methods reject with `storeUnavailable`; a declined or unverified purchase with `purchaseRefused`. */
export interface BillingService {
  getProduct(): Promise<Product>;
  purchaseProduct(): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<void>;
  /** Presents the store's offer-code sheet, which reports no result. */
  redeemCode(): Promise<void>;
  showManageSubscription(): Promise<void>;
  /** Offline, answers from the device's last receipt and does not reject. */
  getCurrentEntitlement(): Promise<Entitlement>;
  /** Returns a function that removes the listener. */
  addTransactionListener(listener: () => void): () => void;
}
