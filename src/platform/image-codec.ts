import { imageModule } from '@/modules/quipbox-image';
import type { ImageCodec } from '@/src/types/platform';

import { FILE_ERROR_CODES, mapNativeErrors, type NativeErrorCodes } from './native-error';

export const IMAGE_ERROR_CODES: NativeErrorCodes = {
  ...FILE_ERROR_CODES,
  ERR_IMAGE_UNDECODABLE: 'imageUndecodable',
};

export const imageCodec: ImageCodec = {
  readImageInfo: (path, maxPixelCount) =>
    mapNativeErrors(imageModule.readImageInfo(path, maxPixelCount), IMAGE_ERROR_CODES),
  convertImage: (sourcePath, outputPath, mimeType) =>
    mapNativeErrors(imageModule.convertImage(sourcePath, outputPath, mimeType), IMAGE_ERROR_CODES),
};
