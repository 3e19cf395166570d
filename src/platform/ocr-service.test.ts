import { imageModule } from '@/modules/quipbox-image';
import { textRecognitionModule } from '@/modules/quipbox-text-recognition';
import { createRejection } from '@/test/support/native/rejection';

import { ocrService } from './ocr-service';

jest.mock('@/modules/quipbox-image', () => ({ imageModule: { readImageInfo: jest.fn() } }));
jest.mock('@/modules/quipbox-text-recognition', () => ({
  textRecognitionModule: { recognizeText: jest.fn() },
}));

/** Models Vision: each pass reads the part of the caption that lies inside each tile. */
function observeCaption({ top, bottom }, { tiles, passes }) {
  return tiles.flatMap((tile, tileIndex) => {
    const visibleTop = Math.max(top, tile.top);
    const visibleBottom = Math.min(bottom, tile.top + tile.height);
    if (visibleTop >= visibleBottom) return [];
    return passes.map((_, passIndex) => ({
      text: visibleTop === top && visibleBottom === bottom ? 'whole' : 'cut off',
      confidence: 1,
      tileIndex,
      passIndex,
      left: 0.1,
      width: 0.8,
      bottom: 1 - (visibleBottom - tile.top) / tile.height,
      height: (visibleBottom - visibleTop) / tile.height,
    }));
  });
}

function recognizeImage(width, height, caption = { top: 0.1, bottom: 0.12 }) {
  imageModule.readImageInfo.mockResolvedValue({ width, height });
  textRecognitionModule.recognizeText.mockImplementation(async (_path, plan) =>
    observeCaption(caption, plan),
  );
  return ocrService.recognizeText('/meme.png');
}

function getPlan() {
  return textRecognitionModule.recognizeText.mock.lastCall[1];
}

it('labels each line with the language that leads its pass', async () => {
  const lines = await recognizeImage(800, 600);

  expect(lines.map((line, index) => [line.language, getPlan().passes[index][0]])).toEqual([
    ['ja', 'ja-JP'],
    ['zh', 'zh-Hant'],
    ['en', 'en-US'],
  ]);
});

it.each([600, 12_000])('returns top-left boxes for an image of height %d', async height => {
  const [{ box }] = await recognizeImage(800, height, { top: 0.72, bottom: 0.73 });

  expect(box).toEqual({
    x: 0.1,
    y: expect.closeTo(0.72),
    width: 0.8,
    height: expect.closeTo(0.01),
  });
});

it('reads a phone screenshot as one tile', async () => {
  await recognizeImage(1179, 2556);

  expect(getPlan().tiles).toEqual([{ top: 0, height: 1 }]);
});

it('returns a line whole, and never cut off, at any position in a tall image', async () => {
  for (let step = 0; step < 990; step += 1) {
    const lines = await recognizeImage(1000, 9000, {
      top: step / 1000,
      bottom: (step + 10) / 1000,
    });

    expect(new Set(lines.map(line => line.text))).toEqual(new Set(['whole']));
  }
});

it('scales a 100-megapixel image down to 16 megapixels', async () => {
  await recognizeImage(10_000, 10_000);

  expect(getPlan().maxPixelSize).toBe(4000);
});

it('finds no text in an image that is too small for Vision', async () => {
  expect(await recognizeImage(2, 2)).toEqual([]);
});

it('rejects with imageUndecodable for a damaged image', async () => {
  imageModule.readImageInfo.mockRejectedValue(createRejection('ERR_IMAGE_UNDECODABLE'));

  await expect(ocrService.recognizeText('/meme.png')).rejects.toMatchObject({
    code: 'imageUndecodable',
  });
});
