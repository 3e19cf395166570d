import { storeModule } from '@/modules/quipbox-store';
import type { BillingService, PurchaseOutcome } from '@/src/types/platform';

import { mapNativeErrors, type NativeErrorCodes, resolveOnErrorCode } from './native-error';

const CANCELLED_CODE = 'ERR_STORE_CANCELLED';
const PURCHASE_ERROR_CODES: NativeErrorCodes = { ERR_STORE_REFUSED: 'purchaseRefused' };

function mapStoreErrors<Result>(
  operation: Promise<Result>,
  errorCodes: NativeErrorCodes = {},
): Promise<Result> {
  return mapNativeErrors(operation, errorCodes, 'storeUnavailable');
}

export function createBillingService(productId: string): BillingService {
  return {
    async getProduct() {
      const { displayPrice, freeTrial } = await mapStoreErrors(storeModule.getProduct(productId));
      return {
        displayPrice,
        trialPeriod: freeTrial ? { unit: freeTrial.unit, count: freeTrial.count } : null,
        isEligibleForTrial: freeTrial?.isEligible ?? false,
      };
    },

    purchaseProduct() {
      // StoreKit throws, instead of returning a result, when the user cancels the sign-in prompt.
      const purchase = resolveOnErrorCode<PurchaseOutcome>(
        storeModule.purchaseProduct(productId),
        CANCELLED_CODE,
        'cancelled',
      );
      return mapStoreErrors(purchase, PURCHASE_ERROR_CODES);
    },

    restorePurchases: () =>
      mapStoreErrors(resolveOnErrorCode(storeModule.restorePurchases(), CANCELLED_CODE, undefined)),
    redeemCode: () => mapStoreErrors(storeModule.redeemCode()),
    showManageSubscription: () => mapStoreErrors(storeModule.showManageSubscription()),

    async getCurrentEntitlement() {
      const { isActive, isIntroductory, endsAtSeconds } =
        await storeModule.getEntitlement(productId);
      return {
        premiumActive: isActive,
        expiresAt: endsAtSeconds === undefined ? null : Math.round(endsAtSeconds * 1000),
        inTrial: isActive && isIntroductory,
      };
    },

    addTransactionListener(listener) {
      const subscription = storeModule.addListener('onTransaction', listener);
      return () => subscription.remove();
    },
  };
}
