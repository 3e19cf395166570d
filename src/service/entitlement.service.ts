import { Mutex } from 'async-mutex';

import { applyOfflineGrace } from '@/src/libs/entitlement';
import { DEFAULT_ENTITLEMENT, entitlementSchema } from '@/src/schema/entitlement.schema';
import type { Entitlement, PurchaseOutcome } from '@/src/types/platform';

import type { ServiceContext } from './service-context';
import { loadStoredValue } from './stored-value';

export interface EntitlementService {
  /** Checks the store now, on each foreground and after each transaction. */
  startChecks(): void;
  /** Returns the result of the last check. The object changes only when a field does. */
  getEntitlement(): Entitlement;
  /** Does not reject: a failed check counts as an offline one. */
  refreshEntitlement(): Promise<Entitlement>;
  purchasePremium(): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<Entitlement>;
  redeemCode(): Promise<void>;
  manageSubscription(): Promise<void>;
}

function isSameEntitlement(left: Entitlement, right: Entitlement): boolean {
  return (
    left.premiumActive === right.premiumActive &&
    left.expiresAt === right.expiresAt &&
    left.inTrial === right.inTrial
  );
}

export async function createEntitlementService({
  platform,
  events,
  jobs,
}: ServiceContext): Promise<EntitlementService> {
  const { billingService, clock, system } = platform;
  const mutex = new Mutex();
  const cache = await loadStoredValue(platform, {
    key: 'entitlement',
    schema: entitlementSchema,
    defaultValue: DEFAULT_ENTITLEMENT,
  });
  let entitlement = applyOfflineGrace(cache.getValue(), clock.getTime());

  async function readEntitlement(): Promise<Entitlement> {
    try {
      const reported = await billingService.getCurrentEntitlement();
      // Offline, StoreKit answers from its last receipt, so "inactive" can hide a renewal.
      return (await system.isOnline())
        ? reported
        : applyOfflineGrace(reported.premiumActive ? reported : entitlement, clock.getTime());
    } catch (error) {
      system.logError(error);
      return applyOfflineGrace(entitlement, clock.getTime());
    }
  }

  function refreshEntitlement(): Promise<Entitlement> {
    return mutex.runExclusive(async () => {
      const checked = await readEntitlement();
      if (!isSameEntitlement(checked, entitlement)) {
        entitlement = checked;
        events.emit('entitlementChanged', entitlement);
      }
      // A full disk must not withhold what the user has paid for.
      await cache
        .updateValue(() => ({ ...entitlement, checkedAt: clock.getTime() }))
        .catch(system.logError);
      return entitlement;
    });
  }

  return {
    startChecks() {
      const requestCheck = jobs.createSerialJob(refreshEntitlement);
      events.on('foregrounded', requestCheck);
      events.on('stopping', billingService.addTransactionListener(requestCheck));
      void requestCheck();
    },
    getEntitlement: () => entitlement,
    refreshEntitlement,
    async purchasePremium() {
      const outcome = await billingService.purchaseProduct();
      await refreshEntitlement();
      return outcome;
    },
    async restorePurchases() {
      await billingService.restorePurchases();
      return refreshEntitlement();
    },
    async redeemCode() {
      await billingService.redeemCode();
      await refreshEntitlement();
    },
    async manageSubscription() {
      await billingService.showManageSubscription();
      await refreshEntitlement();
    },
  };
}
