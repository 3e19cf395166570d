import { act, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';

async function openPaywall(billingState = {}) {
  const { services, user } = await renderApp();
  const { billingService } = services.platform;
  Object.assign(billingService.state, billingState);
  await user.press(screen.getByTestId('tab-Settings'));
  await user.press(screen.getByRole('switch', { name: 'Photos album' }));
  const pressButton = async name =>
    user.press(await screen.findByRole('button', { name, disabled: false }));
  return { billingService, pressButton };
}

it("shows the store's price and trial", async () => {
  await openPaywall();

  expect(await screen.findByText('$1.99 a month')).toBeOnTheScreen();
  expect(screen.getByText('after a 7-day free trial')).toBeOnTheScreen();
});

it('offers no trial to a user who is not eligible', async () => {
  await openPaywall({ isEligibleForTrial: false });

  await screen.findByText('$1.99 a month');
  expect(screen.queryByText(/free trial/)).toBeNull();
});

it('continues with the album after the purchase', async () => {
  const { pressButton } = await openPaywall();

  await pressButton('Subscribe');
  await pressButton('Continue');

  expect(await screen.findByText('Add your memes to Photos?')).toBeOnTheScreen();
});

it('leaves the album off when it is closed', async () => {
  const { pressButton } = await openPaywall();

  await pressButton('Close');

  expect(await screen.findByRole('switch', { name: 'Photos album' })).not.toBeChecked();
  expect(screen.queryByText('Add your memes to Photos?')).toBeNull();
});

it.each([
  ['cancelled', /Purchase cancelled/],
  ['refused', /declined the purchase/],
])('explains a %s purchase', async (purchaseOutcome, expectedMessage) => {
  const { pressButton } = await openPaywall({ purchaseOutcome });

  await pressButton('Subscribe');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('succeeds when a pending purchase is approved', async () => {
  const { billingService, pressButton } = await openPaywall({ purchaseOutcome: 'pending' });
  await pressButton('Subscribe');
  await screen.findByText(/Waiting for approval/);

  act(() => billingService.approvePendingPurchase());

  expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  const { pressButton } = await openPaywall();

  await pressButton('Restore');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

it('loads the price on Retry', async () => {
  const { billingService, pressButton } = await openPaywall({ isOffline: true });
  await screen.findByText('Can’t load the price');
  billingService.state.isOffline = false;

  await pressButton('Retry');

  expect(await screen.findByText('$1.99 a month')).toBeOnTheScreen();
});
