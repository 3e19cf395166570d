import { AppError, type ErrorCode, getErrorCode } from '@/src/libs/app-error';
import { INBOX_FORMAT, parseEntryTimestamp } from '@/src/libs/inbox-format';
import { isTagNameTooLong, splitTagInput } from '@/src/libs/tag-name';
import { DAY_MILLISECONDS } from '@/src/libs/time';
import { parseInboxManifest } from '@/src/schema/inbox.schema';
import type { SaveResult, SaveService } from '@/src/service/save.service';
import type { ServiceContext } from '@/src/service/service-context';

/** The extension writes an entry within seconds, so an older incomplete one is abandoned. */
const INCOMPLETE_ENTRY_TIMEOUT_MILLISECONDS = DAY_MILLISECONDS;

/** No retry can succeed after these. Any other failure keeps the entry. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'inboxEntryDamaged',
  'fileEmpty',
  'fileTooLarge',
  'formatUnsupported',
  'imageTooManyPixels',
  'imageUndecodable',
];

async function saveEntry(
  { platform: { fileStore }, files }: ServiceContext,
  saveService: Pick<SaveService, 'saveImage'>,
  entryPath: string,
): Promise<SaveResult> {
  const manifestText = await fileStore.readText(`${entryPath}/${INBOX_FORMAT.manifestName}`);
  const tags = parseInboxManifest(manifestText)
    .tags.flatMap(splitTagInput)
    .filter(name => !isTagNameTooLong(name))
    .map(name => ({ name, curatedLanguages: [] }));
  const imagePath = `${entryPath}/${INBOX_FORMAT.imageName}`;
  if (!(await fileStore.pathExists(imagePath))) {
    throw new AppError('inboxEntryDamaged', `Inbox entry ${entryPath} has no image`);
  }

  // A save consumes its file even when it fails, so it gets a copy.
  return files.withTemporaryDirectory(async directory => {
    const path = `${directory}/${INBOX_FORMAT.imageName}`;
    await fileStore.copyFile(imagePath, path);
    return saveService.saveImage({ path, source: 'share', tags });
  });
}

/** Saves one entry, and removes it only after the commit or a permanent failure. */
export async function importEntry(
  context: ServiceContext,
  saveService: Pick<SaveService, 'saveImage'>,
  entryName: string,
): Promise<SaveResult['status'] | 'incomplete'> {
  const { platform, files } = context;
  const entryPath = `${platform.fileStore.directories.appGroup}/${INBOX_FORMAT.entriesPath}/${entryName}`;
  const manifestPath = `${entryPath}/${INBOX_FORMAT.manifestName}`;

  async function removeEntry(): Promise<void> {
    // Without its manifest, a partly removed entry is incomplete rather than damaged.
    await files.discardPath(manifestPath);
    await files.discardPath(entryPath);
  }

  if (!(await platform.fileStore.pathExists(manifestPath))) {
    const ageMilliseconds = platform.clock.getTime() - parseEntryTimestamp(entryName);
    if (ageMilliseconds > INCOMPLETE_ENTRY_TIMEOUT_MILLISECONDS) {
      await files.discardPath(entryPath);
    }
    return 'incomplete';
  }

  try {
    const { status } = await saveEntry(context, saveService, entryPath);
    await removeEntry();
    return status;
  } catch (error) {
    if (PERMANENT_ERROR_CODES.includes(getErrorCode(error))) {
      await removeEntry();
    }
    throw error;
  }
}
