import type { OcrResponse } from './ocr-client';
import { createOcrEngine } from './ocr-engine';

const enginePromise = createOcrEngine();

async function createResponse(path: string): Promise<OcrResponse> {
  try {
    return { lines: await (await enginePromise).recognizeText(path) };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

process.on('message', async (path: string) => process.send?.(await createResponse(path)));
process.on('disconnect', () => process.exit());
