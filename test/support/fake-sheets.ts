import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { AppError } from '@/src/libs/app-error';
import type {
  Clipboard,
  DocumentPicker,
  ImagePicker,
  OutputMimeType,
  PickedFile,
  ShareOutcome,
  ShareSheet,
} from '@/src/types/platform';

export interface FakePicker extends ImagePicker, DocumentPicker {
  /** Sets the result of the next call. Without one, the user cancels. */
  queueFiles(files: PickedFile[]): void;
}

export interface SharedFile {
  name: string;
  bytes: Buffer;
}

export interface FakeShareSheet extends ShareSheet {
  state: { outcome: ShareOutcome | 'failed' };
  /** The files of each call, read while the sheet was open. */
  shares: SharedFile[][];
}

export interface FakeClipboard extends Clipboard {
  copiedImages: { bytes: Buffer; mimeType: OutputMimeType }[];
  copiedTexts: string[];
}

export function createFakePicker(): FakePicker {
  const queue: PickedFile[][] = [];
  return {
    queueFiles: files => queue.push(files),
    pickImages: async selectionLimit => (queue.shift() ?? []).slice(0, selectionLimit),
    pickDocuments: async () => queue.shift() ?? [],
  };
}

export function createFakeShareSheet(): FakeShareSheet {
  const state: FakeShareSheet['state'] = { outcome: 'completed' };
  const shares: SharedFile[][] = [];
  return {
    state,
    shares,
    async shareFiles(paths) {
      if (state.outcome === 'failed') throw new AppError('shareFailed', 'The share sheet failed');
      shares.push(paths.map(path => ({ name: basename(path), bytes: readFileSync(path) })));
      return state.outcome;
    },
  };
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    copiedImages: [],
    copiedTexts: [],
    async copyImage(path, mimeType) {
      clipboard.copiedImages.push({ bytes: readFileSync(path), mimeType });
    },
    async copyText(text) {
      clipboard.copiedTexts.push(text);
    },
  };
  return clipboard;
}
