import {
  type ImageTile,
  textRecognitionModule,
  type VisionLine,
} from '@/modules/quipbox-text-recognition';
import type { BoundingBox, OcrLanguage, OcrService } from '@/src/types/platform';

import { IMAGE_ERROR_CODES, imageCodec } from './image-codec';
import { isInsideBand, planTiles } from './image-tiles';
import { mapNativeErrors } from './native-error';

/** Vision's first language selects the model, and Chinese pairs only with English. */
const PASSES: { language: OcrLanguage; visionLanguages: string[] }[] = [
  { language: 'ja', visionLanguages: ['ja-JP', 'en-US'] },
  { language: 'zh', visionLanguages: ['zh-Hant', 'zh-Hans', 'en-US'] },
  { language: 'en', visionLanguages: ['en-US'] },
];
/** Bounds one job's decoded frame at 64 MB. */
const MAX_DECODED_PIXEL_COUNT = 16_000_000;
/** A thinner image holds no text, and Vision rejects the thinnest with an error. */
const MIN_SIDE_LENGTH = 8;

function convertBox(line: VisionLine, tile: ImageTile): BoundingBox {
  return {
    x: line.left,
    y: tile.top + (1 - line.bottom - line.height) * tile.height,
    width: line.width,
    height: line.height * tile.height,
  };
}

export const ocrService: OcrService = {
  async recognizeText(path) {
    // A pixel limit of 0 reads the header without decoding.
    const { width, height } = await imageCodec.readImageInfo(path, 0);
    const scale = Math.min(Math.sqrt(MAX_DECODED_PIXEL_COUNT / (width * height)), 1);
    if (Math.min(width, height) * scale < MIN_SIDE_LENGTH) return [];

    const tiles = planTiles(width, height);
    const plan = {
      maxPixelSize: Math.round(Math.max(width, height) * scale),
      tiles,
      passes: PASSES.map(pass => pass.visionLanguages),
    };
    const lines = await mapNativeErrors(
      textRecognitionModule.recognizeText(path, plan),
      IMAGE_ERROR_CODES,
    );

    return lines.flatMap(line => {
      const { text, confidence, tileIndex, passIndex } = line;
      const box = convertBox(line, tiles[tileIndex]);
      if (!isInsideBand(box.y + box.height / 2, tileIndex, tiles.length)) return [];
      return { text, confidence, box, language: PASSES[passIndex].language };
    });
  },
};
