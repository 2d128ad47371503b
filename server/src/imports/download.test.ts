import type { RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { withLoopbackServer } from '../../test/loopback-server';
import { describeError } from './describe-error';
import { downloadWithRetries } from './download';

/** The first `failureCount` requests go to `fail`. Returns the body or the error's description. */
function downloadAfterFailures(fail: RequestListener, failureCount = 1) {
  let requestCount = 0;
  return withLoopbackServer(
    (request, response) => (requestCount++ < failureCount ? fail(request, response) : response.end('complete')),
    (url) => downloadWithRetries(new URL(url), text, { retryDelayMs: 0, idleTimeoutMs: 500 }).catch(describeError),
  );
}

it.each<[string, RequestListener]>([
  ['status 503', (_, response) => response.writeHead(503).end()],
  ['status 429', (_, response) => response.writeHead(429).end()],
  ['a dropped connection', (_, response) => response.write('part', () => response.destroy())],
  ['no response', () => {}],
  ['a stalled body', (_, response) => response.write('part')],
])('retries after %s', async (_, fail) => {
  expect(await downloadAfterFailures(fail)).toBe('complete');
});

it('does not retry after status 404', async () => {
  expect(await downloadAfterFailures((_, response) => response.writeHead(404).end())).toContain('HTTP status 404');
});

it('fails after five attempts', async () => {
  expect(await downloadAfterFailures((_, response) => response.writeHead(502).end(), 5)).toContain('HTTP status 502');
});
