import '@shopify/flash-list/jestSetup';

import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { setUpTests } from 'react-native-reanimated';

// The preset installs Expo's UTF-8-only decoder, and the stand-in HEIC codec needs UTF-16.
globalThis.TextDecoder = TextDecoder;

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's image view has no native methods.
beforeEach(() => {
  Image.prototype.startAnimating = jest.fn(async () => {});
  Image.prototype.stopAnimating = jest.fn(async () => {});
});

// Metro compiles the style sheet; Jest has no use for it.
jest.mock('@/global.css', () => ({}));

// Returns every Zustand store to its initial state between tests, as Zustand's guide advises.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function createTrackedStore(initializer) {
    const store = zustand.create(initializer);
    mockStores.add(store);
    return store;
  }
  return {
    ...zustand,
    create: initializer => (initializer ? createTrackedStore(initializer) : createTrackedStore),
  };
});

const mockStores = new Set();

beforeEach(() => mockStores.forEach(store => store.setState(store.getInitialState(), true)));

// Real services and FlashList's timers update the screens between steps, where no `act` can wrap
// them. The tests wait for conditions instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
