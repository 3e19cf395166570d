import type { ReactElement } from 'react';

import { controls } from '@/dev/browser/device';
import type { BillingState } from '@/dev/stand-ins/billing-service';

import { Actions, Choice, DELAY_OPTIONS, Section, Toggle } from './fields';
import type { PanelDevice } from './use-device';

function describeSubscription({ subscription }: BillingState): string {
  if (!subscription) return 'No subscription';
  const date = new Date(subscription.expiresAt).toLocaleDateString();
  return `${subscription.inTrial ? 'Trial' : 'Subscription'} until ${date}`;
}

export function StoreSection({ state, runAction, updateState }: PanelDevice): ReactElement {
  const { billing } = state;
  return (
    <Section title="App Store" status={describeSubscription(billing)}>
      <Actions
        actions={{
          'Grant trial': () => runAction(controls.grantTrial),
          'Grant month': () => runAction(controls.grantSubscription),
          Expire: () => runAction(controls.expireSubscription),
          'Approve pending': () => runAction(controls.approvePendingPurchase),
        }}
      />
      <Choice
        label="A purchase"
        value={billing.purchaseOutcome}
        options={[
          ['Succeeds', 'purchased'],
          ['Stays pending', 'pending'],
          ['Is cancelled', 'cancelled'],
          ['Is refused', 'refused'],
        ]}
        onChange={purchaseOutcome => updateState({ billing: { purchaseOutcome } })}
      />
      <Choice
        label="Delay"
        value={billing.delayMilliseconds}
        options={DELAY_OPTIONS}
        onChange={delayMilliseconds => updateState({ billing: { delayMilliseconds } })}
      />
      <Toggle
        label="Eligible for the trial"
        value={billing.isEligibleForTrial}
        onChange={isEligibleForTrial => updateState({ billing: { isEligibleForTrial } })}
      />
      <Toggle
        label="Offer code is valid"
        value={billing.isOfferCodeValid}
        onChange={isOfferCodeValid => updateState({ billing: { isOfferCodeValid } })}
      />
      <Toggle
        label="Store unavailable"
        value={billing.isOffline}
        onChange={isOffline => updateState({ billing: { isOffline } })}
      />
    </Section>
  );
}
