import { AppError, getErrorCode } from '@/src/libs/app-error';
import { processInBatches } from '@/src/libs/batches';
import { cleanText, countCodePoints } from '@/src/libs/clean-text';
import { MAX_TEXT_LENGTH } from '@/src/libs/limits';
import { mergeRecognizedLines } from '@/src/libs/merge-recognized-lines';
import { setRecordText } from '@/src/libs/record-edits';
import { awaitWithTimeout } from '@/src/libs/timeout';
import {
  selectFailedMemeIds,
  selectPendingMemes,
  updateOcrStatus,
  type PendingMeme,
} from '@/src/models/ocr-queue.model';
import type { OcrStatus } from '@/src/types/meme.type';

import type { ServiceContext } from './service-context';

const MAX_CONCURRENT_JOBS = 2;
const JOB_TIMEOUT_MILLISECONDS = 60_000;

/** The queue is the rows with `ocrStatus = 'pending'`, so it survives a restart. */
export interface RecognitionService {
  /** Processes the queue in the background, now and whenever it grows. */
  startQueue(): void;
  /** The earlier text stays until the new text commits, and also when recognition fails. */
  rerunRecognition(memeId: string): Promise<void>;
  requeueFailedMemes(): Promise<void>;
  correctText(memeId: string, text: string): Promise<void>;
}

export function createRecognitionService({
  platform,
  database,
  events,
  files,
  jobs,
  recordWriter,
}: ServiceContext): RecognitionService {
  const activeMemeIds = new Set<string>();
  const timedOutMemeIds = new Set<string>();

  async function changeStatus(
    memeIds: string[],
    expectedStatuses: OcrStatus[],
    newStatus: OcrStatus,
  ): Promise<void> {
    await recordWriter.runTransaction(transaction =>
      updateOcrStatus(transaction, memeIds, expectedStatuses, newStatus),
    );
    events.emit('libraryChanged', { memeIds, aspects: ['text'] });
  }

  async function recognizeMeme({ id, filePath }: PendingMeme): Promise<void> {
    const lines = await awaitWithTimeout(
      platform.ocrService.recognizeText(files.getLibraryPath(filePath)),
      JOB_TIMEOUT_MILLISECONDS,
      new AppError('recognitionTimeout', `Meme ${id} exceeded ${JOB_TIMEOUT_MILLISECONDS} ms`),
    );
    const mergedText = mergeRecognizedLines(lines);
    const value = [...mergedText.value].slice(0, MAX_TEXT_LENGTH).join('');
    await recordWriter.editMemes([id], (record, now, row) => {
      // A correction or a synced text that arrived during recognition has ended the pending state.
      if (row.ocrStatus !== 'pending') {
        return record;
      }
      // Only a Re-run queues a meme that already has text.
      const origin = record.text ? 'user' : 'automatic';
      return setRecordText(record, { ...mergedText, value, origin }, now);
    });
  }

  async function processMeme(meme: PendingMeme): Promise<void> {
    activeMemeIds.add(meme.id);
    try {
      await recognizeMeme(meme);
    } catch (error) {
      platform.system.logError(error);
      // The timer also runs while iOS suspends the app, so a first timeout leaves the meme queued.
      if (getErrorCode(error) === 'recognitionTimeout' && !timedOutMemeIds.has(meme.id)) {
        timedOutMemeIds.add(meme.id);
      } else {
        await changeStatus([meme.id], ['pending'], 'failed');
      }
    } finally {
      activeMemeIds.delete(meme.id);
    }
  }

  // A job that cannot store its status rejects, and the queue then waits for the next trigger.
  const fillQueue: () => Promise<void> = jobs.createSerialJob(async () => {
    if (activeMemeIds.size >= MAX_CONCURRENT_JOBS) {
      return;
    }
    const pendingMemes = await selectPendingMemes(database, MAX_CONCURRENT_JOBS);
    const waitingMemes = pendingMemes.filter(meme => !activeMemeIds.has(meme.id));
    for (const meme of waitingMemes.slice(0, MAX_CONCURRENT_JOBS - activeMemeIds.size)) {
      void jobs.runJob(() => processMeme(meme).then(fillQueue));
    }
  });

  async function correctText(memeId: string, text: string): Promise<void> {
    const value = cleanText(text);
    if (countCodePoints(value) > MAX_TEXT_LENGTH) {
      throw new AppError(
        'textTooLong',
        `Text has ${countCodePoints(value)} code points; the maximum is ${MAX_TEXT_LENGTH}`,
      );
    }
    await recordWriter.editMemes([memeId], (record, now) =>
      setRecordText(
        record,
        { value, languages: record.text?.languages ?? [], origin: 'user' },
        now,
      ),
    );
  }

  return {
    startQueue() {
      events.on('foregrounded', fillQueue);
      events.on('libraryChanged', fillQueue);
      void fillQueue();
    },
    rerunRecognition: memeId => changeStatus([memeId], ['done', 'failed'], 'pending'),
    async requeueFailedMemes() {
      await processInBatches(await selectFailedMemeIds(database), memeIds =>
        changeStatus(memeIds, ['failed'], 'pending'),
      );
    },
    correctText,
  };
}
