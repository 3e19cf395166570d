import { createRemote, type PreviewPage } from '@/dev/protocol';
import { showShareExtension } from '@/dev/share-extension/show-share-extension';
import type {
  Archiver,
  BillingService,
  Clipboard,
  FileStore,
  Platform,
  ShareSheet,
  SqlDatabase,
  SystemService,
} from '@/src/types/platform';

import { controls, deviceUrl, getFileUri } from './device';
import { pickFiles } from './file-picker';
import { showShareSheet } from './share-sheet';

const IMAGE_FILE_TYPES = 'image/*,.heic,.heif';

/** React Native Web derives `AppState` from the document's visibility. */
function triggerForeground(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  // A separate task, so that React renders the background state first.
  setTimeout(() => {
    Reflect.deleteProperty(document, 'visibilityState');
    document.dispatchEvent(new Event('visibilitychange'));
  }, 50);
}

function createClipboard(remoteClipboard: Clipboard): Clipboard {
  return {
    async copyImage(path, mimeType) {
      await remoteClipboard.copyImage(path, mimeType);
      const response = await fetch(`${getFileUri(path)}&format=png`);
      await navigator.clipboard.write([new ClipboardItem({ 'image/png': await response.blob() })]);
    },
    async copyText(text) {
      await remoteClipboard.copyText(text);
      await navigator.clipboard.writeText(text);
    },
  };
}

function createShareSheet(remoteShareSheet: ShareSheet): ShareSheet {
  return {
    async shareFiles(paths) {
      const outcome = await showShareSheet(paths);
      return outcome === 'completed' ? remoteShareSheet.shareFiles(paths) : outcome;
    },
  };
}

/** Forwards every asynchronous method to this page's device on the dev server. */
export async function createDevPlatform(): Promise<Platform & PreviewPage> {
  const session = await controls.startSession();
  const transactionListeners = new Set<() => void>();
  let previewState = (await controls.getState()).preview;

  function connectService<Service extends object>(
    name: string,
    localMembers?: Partial<Service>,
  ): Service {
    return createRemote(`${deviceUrl}/sessions/${session.id}/${name}`, localMembers);
  }

  async function synchronizeState(): Promise<void> {
    const previousCount = previewState.transactionCount;
    previewState = (await controls.getState()).preview;
    if (previewState.transactionCount > previousCount) {
      transactionListeners.forEach(listener => listener());
    }
  }

  const platform: Platform & PreviewPage = {
    synchronizeState,
    triggerForeground,
    async shareFromAnotherApp() {
      const files = await pickFiles(IMAGE_FILE_TYPES);
      if (files.length === 0) return;
      await showShareExtension(platform, files);
      triggerForeground();
    },
    async openDatabase() {
      const database = connectService<SqlDatabase & { open(): Promise<void> }>('database');
      await database.open();
      return database;
    },
    fileStore: connectService<FileStore>('fileStore', {
      directories: session.directories,
      getFileUri,
    }),
    keyValueStore: connectService('keyValueStore'),
    archiver: connectService<Archiver>('archiver'),
    imagePicker: { pickImages: () => pickFiles(IMAGE_FILE_TYPES) },
    documentPicker: { pickDocuments: () => pickFiles(`${IMAGE_FILE_TYPES},.zip`) },
    imageCodec: connectService('imageCodec'),
    ocrService: connectService('ocrService'),
    shareSheet: createShareSheet(connectService('shareSheet')),
    clipboard: createClipboard(connectService('clipboard')),
    syncStore: connectService('syncStore'),
    billingService: connectService<BillingService>('billingService', {
      async redeemCode() {
        await connectService<BillingService>('billingService').redeemCode();
        await synchronizeState();
      },
      addTransactionListener(listener) {
        transactionListeners.add(listener);
        return () => transactionListeners.delete(listener);
      },
    }),
    photosAlbum: connectService('photosAlbum'),
    clock: { getTime: () => Date.now() + previewState.clockOffsetMilliseconds },
    system: connectService<SystemService>('system', {
      createUuid: () => crypto.randomUUID(),
      getLanguageTags: () => [...navigator.languages],
      playHaptic: () => undefined,
      logError: error => console.warn('Background error:', error),
    }),
    configuration: { ...session.configuration, catalogUrl: `${deviceUrl}/catalog/catalog.json` },
  };
  return platform;
}
