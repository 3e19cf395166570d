import type { Platform } from '@/src/types/platform';

export interface LibraryFiles {
  /** Returns the absolute path of a meme's `filePath`. */
  getLibraryPath(filePath: string): string;
  /** Deletes a file that is no longer needed. A failure is logged, and does not reject. */
  discardPath(path: string): Promise<void>;
  /** Runs `task` with a new empty directory, and deletes the directory afterwards. */
  withTemporaryDirectory<Result>(task: (directory: string) => Promise<Result>): Promise<Result>;
}

/** Creates the library directory, and deletes the temporary files of the previous launch. */
export async function prepareLibraryFiles({ fileStore, system }: Platform): Promise<LibraryFiles> {
  const { library, temporary } = fileStore.directories;

  function discardPath(path: string): Promise<void> {
    return fileStore.deletePath(path).catch(system.logError);
  }

  await fileStore.createDirectory(library);
  await discardPath(temporary);

  return {
    getLibraryPath: filePath => `${library}/${filePath}`,
    discardPath,
    async withTemporaryDirectory(task) {
      const directory = `${temporary}/${system.createUuid()}`;
      await fileStore.createDirectory(directory);
      try {
        return await task(directory);
      } finally {
        await discardPath(directory);
      }
    },
  };
}
