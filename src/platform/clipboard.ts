import { setStringAsync } from 'expo-clipboard';

import { imageModule } from '@/modules/quipbox-image';
import type { Clipboard } from '@/src/types/platform';

import { FILE_ERROR_CODES, mapNativeErrors } from './native-error';

export const clipboard: Clipboard = {
  // expo-clipboard passes an image through UIImage, which loses its animation.
  copyImage: (path, mimeType) =>
    mapNativeErrors(imageModule.copyImage(path, mimeType), FILE_ERROR_CODES),
  async copyText(text) {
    await setStringAsync(text);
  },
};
