import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/src/locales';

import { TileImage } from './tile-image.component';
import { createVisibilityStore, VisibilityContext } from './visibility';

function renderTileImage(info) {
  const visibility = createVisibilityStore();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <VisibilityContext value={visibility}>
        <TileImage itemKey="a" uri="file:///a.gif" info={info} />
      </VisibilityContext>
    </I18nextProvider>,
  );
  return visibility;
}

const getImage = () => screen.UNSAFE_getByType(Image);
const ANIMATED_INFO = { width: 100, height: 100, isAnimated: true };

it.each([
  [400, 300, 'cover'],
  [300, 400, 'cover'],
  [401, 300, 'contain'],
  [300, 900, 'contain'],
])('fits a %d×%d image with %s', (width, height, expectedFit) => {
  renderTileImage({ width, height, isAnimated: false });

  expect(getImage().props.contentFit).toBe(expectedFit);
});

it('measures a remote image when it loads', () => {
  renderTileImage(undefined);

  fireEvent(getImage(), 'load', { source: ANIMATED_INFO });

  expect(getImage().props.contentFit).toBe('cover');
  expect(screen.getByText('GIF')).toBeOnTheScreen();
});

it('says so when the image cannot be loaded', () => {
  renderTileImage(ANIMATED_INFO);

  fireEvent(getImage(), 'error', { error: 'No such file' });

  expect(screen.getByText('Image unavailable')).toBeOnTheScreen();
});

it.each([
  [['a'], true, 1],
  [['b'], true, 0],
  [['a'], false, 0],
])('with visible keys %j and canAnimate %s, starts %d times', (keys, canAnimate, startCount) => {
  const visibility = renderTileImage(ANIMATED_INFO);

  act(() => visibility.setState({ visibleKeys: new Set(keys), canAnimate }));

  expect(Image.prototype.startAnimating).toHaveBeenCalledTimes(startCount);
});
