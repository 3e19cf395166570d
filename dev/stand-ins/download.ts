import { get as getHttp, type IncomingMessage } from 'node:http';
import { get as getHttps } from 'node:https';

import { AppError } from '@/src/libs/app-error';
import type { DownloadLimits } from '@/src/types/platform';

async function readResponse(response: IncomingMessage, maxByteCount: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) {
      throw new AppError('fileTooLarge', `The response exceeds maxByteCount ${maxByteCount}`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Uses `node:http`, because Jest's iOS preset replaces the global `fetch`. */
export async function downloadBytes(url: string, limits: DownloadLimits): Promise<Buffer> {
  const sendRequest = url.startsWith('https:') ? getHttps : getHttp;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), limits.timeoutMilliseconds);
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      sendRequest(url, { signal: controller.signal, agent: false }, resolve).on('error', reject);
    });
    const { statusCode = 0 } = response;
    if (statusCode < 200 || statusCode > 299) {
      response.destroy();
      throw new Error(`Unexpected status ${statusCode}`);
    }
    return await readResponse(response, limits.maxByteCount);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('downloadFailed', `GET ${url} failed`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
