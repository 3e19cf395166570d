import axios, { type AxiosResponse, HttpStatusCode } from 'axios';

import { AppError } from '@/src/libs/app-error';
import { MAX_CATALOG_BYTE_COUNT } from '@/src/libs/limits';

const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

interface CatalogResponse {
  etag: string | null;
  json: string;
}

function createTooLargeError(url: string): AppError {
  return new AppError('catalogTooLarge', `GET ${url} exceeds ${MAX_CATALOG_BYTE_COUNT} bytes`);
}

/**
 * Aborts for both limits: on iOS, axios ignores `maxContentLength`, and its `timeout` restarts
 * whenever data arrives.
 */
async function sendRequest(url: string, etag: string | null): Promise<AxiosResponse<ArrayBuffer>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MILLISECONDS);
  let isTooLarge = false;
  try {
    return await axios.get<ArrayBuffer>(url, {
      headers: etag === null ? {} : { 'If-None-Match': etag },
      responseType: 'arraybuffer',
      signal: controller.signal,
      // React Native sends cookies by default.
      withCredentials: false,
      validateStatus: status =>
        (status >= 200 && status < 300) || (status === HttpStatusCode.NotModified && etag !== null),
      onDownloadProgress({ loaded }) {
        isTooLarge = loaded > MAX_CATALOG_BYTE_COUNT;
        if (isTooLarge) {
          controller.abort();
        }
      },
    });
  } catch (error) {
    throw isTooLarge
      ? createTooLargeError(url)
      : new AppError('catalogUnreachable', `GET ${url} failed: ${error}`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

/** Drops a byte order mark. */
function decodeBody(body: ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(body);
  } catch (error) {
    throw new AppError('catalogInvalid', 'Catalog is not UTF-8', { cause: error });
  }
}

/** Returns null when `etag` is still current. */
export async function requestCatalog(
  url: string,
  etag: string | null,
): Promise<CatalogResponse | null> {
  const { status, headers, data } = await sendRequest(url, etag);
  if (status === HttpStatusCode.NotModified) {
    return null;
  }
  if (data.byteLength > MAX_CATALOG_BYTE_COUNT) {
    throw createTooLargeError(url);
  }
  return { etag: headers.etag || null, json: decodeBody(data) };
}
