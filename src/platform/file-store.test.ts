import { containerDirectory, fsModule } from '@/test/support/native/fs-module';

import fs from 'node:fs';

import { filesModule } from '@/modules/quipbox-files';
import { hashBytes } from '@/test/support/images';
import { createRejection } from '@/test/support/native/rejection';

import { createFileStore } from './file-store';

jest.mock('@/modules/quipbox-files', () => ({
  filesModule: { writeText: jest.fn(), getAvailableByteCount: jest.fn(), downloadFile: jest.fn() },
}));

const fileStore = createFileStore('/app-group');
const path = `${containerDirectory}/貓 100%25 #1.png`;
const otherPath = `${containerDirectory}/other.png`;
const bytes = Uint8Array.from([0x89, 0x50, 0x00, 0xff, 0x80]);
const limits = { timeoutMilliseconds: 15_000, maxByteCount: 1000 };

it('keeps the temporary directory out of /private, where extraction fails', () => {
  expect(fileStore.directories.temporary).not.toMatch(/^\/private/);
});

it('percent-encodes a file URI', () => {
  expect(fileStore.getFileUri('/a b/貓#100%.png')).toBe('file:///a%20b/%E8%B2%93%23100%25.png');
});

it.each([
  [3, [0x89, 0x50, 0x00]],
  [100, [...bytes]],
])('reads at most the first %d bytes', async (maxByteCount, expectedBytes) => {
  fs.writeFileSync(path, bytes);

  expect([...(await fileStore.readBytes(path, maxByteCount))]).toEqual(expectedBytes);
});

it('reads text as UTF-8', async () => {
  fs.writeFileSync(path, '猫 🐈');

  expect(await fileStore.readText(path)).toBe('猫 🐈');
});

it('hashes a file with SHA-256', async () => {
  fs.writeFileSync(path, bytes);

  expect(await fileStore.hashFile(path)).toBe(hashBytes(bytes));
});

it.each(['moveFile', 'copyFile'])('%s refuses an existing destination', async method => {
  fs.writeFileSync(path, 'new');
  fs.writeFileSync(otherPath, 'existing');

  await expect(fileStore[method](path, otherPath)).rejects.toThrow();

  expect(fs.readFileSync(otherPath, 'utf8')).toBe('existing');
});

it.each([
  ['getByteCount', () => fileStore.getByteCount(path)],
  ['readBytes', () => fileStore.readBytes(path, 1)],
  ['readText', () => fileStore.readText(path)],
  ['hashFile', () => fileStore.hashFile(path)],
  ['moveFile', () => fileStore.moveFile(path, otherPath)],
  ['copyFile', () => fileStore.copyFile(path, otherPath)],
  ['listDirectory', () => fileStore.listDirectory(path)],
])('%s rejects with fileMissing for an absent source', async (_method, operation) => {
  await expect(operation()).rejects.toMatchObject({ code: 'fileMissing' });
});

it('accepts the deletion of an absent path', async () => {
  await expect(fileStore.deletePath(path)).resolves.toBeUndefined();
});

it('rejects a copy with diskFull on a full volume', async () => {
  fsModule.copyFile.mockRejectedValueOnce(createRejection('NSCocoaErrorDomain:640'));

  await expect(fileStore.copyFile(path, otherPath)).rejects.toMatchObject({ code: 'diskFull' });
});

it('rejects a write with diskFull on a full volume', async () => {
  filesModule.writeText.mockRejectedValueOnce(createRejection('NSCocoaErrorDomain:640'));

  await expect(fileStore.writeText(path, 'text')).rejects.toMatchObject({ code: 'diskFull' });
});

it('counts purgeable space as free', async () => {
  filesModule.getAvailableByteCount.mockResolvedValueOnce(2e10);

  expect(await fileStore.getFreeByteCount()).toBe(2e10);
});

it('passes the download timeout in seconds', async () => {
  await fileStore.downloadFile('https://catalog.example/a.png', path, limits);

  expect(filesModule.downloadFile).toHaveBeenLastCalledWith(expect.any(String), path, 15, 1000);
});

it.each([
  ['ERR_TOO_LARGE', 'fileTooLarge'],
  ['ERR_BAD_STATUS', 'downloadFailed'],
  ['ERR_UNEXPECTED', 'downloadFailed'],
  ['NSCocoaErrorDomain:640', 'diskFull'],
])('maps the download error %s to %s', async (nativeCode, code) => {
  filesModule.downloadFile.mockRejectedValueOnce(createRejection(nativeCode));

  const download = fileStore.downloadFile('https://catalog.example/a.png', path, limits);

  await expect(download).rejects.toMatchObject({ code });
});
