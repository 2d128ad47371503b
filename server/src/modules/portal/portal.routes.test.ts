import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createPortalRouter } from './portal.routes';

const app = express();
let buildDirectory: string;

beforeAll(async () => {
  buildDirectory = await mkdtemp(path.join(tmpdir(), 'portal-build-'));
  await mkdir(path.join(buildDirectory, 'assets'));
  await writeFile(path.join(buildDirectory, 'index.html'), '<meta property="csp-nonce" nonce="__CSP_NONCE__">');
  await writeFile(path.join(buildDirectory, 'assets', 'index-abc123.js'), 'export {};');
  app.use(createPortalRouter(buildDirectory));
});

afterAll(() => rm(buildDirectory, { recursive: true }));

function extractNonce(html: string) {
  return / nonce="(.+)"/.exec(html)?.[1];
}

describe('createPortalRouter', () => {
  it.each(['/', '/portal'])('redirects %s to /portal/', async (url) => {
    const response = await request(app).get(url);

    expect([response.status, response.headers.location]).toEqual([302, '/portal/']);
  });

  it.each(['/portal/', '/portal/settings/rates'])('serves index.html uncached for %s', async (url) => {
    const response = await request(app).get(url);

    expect([response.status, response.type, response.headers['cache-control']]).toEqual([200, 'text/html', 'no-store']);
  });

  it('allows only same-origin scripts', async () => {
    const response = await request(app).get('/portal/');

    expect(response.headers['content-security-policy']).toContain("default-src 'none';script-src 'self';");
  });

  it('writes the nonce of the policy into the document', async () => {
    const response = await request(app).get('/portal/');

    expect(response.headers['content-security-policy']).toContain(
      `style-src 'self' 'nonce-${extractNonce(response.text)}';`,
    );
  });

  it('generates a nonce for each response', async () => {
    const firstResponse = await request(app).get('/portal/');
    const secondResponse = await request(app).get('/portal/');

    expect(extractNonce(firstResponse.text)).not.toBe(extractNonce(secondResponse.text));
  });

  it('marks a hashed asset as immutable', async () => {
    const response = await request(app).get('/portal/assets/index-abc123.js');

    expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  it('answers 404 for an asset of an earlier build', async () => {
    const response = await request(app).get('/portal/assets/index-old.js');

    expect(response.status).toBe(404);
  });
});
