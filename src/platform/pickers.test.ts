import { containerDirectory } from '@/test/support/native/fs-module';
import { documentPickerModule, imagePickerModule } from '@/test/support/native/sheet-modules';

import fs from 'node:fs';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createRejection } from '@/test/support/native/rejection';

import { createFileStore } from './file-store';
import { createDocumentPicker, createImagePicker } from './pickers';

jest.mock('@/modules/quipbox-files', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const fileStore = createFileStore('/app-group');
const imagePicker = createImagePicker(fileStore);
const documentPicker = createDocumentPicker(fileStore);
const systemDirectory = `${containerDirectory}/tmp`;

function writeSystemCopy(name) {
  fs.writeFileSync(`${systemDirectory}/${name}`, `bytes of ${name}`);
  return pathToFileURL(`${systemDirectory}/${name}`).href;
}

function answerImagePicker(response) {
  imagePickerModule.launchImageLibrary.mockImplementation((_options, callback) =>
    callback(response),
  );
}

describe('the image picker', () => {
  it('asks for the original bytes, with no permission prompt', async () => {
    answerImagePicker({ didCancel: true });

    await imagePicker.pickImages(50);

    expect(imagePickerModule.launchImageLibrary.mock.lastCall[0]).toMatchObject({
      selectionLimit: 50,
      assetRepresentationMode: 'current',
      quality: 1,
      maxWidth: 0,
      maxHeight: 0,
      includeExtra: false,
    });
  });

  it('returns no files when the user cancels', async () => {
    answerImagePicker({ didCancel: true });

    expect(await imagePicker.pickImages(50)).toEqual([]);
  });

  it('rejects when the library reports an error', async () => {
    answerImagePicker({ errorCode: 'others' });

    await expect(imagePicker.pickImages(50)).rejects.toThrow('others');
  });

  it("leaves no copy in the library's directory", async () => {
    answerImagePicker({ assets: [{ uri: writeSystemCopy('UUID.jpg') }] });

    await imagePicker.pickImages(50);

    expect(fs.readdirSync(systemDirectory)).toEqual([]);
  });

  it("omits the library's generated file name", async () => {
    answerImagePicker({ assets: [{ uri: writeSystemCopy('UUID.jpg'), fileName: 'UUID.jpg' }] });

    expect(await imagePicker.pickImages(50)).toMatchObject([{ name: null }]);
  });

  it('keeps the position of an item that has a URI but no file', async () => {
    answerImagePicker({
      assets: [{ uri: `file://${systemDirectory}/absent.jpg` }, { uri: writeSystemCopy('b.jpg') }],
    });

    const files = await imagePicker.pickImages(50);

    expect(files.map(file => fs.existsSync(file.path))).toEqual([false, true]);
  });
});

describe('the document picker', () => {
  it('reads a file whose URI is percent-encoded', async () => {
    const name = '貓 100% #1.zip';
    documentPickerModule.pick.mockResolvedValue([{ uri: writeSystemCopy(name), name }]);

    const [file] = await documentPicker.pickDocuments();

    expect([file.name, fs.readFileSync(file.path, 'utf8')]).toEqual([name, `bytes of ${name}`]);
  });

  it('moves a document out of the directory that iOS empties', async () => {
    documentPickerModule.pick.mockResolvedValue([{ uri: writeSystemCopy('a.zip'), name: 'a.zip' }]);

    const [file] = await documentPicker.pickDocuments();

    expect(dirname(file.path)).toBe(fileStore.directories.temporary);
  });

  it('returns no files when the user cancels', async () => {
    documentPickerModule.pick.mockRejectedValue(createRejection('OPERATION_CANCELED'));

    expect(await documentPicker.pickDocuments()).toEqual([]);
  });
});
