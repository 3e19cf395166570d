import { readdirSync, readFileSync, rmSync } from 'node:fs';

import AdmZip from 'adm-zip';

import { generateImage, readFixture } from '@/test/support/images';
import { createTestServices, listMemes, saveMeme, saveMemes } from '@/test/support/test-services';

function createZip(entries) {
  const archive = new AdmZip();
  Object.entries(entries).forEach(([name, bytes], index) => {
    // Assigning the name afterwards bypasses the library's own sanitising.
    archive.addFile(String(index), Buffer.from(bytes)).entryName = name;
  });
  return archive.toBuffer();
}

function createManifest(memes, version = 1) {
  const defaults = { source: 'import', createdAt: 1000, tags: [{ name: 'cats' }] };
  return JSON.stringify({ version, memes: memes.map(meme => ({ ...defaults, ...meme })) });
}

async function exportBackup({ exportService, platform }) {
  await exportService.exportLibrary();
  return platform.shareSheet.shares.at(-1)[0].bytes;
}

function importDocuments({ fileImportService, platform }, ...documents) {
  return fileImportService.importDocuments(
    documents.map(bytes => platform.createPickedFile(bytes, 'picked')),
  );
}

async function readLibrary(services) {
  return (await listMemes(services)).map(({ id: _id, ...meme }) => ({
    ...meme,
    bytes: readFileSync(services.files.getLibraryPath(meme.filePath)),
  }));
}

describe('export and import', () => {
  it('give an empty library identical bytes, tags, text and order', async () => {
    const source = await createTestServices();
    await saveMeme(source, {
      bytes: readFixture('animated.gif'),
      tags: ['z', '貓', 'A'],
      text: 'a\n"b"',
    });
    await saveMeme(source, {
      bytes: readFixture('static.heic'),
      source: 'curated',
      curatedId: 'c_1',
    });
    await saveMemes(source, 3, { source: 'share', tags: ['a'], text: '' });
    const target = await createTestServices();
    target.platform.clock.advanceTime(60_000);

    await importDocuments(target, await exportBackup(source));

    expect(await readLibrary(target)).toEqual(await readLibrary(source));
  });

  it('change nothing on a second import', async () => {
    const source = await createTestServices();
    await saveMemes(source, 2, { tags: ['cats'], text: 'hello' });
    const backup = await exportBackup(source);
    const target = await createTestServices();
    await importDocuments(target, backup);
    const memes = await listMemes(target);

    const summary = await importDocuments(target, backup);

    expect(summary).toMatchObject({ importedMemeIds: [], duplicateCount: 2 });
    expect(await listMemes(target)).toEqual(memes);
  });

  it('keep a correction that is newer than the backup', async () => {
    const services = await createTestServices();
    const { id } = await saveMeme(services, { text: 'garbled' });
    const backup = await exportBackup(services);
    await services.recognitionService.correctText(id, 'corrected');

    await importDocuments(services, backup);

    expect(await listMemes(services)).toMatchObject([{ ocrText: 'corrected' }]);
  });

  it('leave no temporary file', async () => {
    const services = await createTestServices();
    await saveMeme(services);

    await importDocuments(services, await exportBackup(services));

    expect(readdirSync(services.platform.fileStore.directories.temporary)).toEqual([]);
  });
});

describe('export', () => {
  it('leaves out soft-deleted memes, and counts those without a file', async () => {
    const services = await createTestServices();
    const [deletedMeme, memeWithoutFile] = await saveMemes(services, 3);
    await services.memeService.softDeleteMemes([deletedMeme.id]);
    rmSync(services.files.getLibraryPath(memeWithoutFile.filePath));

    const result = await services.exportService.exportLibrary();

    expect(result).toEqual({ outcome: 'completed', exportedCount: 1, missingCount: 1 });
  });

  it('rejects with diskFull when the archive would not fit', async () => {
    const services = await createTestServices();
    await saveMeme(services);
    services.platform.volume.freeByteCount = 10;

    await expect(services.exportService.exportLibrary()).rejects.toMatchObject({
      code: 'diskFull',
    });
  });
});

describe('import from Files', () => {
  it('takes an image and a plain ZIP with more than 50 images together', async () => {
    const services = await createTestServices();
    const entries = {};
    for (let index = 0; index < 55; index += 1) {
      entries[`梗圖 100%/${index}.png`] = await generateImage();
    }

    const summary = await importDocuments(services, await generateImage(), createZip(entries));

    expect(summary).toMatchObject({ importedMemeIds: { length: 56 }, failures: [] });
  });

  it('skips system files and names any other file that is no image', async () => {
    const services = await createTestServices();
    const archive = createZip({ '__MACOSX/._a.png': 'x', 'a/.DS_Store': 'x', 'a/notes.txt': 'x' });

    const { failures } = await importDocuments(services, archive);

    expect(failures).toMatchObject([{ name: 'notes.txt', code: 'formatUnsupported' }]);
  });

  it('reads a backup that was zipped again inside a directory, with a byte order mark', async () => {
    const services = await createTestServices();
    const archive = createZip({
      'backup/quipbox-backup.json': `\uFEFF${createManifest([{ file: 'a.png' }])}`,
      'backup/a.png': await generateImage(),
    });

    await importDocuments(services, archive);

    expect(await listMemes(services)).toMatchObject([{ tags: ['cats'], createdAt: 1000 }]);
  });

  it('writes no entry outside the temporary directory', async () => {
    const services = await createTestServices();
    const archive = createZip({ '../../../escaped.txt': 'x', 'a.png': await generateImage() });

    await importDocuments(services, archive);

    const paths = readdirSync(services.platform.directory, { recursive: true });
    expect(paths.filter(path => path.includes('escaped'))).toEqual([]);
  });

  it('touches no file that a manifest names outside the archive', async () => {
    const services = await createTestServices();
    const { filePath } = await saveMeme(services);
    const library = await readLibrary(services);
    const manifest = createManifest([{ file: `../../../library/${filePath}` }]);

    const summary = await importDocuments(services, createZip({ 'quipbox-backup.json': manifest }));

    expect(summary.failures).toMatchObject([{ code: 'backupImageMissing' }]);
    expect(await readLibrary(services)).toEqual(library);
  });

  it.each([
    ['archiveDamaged', image => createZip({ 'a.png': image }).subarray(0, 60)],
    ['archiveEmpty', () => createZip({})],
    [
      'backupInvalid',
      image => createZip({ 'quipbox-backup.json': '{"version":1', 'a.png': image }),
    ],
    [
      'backupTooNew',
      image => createZip({ 'quipbox-backup.json': '{"version":2}', 'a.png': image }),
    ],
  ])('refuses an archive with %s and imports nothing from it', async (code, createArchive) => {
    const services = await createTestServices();

    const summary = await importDocuments(services, createArchive(await generateImage()));

    expect(summary).toMatchObject({ importedMemeIds: [], failures: [{ name: 'picked', code }] });
  });

  it('refuses an archive that would not fit', async () => {
    const services = await createTestServices();
    services.platform.volume.freeByteCount = 25 * 1024 * 1024;

    const summary = await importDocuments(
      services,
      createZip({ a: Buffer.alloc(30 * 1024 * 1024) }),
    );

    expect(summary.failures).toMatchObject([{ code: 'archiveTooLarge' }]);
  });
});
