import { createServices, type Services } from '@/src/service/create-services';
import type { SaveRequest } from '@/src/service/save.service';
import type { Meme, MemeFilter } from '@/src/types/meme.type';

import { generateImage } from './images';
import { createTestPlatform, type TestPlatform } from './test-platform';

export interface TestServices extends Services {
  platform: TestPlatform;
}

interface MemeOptions extends Omit<Partial<SaveRequest>, 'path' | 'tags' | 'text'> {
  /** The default is a distinct small PNG. */
  bytes?: Uint8Array;
  tags?: string[];
  /** Without it, the meme's recognition stays pending. */
  text?: string;
}

const openServices = new Set<TestServices>();

afterEach(async () => {
  const platforms = new Set([...openServices].map(services => services.platform));
  platforms.forEach(platform => platform.ocrService.releaseJobs());
  await Promise.all([...openServices].map(services => services.stopServices()));
  await Promise.all([...platforms].map(platform => platform.dispose()));
  openServices.clear();
});

/** Real services over real SQLite and files, disposed after the test. No background job starts. */
export async function createTestServices(platform = createTestPlatform()): Promise<TestServices> {
  const services = { ...(await createServices(platform)), platform };
  openServices.add(services);
  return services;
}

/** Opens the same data again, as the next launch does. */
export async function restartServices(services: TestServices): Promise<TestServices> {
  openServices.delete(services);
  await services.stopServices();
  return createTestServices(services.platform);
}

export async function getMeme(services: TestServices, memeId: string): Promise<Meme> {
  const [meme] = await services.memeService.getMemes([memeId]);
  return meme;
}

/** Returns the first page. */
export async function listMemes(
  services: TestServices,
  filter: MemeFilter = { type: 'all' },
): Promise<Meme[]> {
  return (await services.memeService.listMemes(filter)).items;
}

/** Saves one meme through the one save path. */
export async function saveMeme(
  services: TestServices,
  { bytes, tags = [], text, ...request }: MemeOptions = {},
): Promise<Meme> {
  const { platform, saveService } = services;
  const updatedAt = platform.clock.getTime();
  const { memeId } = await saveService.saveImage({
    path: platform.createPickedFile(bytes ?? (await generateImage())).path,
    source: 'import',
    tags: tags.map(name => ({ name, curatedLanguages: [] })),
    text:
      text === undefined ? null : { value: text, languages: [], origin: 'automatic', updatedAt },
    ...request,
  });
  return getMeme(services, memeId);
}

/** Saves `memeCount` distinct memes, and returns them oldest first. */
export async function saveMemes(
  services: TestServices,
  memeCount: number,
  options: Omit<MemeOptions, 'bytes'> = {},
): Promise<Meme[]> {
  const memes: Meme[] = [];
  while (memes.length < memeCount) {
    memes.push(await saveMeme(services, options));
  }
  return memes;
}

export function listLibraryFiles({ platform: { fileStore } }: TestServices): Promise<string[]> {
  return fileStore.listDirectory(fileStore.directories.library);
}
