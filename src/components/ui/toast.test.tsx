import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useToastStore } from '@/src/store/toast.store';

import { ToastHost } from './toast.component';

const showToast = options => act(async () => useToastStore.getState().showToast(options));
const advanceTime = milliseconds => act(() => jest.advanceTimersByTime(milliseconds));

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />);
});

afterEach(() => jest.useRealTimers());

it('announces its message to VoiceOver', async () => {
  await showToast({ message: 'Copied' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
});

it('disappears after its timeout', async () => {
  await showToast({ message: 'Copied' });

  advanceTime(3000);

  expect(screen.queryByText('Copied')).toBeNull();
});

it('gives a replacing toast its own full timeout', async () => {
  await showToast({ message: 'First' });
  advanceTime(2000);

  await showToast({ message: 'Second' });
  advanceTime(2000);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('runs its action and disappears', async () => {
  const onPress = jest.fn();
  await showToast({ message: 'Removed', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});
