import { errorCodes, pick, types } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import type { DocumentPicker, FileStore, ImagePicker, PickedFile } from '@/src/types/platform';

import { convertUriToPath } from './file-uri';
import { resolveOnErrorCode } from './native-error';
import { prepareTemporaryPath } from './temporary-path';

interface PickerItem {
  uri?: string;
  name: string | null;
}

/**
 * Moves the files into the temporary directory. iOS deletes a picked document after about a minute,
 * which is shorter than a large import, and the image picker never deletes its copies.
 */
function collectFiles(fileStore: FileStore, items: PickerItem[]): Promise<PickedFile[]> {
  return Promise.all(
    items.map(async ({ uri, name }) => {
      const path = await prepareTemporaryPath(fileStore);
      const pickedPath = uri && convertUriToPath(uri);
      if (pickedPath && (await fileStore.pathExists(pickedPath))) {
        await fileStore.moveFile(pickedPath, path);
      }
      return { path, name };
    }),
  );
}

export function createImagePicker(fileStore: FileStore): ImagePicker {
  return {
    async pickImages(selectionLimit) {
      const { assets = [], errorCode } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit,
        // With any other mode or quality, or with a maximum size, the image is encoded again.
        assetRepresentationMode: 'current',
        quality: 1,
        // The extra fields would need a permission prompt.
        includeExtra: false,
      });
      if (errorCode) throw new Error(`The image picker failed with errorCode ${errorCode}`);
      // The picker's file names are UUIDs, which mean nothing to the user.
      return collectFiles(
        fileStore,
        assets.map(({ uri }) => ({ uri, name: null })),
      );
    },
  };
}

export function createDocumentPicker(fileStore: FileStore): DocumentPicker {
  return {
    async pickDocuments() {
      const documents = await resolveOnErrorCode<PickerItem[]>(
        pick({ mode: 'import', type: [types.images, types.zip], allowMultiSelection: true }),
        errorCodes.OPERATION_CANCELED,
        [],
      );
      return collectFiles(fileStore, documents);
    },
  };
}
