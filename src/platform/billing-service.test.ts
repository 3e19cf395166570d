import { storeModule } from '@/modules/quipbox-store';
import { createRejection } from '@/test/support/native/rejection';

import { createBillingService } from './billing-service';

jest.mock('@/modules/quipbox-store', () => ({
  storeModule: {
    getProduct: jest.fn(),
    purchaseProduct: jest.fn(),
    restorePurchases: jest.fn(),
    getEntitlement: jest.fn(),
  },
}));

const billingService = createBillingService('premium.monthly');

it('offers no trial when the product has no free trial', async () => {
  storeModule.getProduct.mockResolvedValue({ displayPrice: '¥150' });

  expect(await billingService.getProduct()).toEqual({
    displayPrice: '¥150',
    trialPeriod: null,
    isEligibleForTrial: false,
  });
});

it.each([true, false])("passes on the store's trial eligibility %s", async isEligible => {
  const freeTrial = { unit: 'week', count: 1, isEligible };
  storeModule.getProduct.mockResolvedValue({ displayPrice: '¥150', freeTrial });

  expect(await billingService.getProduct()).toMatchObject({
    trialPeriod: { unit: 'week', count: 1 },
    isEligibleForTrial: isEligible,
  });
});

it.each([
  ['ERR_STORE_REFUSED', 'purchaseRefused'],
  ['ERR_STORE_NETWORK', 'storeUnavailable'],
  ['ERR_PRODUCT_MISSING', 'storeUnavailable'],
])('maps the purchase error %s to %s', async (nativeCode, code) => {
  storeModule.purchaseProduct.mockRejectedValue(createRejection(nativeCode));

  await expect(billingService.purchaseProduct()).rejects.toMatchObject({ code });
});

it('treats a cancelled sign-in as a cancelled purchase', async () => {
  storeModule.purchaseProduct.mockRejectedValue(createRejection('ERR_STORE_CANCELLED'));

  expect(await billingService.purchaseProduct()).toBe('cancelled');
});

it('rejects a failed restore with storeUnavailable', async () => {
  storeModule.restorePurchases.mockRejectedValue(createRejection('ERR_STORE_REFUSED'));

  await expect(billingService.restorePurchases()).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
});

it.each([
  [
    'a user who never subscribed',
    { isActive: false, isIntroductory: false },
    { premiumActive: false, expiresAt: null, inTrial: false },
  ],
  [
    'a running trial',
    { isActive: true, isIntroductory: true, endsAtSeconds: 1000.25 },
    { premiumActive: true, expiresAt: 1_000_250, inTrial: true },
  ],
  [
    'an expired trial',
    { isActive: false, isIntroductory: true, endsAtSeconds: 1000 },
    { premiumActive: false, expiresAt: 1_000_000, inTrial: false },
  ],
])('describes the entitlement of %s', async (_name, nativeEntitlement, expectedEntitlement) => {
  storeModule.getEntitlement.mockResolvedValue(nativeEntitlement);

  expect(await billingService.getCurrentEntitlement()).toEqual(expectedEntitlement);
});
