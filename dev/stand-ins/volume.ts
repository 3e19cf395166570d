import { AppError } from '@/src/libs/app-error';

/** The simulated storage volume that the database, the files and the archives share. */
export interface Volume {
  /** Writes of more bytes than this reject with `diskFull`. Zero also rejects SQL writes. */
  freeByteCount: number;
}

export const DEFAULT_FREE_BYTE_COUNT = 64 * 1024 ** 3;

export function createVolume(): Volume {
  return { freeByteCount: DEFAULT_FREE_BYTE_COUNT };
}

export function assertFreeSpace(volume: Volume, byteCount: number): void {
  if (byteCount > volume.freeByteCount) {
    throw new AppError('diskFull', `${byteCount} bytes exceed ${volume.freeByteCount} free bytes`);
  }
}
