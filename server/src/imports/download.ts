import pRetry, { AbortError } from 'p-retry';
import { describeError } from './describe-error';
import type { ImportOptions } from './import-options';

const RETRY_COUNT = 4;
const TRANSIENT_CLIENT_STATUSES = [408, 429];

interface DownloadOptions extends ImportOptions {
  headers?: Record<string, string>;
}

type ConsumeBody<Result> = (body: AsyncIterable<Uint8Array>) => Promise<Result>;

export function parseHttpUrl(text: string): URL | null {
  const url = URL.parse(text);
  return url && ['http:', 'https:'].includes(url.protocol) ? url : null;
}

async function downloadOnce<Result>(
  url: URL,
  consumeBody: ConsumeBody<Result>,
  options: DownloadOptions,
): Promise<Result> {
  const { idleTimeoutMs = 60_000, headers } = options;
  const controller = new AbortController();
  let timeout = setTimeout(abortDownload, idleTimeoutMs);

  function abortDownload(): void {
    controller.abort(new Error(`timeout after ${idleTimeoutMs} ms without data`));
  }

  async function* readChunks(response: Response): AsyncIterable<Uint8Array> {
    for await (const chunk of response.body ?? []) {
      clearTimeout(timeout);
      timeout = setTimeout(abortDownload, idleTimeoutMs);
      yield chunk;
    }
  }

  try {
    const response = await fetch(url, { headers, signal: controller.signal });
    if (response.ok) return await consumeBody(readChunks(response));
    const error = new Error(`HTTP status ${response.status}`);
    throw response.status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(response.status) ? error : new AbortError(error);
  } finally {
    clearTimeout(timeout);
    controller.abort();
  }
}

/** Calls `consumeBody` with the response body, and again from the start after a failure that may be transient. */
export async function downloadWithRetries<Result>(
  url: URL,
  consumeBody: ConsumeBody<Result>,
  options: DownloadOptions,
): Promise<Result> {
  try {
    return await pRetry(() => downloadOnce(url, consumeBody, options), {
      retries: RETRY_COUNT,
      minTimeout: options.retryDelayMs ?? 1000,
      onFailedAttempt: ({ attemptNumber, error }) =>
        options.reportProgress?.(`Attempt ${attemptNumber} failed: ${describeError(error)}`),
    });
  } catch (cause) {
    throw new Error(`GET ${url} failed`, { cause });
  }
}
