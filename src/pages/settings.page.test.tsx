import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { createTestServices, saveMemes } from '@/test/support/test-services';

async function openSettings({ isPremium = false, photos = {}, memeCount = 0 } = {}) {
  const services = await createTestServices();
  await saveMemes(services, memeCount, { text: '' });
  Object.assign(services.platform.photosAlbum.state, photos);
  if (isPremium) {
    services.platform.billingService.grantSubscription();
  }
  const app = await renderApp(services);
  await app.user.press(screen.getByTestId('tab-Settings'));
  return app;
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

async function turnOn(user, name) {
  await user.press(getSwitch(name));
  await user.press(await screen.findByRole('button', { name: 'Add to Photos' }));
}

it('applies a language at once', async () => {
  const { user } = await openSettings();
  await user.press(screen.getByRole('button', { name: 'Language, System' }));

  await user.press(screen.getByRole('radio', { name: '日本語' }));

  expect(await screen.findByRole('heading', { name: '言語' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '日本語' })).toBeChecked();
});

it('opens the privacy policy from About', async () => {
  const { services, user } = await openSettings();
  await user.press(screen.getByRole('button', { name: /^About Quipbox/ }));

  await user.press(screen.getByRole('button', { name: 'Privacy policy' }));

  expect(services.platform.system.openedUrls).toEqual([services.platform.configuration.privacyUrl]);
});

it("opens the store's subscription sheet", async () => {
  const { services, user } = await openSettings({ isPremium: true });

  await user.press(screen.getByRole('button', { name: 'Manage subscription' }));

  await waitFor(() =>
    expect(services.platform.billingService.state.manageSubscriptionCount).toBe(1),
  );
});

it('shows an expiry as soon as the store reports it', async () => {
  const { services } = await openSettings({ isPremium: true });
  await screen.findByText('Premium is on');

  act(() => services.platform.billingService.expireSubscription());

  expect(await screen.findByText('Premium has ended')).toBeOnTheScreen();
});

it('turns the album on together with Favorites', async () => {
  const { user } = await openSettings({ isPremium: true, memeCount: 2 });

  await turnOn(user, 'Also add to Favorites');

  expect(await screen.findByText('2 memes in the album')).toBeOnTheScreen();
  expect(getSwitch('Photos album')).toBeChecked();
  expect(getSwitch('Also add to Favorites')).toBeChecked();
});

it('explains photo access when the user limits it in the system prompt', async () => {
  const { user } = await openSettings({ isPremium: true, photos: { promptAnswer: 'limited' } });

  await turnOn(user, 'Photos album');

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
});

it('shows the album as paused when access has been revoked', async () => {
  const { services, user } = await openSettings({ isPremium: true });
  await turnOn(user, 'Photos album');
  await screen.findByText('0 memes in the album');
  services.platform.photosAlbum.state.access = 'denied';

  act(() => services.events.emit('foregrounded'));

  expect(await screen.findByText('Paused. Needs full access to Photos.')).toBeOnTheScreen();
  expect(getSwitch('Photos album')).not.toBeChecked();
});
