import { readFile, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { createServices, type Services } from '@/src/service/create-services';
import { generateImage, hashBytes } from '@/test/support/images';
import { createTestPlatform } from '@/test/support/test-platform';

import { recognizeText, stopOcrEngine } from './ocr/ocr-client';

interface ManifestMeme {
  id: string;
  /** Relative to the manifest. Without it, a distinct small image is generated. */
  file?: string;
  /** What the OCR stand-in returns. Without it, the real engine recognises the text. */
  text?: string;
  tags?: string[];
}

interface Manifest {
  memes: ManifestMeme[];
  queries: { query: string }[];
}

interface MemeResult {
  id: string;
  status: 'imported' | 'duplicate' | 'failed';
  mimeType?: string;
  width?: number;
  height?: number;
}

const [manifestPath, outputPath] = process.argv.slice(2);
const platform = createTestPlatform();
const fixedTextHashes = new Set<string>();
/** The library id and manifest id of each imported image, by content hash. */
const importedMemes = new Map<string, { memeId: string; id: string }>();

async function importMeme(services: Services, meme: ManifestMeme): Promise<MemeResult> {
  const { id, file, text, tags = [] } = meme;
  const bytes = await (file ? readFile(resolve(dirname(manifestPath), file)) : generateImage());
  const contentHash = hashBytes(bytes);
  if (text !== undefined) {
    fixedTextHashes.add(contentHash);
    platform.ocrService.setText(contentHash, text);
  }

  const summary = await services.importService.importFiles([platform.createPickedFile(bytes)]);
  const [newMemeId] = summary.importedMemeIds;
  if (newMemeId) importedMemes.set(contentHash, { memeId: newMemeId, id });
  const memeId = importedMemes.get(contentHash)?.memeId;
  if (!memeId) return { id, status: 'failed' };

  await services.tagService.addTags([memeId], tags);
  const [{ mimeType, width, height }] = await services.memeService.getMemes([memeId]);
  return { id, status: newMemeId ? 'imported' : 'duplicate', mimeType, width, height };
}

async function evaluateManifest(services: Services, manifest: Manifest): Promise<object> {
  const memes: MemeResult[] = [];
  for (const meme of manifest.memes) memes.push(await importMeme(services, meme));
  services.recognitionService.startQueue();
  await services.jobs.waitUntilIdle();

  const manifestIds = new Map([...importedMemes.values()].map(({ memeId, id }) => [memeId, id]));
  const queries = [];
  for (const { query } of manifest.queries) {
    const memeIds = await services.searchService.listResultIds(query);
    queries.push({ query, resultIds: memeIds.map(memeId => manifestIds.get(memeId)) });
  }
  return { memes, queries };
}

async function runEvaluation(): Promise<void> {
  if (!outputPath) throw new Error('Usage: npm run evaluate -- MANIFEST OUTPUT');
  const manifest = JSON.parse(await readFile(manifestPath, 'utf8')) as Manifest;
  const services = await createServices({
    ...platform,
    ocrService: {
      recognizeText: async path =>
        fixedTextHashes.has(await platform.fileStore.hashFile(path))
          ? platform.ocrService.recognizeText(path)
          : recognizeText(path),
    },
  });
  await writeFile(outputPath, JSON.stringify(await evaluateManifest(services, manifest), null, 2));
  await services.stopServices();
  for (const error of platform.system.loggedErrors) console.error(String(error));
}

runEvaluation()
  .catch(error => {
    console.error(String(error));
    process.exitCode = 1;
  })
  .finally(() => {
    stopOcrEngine();
    return platform.dispose();
  });
