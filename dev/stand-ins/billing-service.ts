import { AppError } from '@/src/libs/app-error';
import { DAY_MILLISECONDS } from '@/src/libs/time';
import type { BillingService, Clock, PurchaseOutcome } from '@/src/types/platform';

import { simulateDelay } from './delay';

const TRIAL_DAY_COUNT = 7;
const PERIOD_DAY_COUNT = 30;

interface Subscription {
  expiresAt: number;
  inTrial: boolean;
}

export interface BillingState {
  /** The subscription in the device's receipt. It does not renew. */
  subscription: Subscription | null;
  /** A subscription bought on another device, which `restorePurchases` brings to this one. */
  restorableSubscription: Subscription | null;
  isEligibleForTrial: boolean;
  purchaseOutcome: PurchaseOutcome | 'refused';
  /** Whether `redeemCode` grants a month. Otherwise the user closes the sheet. */
  isOfferCodeValid: boolean;
  isOffline: boolean;
  delayMilliseconds: number;
  manageSubscriptionCount: number;
}

export interface FakeBillingService extends BillingService {
  /** Assign to its fields to inject a fault. An assignment reports no transaction. */
  state: BillingState;
  grantTrial(): void;
  grantSubscription(): void;
  expireSubscription(): void;
  approvePendingPurchase(): void;
}

export function createBillingState(): BillingState {
  return {
    subscription: null,
    restorableSubscription: null,
    isEligibleForTrial: true,
    purchaseOutcome: 'purchased',
    isOfferCodeValid: true,
    isOffline: false,
    delayMilliseconds: 0,
    manageSubscriptionCount: 0,
  };
}

export function createBillingService(
  clock: Clock,
  state = createBillingState(),
): FakeBillingService {
  const listeners = new Set<() => void>();

  function startSubscription(inTrial: boolean): void {
    const dayCount = inTrial ? TRIAL_DAY_COUNT : PERIOD_DAY_COUNT;
    state.subscription = { expiresAt: clock.getTime() + dayCount * DAY_MILLISECONDS, inTrial };
    state.isEligibleForTrial = false;
  }

  function reportTransaction(applyTransaction: () => void): void {
    applyTransaction();
    listeners.forEach(listener => listener());
  }

  async function contactStore(): Promise<void> {
    await simulateDelay(state.delayMilliseconds);
    if (state.isOffline) throw new AppError('storeUnavailable', 'The store is unreachable');
  }

  return {
    state,
    grantTrial: () => reportTransaction(() => startSubscription(true)),
    grantSubscription: () => reportTransaction(() => startSubscription(false)),
    approvePendingPurchase: () =>
      reportTransaction(() => startSubscription(state.isEligibleForTrial)),
    expireSubscription: () =>
      reportTransaction(() => {
        state.subscription = { expiresAt: clock.getTime(), inTrial: false };
        state.isEligibleForTrial = false;
      }),

    async getProduct() {
      await contactStore();
      return {
        displayPrice: '$1.99',
        trialPeriod: { unit: 'day', count: TRIAL_DAY_COUNT },
        isEligibleForTrial: state.isEligibleForTrial,
      };
    },
    async purchaseProduct() {
      await contactStore();
      const outcome = state.purchaseOutcome;
      if (outcome === 'refused') throw new AppError('purchaseRefused', 'The payment was declined');
      if (outcome === 'purchased') startSubscription(state.isEligibleForTrial);
      return outcome;
    },
    async restorePurchases() {
      await contactStore();
      state.subscription = state.restorableSubscription ?? state.subscription;
    },
    async redeemCode() {
      await contactStore();
      if (state.isOfferCodeValid) reportTransaction(() => startSubscription(false));
    },
    async showManageSubscription() {
      await contactStore();
      state.manageSubscriptionCount += 1;
    },
    async getCurrentEntitlement() {
      const { expiresAt = null, inTrial = false } = state.subscription ?? {};
      const premiumActive = expiresAt !== null && clock.getTime() < expiresAt;
      return { premiumActive, expiresAt, inTrial: premiumActive && inTrial };
    },
    addTransactionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
