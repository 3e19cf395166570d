import Share from 'react-native-share';

import type { ShareSheet } from '@/src/types/platform';

import { convertPathToUri } from './file-uri';
import { mapNativeErrors } from './native-error';

export const shareSheet: ShareSheet = {
  async shareFiles(paths) {
    // There is no `message`, because WhatsApp then drops the images.
    const options = { urls: paths.map(convertPathToUri), failOnCancel: false };
    const { success } = await mapNativeErrors(Share.open(options), {}, 'shareFailed');
    return success ? 'completed' : 'cancelled';
  },
};
