import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { Mutex } from 'async-mutex';

import type { RecognizedLine } from '@/src/types/platform';

export type OcrResponse = { lines: RecognizedLine[] } | { errorMessage: string };

const mutex = new Mutex();
let engineProcess: ChildProcess | undefined;

export function stopOcrEngine(): void {
  engineProcess?.kill();
  engineProcess = undefined;
}

/** The engine blocks its thread for seconds, so it runs in a child process, one image at a time. */
export function recognizeText(path: string): Promise<RecognizedLine[]> {
  return mutex.runExclusive(async () => {
    if (!engineProcess?.connected) engineProcess = fork(join(__dirname, 'ocr-process.ts'));
    const controller = new AbortController();
    const abortJob = (): void => controller.abort(new Error('The OCR process exited'));
    const child = engineProcess.once('exit', abortJob);
    child.send(path);
    const [response] = (await once(child, 'message', controller)) as [OcrResponse];
    child.off('exit', abortJob);
    if ('errorMessage' in response) throw new Error(response.errorMessage);
    return response.lines;
  });
}
