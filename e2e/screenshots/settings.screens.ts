import { defineScreenState } from '../support';
import { getAlbumSwitch, openFilledAlbum, openSettings, turnOnAlbum } from '../support/settings';

defineScreenState('settings-free', async ({ page, preview, t }) => {
  await preview.seedSampleMemes(6);
  await openSettings(preview, t);
  await page.getByText(t('premium.status.free')).waitFor();
});

defineScreenState('settings-trial', async ({ page, preview, t }) => {
  await preview.controls.grantTrial();
  await openSettings(preview, t);
  await page.getByText(t('premium.status.on')).waitFor();
});

defineScreenState('settings-active', ({ preview, t }) => openFilledAlbum(preview, t, 4));

defineScreenState('settings-expired', async ({ page, preview, t }) => {
  await openFilledAlbum(preview, t, 2);
  await preview.controls.expireSubscription();
  await page.getByText(t('premium.status.expired')).waitFor();
});

defineScreenState('settings-language', async ({ page, preview, t }) => {
  await openSettings(preview, t);
  await page.getByText(t('settings.language.title'), { exact: true }).click();
  await page.getByRole('radiogroup').waitFor();
});

defineScreenState('settings-about', async ({ page, preview, t }) => {
  await openSettings(preview, t);
  await page.getByRole('button', { name: t('settings.about.title') }).click();
  await page.getByText(t('settings.about.privacy.trackingTitle')).waitFor();
});

defineScreenState('settings-album-confirmation', async ({ page, preview, t }) => {
  await preview.controls.grantSubscription();
  await openSettings(preview, t);
  await getAlbumSwitch(page, t).click();
  await page.getByRole('alertdialog').waitFor();
});

defineScreenState('settings-photo-access', async ({ page, preview, t }) => {
  await preview.controls.grantSubscription();
  await preview.updateState({ photos: { access: 'limited' } });
  await openSettings(preview, t);
  await getAlbumSwitch(page, t).click();
  await page.getByRole('alertdialog').waitFor();
});

defineScreenState('settings-photo-access-revoked', async ({ page, preview, t }) => {
  await openFilledAlbum(preview, t, 2);
  await preview.updateState({ photos: { access: 'denied' } });
  await preview.triggerForeground();
  await page.getByText(t('premium.album.noAccess')).waitFor();
});

defineScreenState('settings-album-progress', async ({ page, preview, t }) => {
  await preview.seedSampleMemes(8);
  await preview.controls.grantSubscription();
  await preview.holdCalls('photosAlbum.createAsset', { skipCount: 3 });
  await openSettings(preview, t);
  await turnOnAlbum(page, t);
  await page.getByText(t('premium.album.progress.adding', { position: 4, total: 8 })).waitFor();
});

defineScreenState('settings-album-failed', async ({ page, preview, t }) => {
  await preview.seedSampleMemes(3);
  await preview.controls.grantSubscription();
  await preview.failCalls('photosAlbum.createAsset', 'photoChangeRefused', { skipCount: 1 });
  await openSettings(preview, t);
  await turnOnAlbum(page, t);
  await page.getByText(t('premium.album.failed', { count: 2 })).waitFor();
});
