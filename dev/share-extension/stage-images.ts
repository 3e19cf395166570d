import { type ErrorCode, getErrorCode } from '@/src/libs/app-error';
import { MAX_IMAGES_PER_TRANSFER } from '@/src/libs/limits';
import { inspectImage } from '@/src/service/library/inspect-image';
import type { PickedFile, Platform } from '@/src/types/platform';

import type { SharedImage } from './inbox-writer';
import type { GetText } from './strings';

export interface StagedImages {
  images: SharedImage[];
  /** One translated message for each refusal. */
  refusals: string[];
}

export async function stageImages(
  platform: Platform,
  files: PickedFile[],
  getText: GetText,
): Promise<StagedImages> {
  if (files.length > MAX_IMAGES_PER_TRANSFER) {
    return { images: [], refusals: [getText('error.tooManyImages')] };
  }

  function describeRefusal(code: ErrorCode, position: number): string {
    const cause = getText(`error.${code}`);
    return files.length === 1 ? cause : getText('refused.image', position, cause);
  }

  const staged: StagedImages = { images: [], refusals: [] };
  for (const [index, { path }] of files.entries()) {
    try {
      const { info } = await inspectImage(platform, path);
      staged.images.push({ path, contentHash: info.contentHash });
    } catch (error) {
      staged.refusals.push(describeRefusal(getErrorCode(error), index + 1));
    }
  }
  return staged;
}
