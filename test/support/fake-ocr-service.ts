import type { FileStore, OcrLanguage, OcrService, RecognizedLine } from '@/src/types/platform';

export interface FakeOcrService extends OcrService {
  state: {
    /** The text of an image that has no `setText` entry. */
    defaultText: string;
    isFailing: boolean;
    callCount: number;
    activeCount: number;
    maxActiveCount: number;
  };
  /** Sets the text of the image with `contentHash`, one line per `\n`, or its raw lines. */
  setText(contentHash: string, text: string | RecognizedLine[]): void;
  /** Keeps every later job running until `releaseJobs`. */
  holdJobs(): void;
  releaseJobs(): void;
}

function detectLanguage(text: string): OcrLanguage {
  if (/[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text)) return 'ja';
  return /\p{Script=Han}/u.test(text) ? 'zh' : 'en';
}

function createLines(text: string): RecognizedLine[] {
  const lineTexts = text.split('\n').filter(lineText => lineText !== '');
  return lineTexts.map((lineText, index) => ({
    text: lineText,
    confidence: 1,
    box: { x: 0.1, y: index / lineTexts.length, width: 0.8, height: 0.8 / lineTexts.length },
    language: detectLanguage(lineText),
  }));
}

export function createFakeOcrService(fileStore: Pick<FileStore, 'hashFile'>): FakeOcrService {
  const state = {
    defaultText: '',
    isFailing: false,
    callCount: 0,
    activeCount: 0,
    maxActiveCount: 0,
  };
  const textsByHash = new Map<string, string | RecognizedLine[]>();
  let released: Promise<void> | undefined;
  let resolveReleased: (() => void) | undefined;

  return {
    state,
    setText(contentHash, text) {
      textsByHash.set(contentHash, text);
    },
    holdJobs() {
      released ??= new Promise(resolve => {
        resolveReleased = resolve;
      });
    },
    releaseJobs() {
      resolveReleased?.();
      released = undefined;
    },
    async recognizeText(path) {
      state.callCount += 1;
      state.activeCount += 1;
      state.maxActiveCount = Math.max(state.maxActiveCount, state.activeCount);
      try {
        const contentHash = await fileStore.hashFile(path);
        await released;
        if (state.isFailing) throw new Error(`Text recognition failed for ${path}`);
        const text = textsByHash.get(contentHash) ?? state.defaultText;
        return typeof text === 'string' ? createLines(text) : text;
      } finally {
        state.activeCount -= 1;
      }
    },
  };
}
