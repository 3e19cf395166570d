import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

import { decodeImage } from '@/dev/stand-ins/image-codec';
import type { BoundingBox, OcrLanguage, OcrService, RecognizedLine } from '@/src/types/platform';

const INPUT_SIZE = 960;
const BACKGROUND = '#808080';
const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const SPACE_INSIDE_CJK_PATTERN = /(?<=[^\p{ASCII}]) +(?=[^\p{ASCII}])/gu;

/** Imported by variable, because the compiler would resolve the package to sources that fail to compile. */
const PADDLE_OCR_PACKAGE = '@gutenye/ocr-node';

interface PaddleOcr {
  detect(path: string): Promise<{ text: string; mean: number; box?: number[][] }[]>;
}

interface Size {
  width: number;
  height: number;
}

function createBox(xValues: number[], yValues: number[], size: Size): BoundingBox {
  const x = Math.min(...xValues) / size.width;
  const y = Math.min(...yValues) / size.height;
  const width = Math.max(...xValues) / size.width - x;
  return { x, y, width, height: Math.max(...yValues) / size.height - y };
}

/** Writes the upright first frame, scaled to fit `INPUT_SIZE`, and returns its size. */
async function writeInputImage(sourcePath: string, outputPath: string): Promise<Size> {
  const image = await decodeImage(await readFile(sourcePath));
  return image
    .flatten({ background: BACKGROUND })
    .resize(INPUT_SIZE, INPUT_SIZE, { fit: 'inside' })
    .png()
    .toFile(outputPath);
}

async function createTesseractWorker(modelName: 'jpn' | 'chi_tra'): Promise<Worker> {
  const { langPath } = (await import(`@tesseract.js-data/${modelName}`)).default;
  const worker = await createWorker(modelName, OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, debug_file: '/dev/null' });
  return worker;
}

async function runTesseract(
  worker: Worker,
  language: OcrLanguage,
  image: Size & { path: string },
): Promise<RecognizedLine[]> {
  const { data } = await worker.recognize(image.path, {}, { blocks: true });
  // Tesseract reads round shapes as lone characters, and reads Latin text worse than PP-OCR.
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs.flatMap(paragraph => paragraph.lines))
    .filter(line => [...line.text].filter(character => CJK_PATTERN.test(character)).length > 1)
    .map(({ text, confidence, bbox }) => ({
      text: text.trim().replace(SPACE_INSIDE_CJK_PATTERN, ''),
      confidence: confidence / 100,
      box: createBox([bbox.x0, bbox.x1], [bbox.y0, bbox.y1], image),
      language,
    }));
}

/** PP-OCRv4 reads Latin and Chinese text. Its dictionary has few kana, so Tesseract runs too. */
export async function createOcrEngine(): Promise<OcrService> {
  const paddlePackage: { default: { create(): Promise<PaddleOcr> } } = await import(
    PADDLE_OCR_PACKAGE
  );
  const [paddleOcr, japaneseWorker, chineseWorker] = await Promise.all([
    paddlePackage.default.create(),
    createTesseractWorker('jpn'),
    createTesseractWorker('chi_tra'),
  ]);

  async function runPaddleOcr(image: Size & { path: string }): Promise<RecognizedLine[]> {
    const lines = await paddleOcr.detect(image.path);
    return lines.map(({ text, mean, box = [] }) => ({
      text,
      confidence: mean,
      box: createBox(
        box.map(([x]) => x),
        box.map(([, y]) => y),
        image,
      ),
      language: CJK_PATTERN.test(text) ? 'zh' : 'en',
    }));
  }

  return {
    async recognizeText(sourcePath) {
      const directory = await mkdtemp(join(tmpdir(), 'quipbox-ocr-'));
      try {
        const path = join(directory, 'input.png');
        const image = { ...(await writeInputImage(sourcePath, path)), path };
        const passes = await Promise.all([
          runTesseract(japaneseWorker, 'ja', image),
          runTesseract(chineseWorker, 'zh', image),
          runPaddleOcr(image),
        ]);
        return passes.flat();
      } finally {
        await rm(directory, { recursive: true });
      }
    },
  };
}
