import { randomUUID } from 'node:crypto';

import type { BillingState } from '@/dev/stand-ins/billing-service';
import type { CloudState } from '@/dev/stand-ins/sync-store';
import type { Volume } from '@/dev/stand-ins/volume';
import { hashBytes } from '@/dev/stand-ins/file-store';
import type { Language } from '@/src/types/language.type';
import type { Meme } from '@/src/types/meme.type';
import type { BuildConfiguration, Directories } from '@/src/types/platform';
import type { FakeOcrService } from '@/test/support/fake-ocr-service';
import type { PhotoAsset, PhotosState } from '@/test/support/fake-photos-album';
import type { FakeShareSheet } from '@/test/support/fake-sheets';
import type { FakeSystemService } from '@/test/support/fake-system';

import { type Device, endSession, type PreviewState } from './device';
import { listSampleMemes, type SeedMeme, seedMemes } from './seed';

/** Every setting and fault of a device's stand-ins. */
export interface DeviceState {
  preview: PreviewState;
  volume: Volume;
  ocr: FakeOcrService['state'];
  shareSheet: FakeShareSheet['state'];
  cloud: CloudState;
  billing: BillingState;
  photos: PhotosState;
  system: FakeSystemService['state'];
}

export type DeviceStateChanges = { [Group in keyof DeviceState]?: Partial<DeviceState[Group]> };

export interface Session {
  id: string;
  directories: Directories;
  configuration: BuildConfiguration;
}

export interface ReceivedFile {
  name: string;
  contentHash: string;
  byteCount: number;
}

/** What the app has handed to the system so far. */
export interface DeviceOutputs {
  /** The files of each share that the user sent. */
  shares: ReceivedFile[][];
  copiedImages: { contentHash: string; mimeType: string }[];
  copiedTexts: string[];
  openedUrls: string[];
  albumTitle: string | null;
  albumAssets: PhotoAsset[];
  libraryAssets: PhotoAsset[];
}

/** What the developer panel and the Playwright fixture can do to a device. */
export interface DeviceControls {
  /** Gives the device to the calling page, and ends the session of the previous one. */
  startSession(): Promise<Session>;
  listSampleMemes(memeCount: number, language: Language): Promise<SeedMeme[]>;
  /** Ends the current session, so the app must restart afterwards. */
  seedMemes(seeds: SeedMeme[]): Promise<Meme[]>;
  getState(): DeviceState;
  updateState(changes: DeviceStateChanges): void;
  getOutputs(): DeviceOutputs;
  readSharedFileAsBase64(shareIndex: number, fileIndex: number): string;
  advanceClock(milliseconds: number): void;
  setOcrText(contentHash: string, text: string): void;
  holdOcrJobs(): void;
  releaseOcrJobs(): void;
  grantTrial(): void;
  grantSubscription(): void;
  expireSubscription(): void;
  approvePendingPurchase(): void;
  deleteCloudData(): void;
  deleteAlbum(): void;
  deleteAsset(assetId: string): void;
}

function getState({ platform, state }: Device): DeviceState {
  return {
    preview: state,
    volume: platform.volume,
    ocr: platform.ocrService.state,
    shareSheet: platform.shareSheet.state,
    cloud: platform.syncStore.state,
    billing: platform.billingService.state,
    photos: platform.photosAlbum.state,
    system: platform.system.state,
  };
}

function getOutputs({ platform }: Device): DeviceOutputs {
  const { shareSheet, clipboard, system, photosAlbum } = platform;
  return {
    shares: shareSheet.shares.map(files =>
      files.map(({ name, bytes }) => ({
        name,
        contentHash: hashBytes(bytes),
        byteCount: bytes.length,
      })),
    ),
    copiedImages: clipboard.copiedImages.map(({ bytes, mimeType }) => ({
      contentHash: hashBytes(bytes),
      mimeType,
    })),
    copiedTexts: clipboard.copiedTexts,
    openedUrls: system.openedUrls,
    albumTitle: photosAlbum.library.album?.title ?? null,
    albumAssets: photosAlbum.listAlbumAssets(),
    libraryAssets: photosAlbum.listLibraryAssets(),
  };
}

export function createControls(device: Device): DeviceControls {
  const { platform } = device;
  const { billingService, ocrService, photosAlbum } = platform;
  return {
    async startSession() {
      await endSession(device);
      device.sessionId = randomUUID();
      const { fileStore, configuration } = platform;
      return { id: device.sessionId, directories: fileStore.directories, configuration };
    },
    listSampleMemes,
    async seedMemes(seeds) {
      await endSession(device);
      return seedMemes(platform, seeds);
    },
    getState: () => getState(device),
    updateState(changes) {
      for (const [group, values] of Object.entries(getState(device))) {
        Object.assign(values, changes[group as keyof DeviceState]);
      }
    },
    getOutputs: () => getOutputs(device),
    readSharedFileAsBase64: (shareIndex, fileIndex) =>
      platform.shareSheet.shares[shareIndex][fileIndex].bytes.toString('base64'),
    advanceClock: platform.clock.advanceTime,
    setOcrText: ocrService.setText,
    holdOcrJobs: ocrService.holdJobs,
    releaseOcrJobs: ocrService.releaseJobs,
    grantTrial: billingService.grantTrial,
    grantSubscription: billingService.grantSubscription,
    expireSubscription: billingService.expireSubscription,
    approvePendingPurchase: billingService.approvePendingPurchase,
    deleteCloudData: platform.syncStore.deleteCloudData,
    deleteAlbum: photosAlbum.deleteAlbum,
    deleteAsset: photosAlbum.deleteAsset,
  };
}
