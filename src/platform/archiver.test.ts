import { containerDirectory, fsModule } from '@/test/support/native/fs-module';

import fs from 'node:fs';

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createRejection } from '@/test/support/native/rejection';

import { archiver } from './archiver';

const zipModule = {
  zipFiles: jest.fn(),
  unzip: jest.fn(),
  getUncompressedSize: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = zipModule;

const outputDirectory = `${containerDirectory}/output`;

function emitProgress(progress) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' });
}

it('reports progress only while it writes the archive', async () => {
  const onProgress = jest.fn();
  zipModule.zipFiles.mockImplementationOnce(async () => emitProgress(0.5));

  await archiver.createArchive(['/a.png'], '/backup.zip', onProgress);
  emitProgress(0.9);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

it('returns the relative paths of the extracted files, without directories', async () => {
  zipModule.unzip.mockImplementationOnce(async (_source, destination) => {
    fs.mkdirSync(`${destination}/貓/empty`, { recursive: true });
    fs.writeFileSync(`${destination}/貓/b.png`, 'b');
    fs.writeFileSync(`${destination}/a.png`, 'a');
  });

  const paths = await archiver.extractArchive('/backup.zip', outputDirectory);

  expect(paths).toEqual(['a.png', '貓/b.png']);
});

it.each(['ERR_UNSAFE_PATH', 'ERR_CORRUPT_ARCHIVE', 'ERR_FILE_NOT_FOUND', 'ERR_UNZIP'])(
  'maps the extraction error %s to archiveDamaged',
  async nativeCode => {
    zipModule.unzip.mockRejectedValueOnce(createRejection(nativeCode));

    await expect(archiver.extractArchive('/backup.zip', outputDirectory)).rejects.toMatchObject({
      code: 'archiveDamaged',
    });
  },
);

it('rejects with diskFull when extraction fails on a full volume', async () => {
  zipModule.unzip.mockRejectedValueOnce(createRejection('ERR_UNZIP'));
  fsModule.getFSInfo.mockResolvedValueOnce({ freeSpace: 4096, totalSpace: 2e9 });

  await expect(archiver.extractArchive('/backup.zip', outputDirectory)).rejects.toMatchObject({
    code: 'diskFull',
  });
});

it('rejects with archiveDamaged when the size cannot be read', async () => {
  zipModule.getUncompressedSize.mockRejectedValueOnce(createRejection('ERR_CORRUPT_ARCHIVE'));

  await expect(archiver.getUncompressedByteCount('/backup.zip')).rejects.toMatchObject({
    code: 'archiveDamaged',
  });
});
