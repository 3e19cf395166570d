import { DAY_MILLISECONDS } from '@/src/libs/time';
import { createTestServices, restartServices } from '@/test/support/test-services';

const FREE = { premiumActive: false, expiresAt: null, inTrial: false };

async function startChecks(services) {
  services.entitlementService.startChecks();
  await services.jobs.waitUntilIdle();
  return services;
}

/** Caches an active subscription, then goes offline at `offset` milliseconds past its expiry. */
async function goOfflineAfterExpiry(offset) {
  const services = await createTestServices();
  const { billingService, clock, system } = services.platform;
  billingService.grantSubscription();
  const { expiresAt } = await services.entitlementService.refreshEntitlement();
  system.state.isOnline = false;
  clock.setTime(expiresAt + offset);
  return services;
}

describe('checks', () => {
  it('reads the store at launch', async () => {
    const services = await createTestServices();
    services.platform.billingService.grantTrial();

    const { entitlementService } = await startChecks(services);

    expect(entitlementService.getEntitlement()).toMatchObject({
      premiumActive: true,
      inTrial: true,
    });
  });

  it('notices an expiry on foreground', async () => {
    const services = await createTestServices();
    services.platform.billingService.grantTrial();
    await startChecks(services);
    services.platform.clock.advanceTime(7 * DAY_MILLISECONDS);

    services.events.emit('foregrounded');
    await services.jobs.waitUntilIdle();

    expect(services.entitlementService.getEntitlement().premiumActive).toBe(false);
  });

  it('follows a transaction that the store reports', async () => {
    const { entitlementService, jobs, platform } = await startChecks(await createTestServices());

    platform.billingService.grantSubscription();
    await jobs.waitUntilIdle();

    expect(entitlementService.getEntitlement().premiumActive).toBe(true);
  });

  it('keeps the cached value when the check fails', async () => {
    const { entitlementService, platform } = await createTestServices();
    await entitlementService.purchasePremium();
    jest.spyOn(platform.billingService, 'getCurrentEntitlement').mockRejectedValue(new Error());

    expect((await entitlementService.refreshEntitlement()).premiumActive).toBe(true);
  });
});

describe('offline', () => {
  it.each([
    ['holds exactly 7 days past expiresAt', 7 * DAY_MILLISECONDS, true],
    ['ends 1 ms later', 7 * DAY_MILLISECONDS + 1, false],
  ])('%s', async (_title, offset, expected) => {
    const { entitlementService } = await goOfflineAfterExpiry(offset);

    expect((await entitlementService.refreshEntitlement()).premiumActive).toBe(expected);
  });

  it('holds across a restart', async () => {
    const services = await restartServices(await goOfflineAfterExpiry(DAY_MILLISECONDS));

    const { entitlementService } = await startChecks(services);

    expect(entitlementService.getEntitlement().premiumActive).toBe(true);
  });

  it('ends when the device is online again', async () => {
    const { entitlementService, platform } = await goOfflineAfterExpiry(DAY_MILLISECONDS);
    await entitlementService.refreshEntitlement();

    platform.system.state.isOnline = true;

    expect((await entitlementService.refreshEntitlement()).premiumActive).toBe(false);
  });

  it('does not revive a subscription whose expiry was seen online', async () => {
    const { entitlementService, platform } = await createTestServices();
    await entitlementService.purchasePremium();
    platform.billingService.expireSubscription();
    await entitlementService.refreshEntitlement();

    platform.system.state.isOnline = false;

    expect((await entitlementService.refreshEntitlement()).premiumActive).toBe(false);
  });
});

describe('purchases', () => {
  it.each([true, false])('turns premium on, with trial eligibility %s', async isEligible => {
    const { entitlementService, platform } = await createTestServices();
    platform.billingService.state.isEligibleForTrial = isEligible;

    expect(await entitlementService.purchasePremium()).toBe('purchased');
    expect(entitlementService.getEntitlement()).toMatchObject({
      premiumActive: true,
      inTrial: isEligible,
    });
  });

  it.each(['pending', 'cancelled'])('grants nothing for a %s purchase', async outcome => {
    const { entitlementService, platform } = await createTestServices();
    platform.billingService.state.purchaseOutcome = outcome;

    expect(await entitlementService.purchasePremium()).toBe(outcome);
    expect(entitlementService.getEntitlement()).toMatchObject(FREE);
  });

  it.each([
    ['purchaseRefused', { purchaseOutcome: 'refused' }],
    ['storeUnavailable', { isOffline: true }],
  ])('rejects with %s and grants nothing', async (code, fault) => {
    const { entitlementService, platform } = await createTestServices();
    Object.assign(platform.billingService.state, fault);

    await expect(entitlementService.purchasePremium()).rejects.toMatchObject({ code });
    expect(entitlementService.getEntitlement()).toMatchObject(FREE);
  });

  it('turns premium on when the cache cannot be written', async () => {
    const { entitlementService, platform } = await createTestServices();
    jest.spyOn(platform.keyValueStore, 'setItem').mockRejectedValue(new Error());

    await entitlementService.purchasePremium();

    expect(entitlementService.getEntitlement().premiumActive).toBe(true);
  });

  it('restores a subscription from another device', async () => {
    const { entitlementService, platform } = await createTestServices();
    const subscription = { expiresAt: platform.clock.getTime() + DAY_MILLISECONDS, inTrial: false };
    platform.billingService.state.restorableSubscription = subscription;

    expect(await entitlementService.restorePurchases()).toEqual({
      premiumActive: true,
      ...subscription,
    });
  });

  it('turns premium on after an offer code', async () => {
    const { entitlementService } = await createTestServices();

    await entitlementService.redeemCode();

    expect(entitlementService.getEntitlement().premiumActive).toBe(true);
  });
});
