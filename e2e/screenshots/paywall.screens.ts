import type { TFunction } from 'i18next';

import { defineScreenState, type Preview } from '../support';
import { openSettings } from '../support/settings';

async function openPaywall(preview: Preview, t: TFunction): Promise<void> {
  await openSettings(preview, t);
  await preview.page.getByRole('button', { name: t('premium.status.free') }).click();
}

async function subscribe(preview: Preview, t: TFunction): Promise<void> {
  await openPaywall(preview, t);
  await preview.page
    .getByRole('button', { name: t('premium.paywall.subscribe'), exact: true })
    .click();
}

defineScreenState('paywall-loading', async ({ page, preview, t }) => {
  await preview.holdCalls('billingService.getProduct');
  await openPaywall(preview, t);
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
});

defineScreenState('paywall-trial', async ({ page, preview, t }) => {
  await openPaywall(preview, t);
  await page.getByText(t('premium.paywall.trial.day', { unitCount: 7 })).waitFor();
});

defineScreenState('paywall-no-trial', async ({ page, preview, t }) => {
  await preview.updateState({ billing: { isEligibleForTrial: false } });
  await openPaywall(preview, t);
  await page.getByText(t('premium.paywall.noTrial'), { exact: true }).waitFor();
});

defineScreenState('paywall-purchasing', async ({ page, preview, t }) => {
  await preview.holdCalls('billingService.purchaseProduct');
  await subscribe(preview, t);
  await page.getByRole('button', { name: t('premium.paywall.purchasing'), exact: true }).waitFor();
});

for (const purchaseOutcome of ['pending', 'cancelled', 'refused'] as const) {
  defineScreenState(`paywall-${purchaseOutcome}`, async ({ page, preview, t }) => {
    await preview.updateState({ billing: { purchaseOutcome } });
    await subscribe(preview, t);
    await page.getByRole('alert').waitFor();
  });
}

defineScreenState('paywall-store-unavailable', async ({ page, preview, t }) => {
  await preview.updateState({ billing: { isOffline: true } });
  await openPaywall(preview, t);
  await page.getByText(t('premium.paywall.unavailable')).waitFor();
});

defineScreenState('paywall-success', async ({ page, preview, t }) => {
  await subscribe(preview, t);
  await page.getByText(t('premium.paywall.successTitle')).waitFor();
});
