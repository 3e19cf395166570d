import { loadAsync } from 'expo-font';

/** iOS finds these files through `UIAppFonts`, under the same PostScript names. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    'Figtree-Regular': require('../../src/assets/fonts/Figtree-Regular.ttf'),
    'Figtree-Medium': require('../../src/assets/fonts/Figtree-Medium.ttf'),
    'Figtree-SemiBold': require('../../src/assets/fonts/Figtree-SemiBold.ttf'),
    'Figtree-Bold': require('../../src/assets/fonts/Figtree-Bold.ttf'),
    MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  });
}
