import { createTestId } from '@veilogg/domain/test/builders';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../test/use-test-server';

const server = await useTestServer({ CORS_ORIGINS: 'https://a.example.com, https://b.example.com' });
const account = await server.createAccount();

describe('headers', () => {
  it('sets the security headers and forbids caching', async () => {
    const { headers } = await account.api.get('/account');
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age='),
    });
  });

  it.each([
    ['https://b.example.com', 'https://b.example.com'],
    ['https://c.example.com', undefined],
  ])('answers origin %s with allowed origin %s', async (origin, expectedOrigin) => {
    const { headers } = await server.api.get('/health').set('Origin', origin);
    expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
  });
});

describe('bad requests', () => {
  it('answers an unknown route with problem details', async () => {
    expect(await server.api.get('/unknown')).toMatchObject({
      type: 'application/problem+json',
      body: { type: 'about:blank', title: 'Not Found', status: 404, code: 'unknown_route' },
    });
  });

  it('refuses malformed JSON', async () => {
    const { body } = await server.api.post('/auth/login').type('json').send('{"email":');
    expect(body).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it('refuses a missing body', async () => {
    expect((await server.api.post('/auth/login').type('json')).body).toMatchObject({
      status: 400,
      code: 'invalid_request',
    });
  });

  it('refuses a form body', async () => {
    const { body } = await server.api.post('/auth/login').type('form').send({ email: 'driver@example.com' });
    expect(body).toMatchObject({ status: 415, code: 'unsupported_media_type' });
  });

  it.each([
    ['/trips/1/track', 'params.id: Expected a lower-case UUID'],
    ['/trips/%E0/track', 'The request URL or body cannot be parsed.'],
    ['/sync/pull?since=2026-05-04', 'query.since: Expected the cursor of an earlier pull'],
  ])('names the cause for GET %s', async (url, detail) => {
    expect((await account.api.get(url)).body).toMatchObject({ status: 400, detail });
  });

  it('names only the first invalid point of a track', async () => {
    const points = [[59.9, 10.7, 1000, 5, false], [91, 10.7, 2000, 5, false], 'x'];
    const { body } = await account.api
      .put(`/trips/${createTestId()}/track`)
      .send({ trackVersion: createTestId(), points });
    expect(body.detail).toBe('body.points.1: Expected a valid [lat, lng, timestampMs, accuracyM, isAfterGap]');
  });

  it('refuses a receipt name that holds a path', async () => {
    const { body } = await account.api.put(`/expenses/${createTestId()}/receipt`).query({ receiptUri: '../a.jpg' });
    expect(body).toMatchObject({ status: 400, detail: 'query.receiptUri: Expected a file name such as UUID.jpg' });
  });
});

describe('limits', () => {
  it.each([
    ['/auth/login', 10_000],
    ['/sync/push', 16_000_000],
  ])('refuses a body for %s above %i bytes', async (path, maxBytes) => {
    const { body } = await account.api.post(path).send({ padding: 'x'.repeat(maxBytes) });
    expect(body).toMatchObject({ status: 413, detail: `The request body exceeds ${maxBytes} bytes.` });
  });

  it('refuses a track above 200,000 points before it checks any point', async () => {
    const points = Array.from({ length: 200_001 }, () => 0);
    const { body } = await account.api
      .put(`/trips/${createTestId()}/track`)
      .send({ trackVersion: createTestId(), points });
    expect(body).toMatchObject({ status: 400, detail: 'body.points: Too big: expected array to have <=200000 items' });
  });
});
