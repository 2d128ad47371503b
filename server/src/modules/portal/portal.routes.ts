import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express, { type RequestHandler, type Response, Router } from 'express';
import { contentSecurityPolicy } from 'helmet';

/** Equals `html.cspNonce` in portal/vite.config.ts. */
const NONCE_PLACEHOLDER = '__CSP_NONCE__';

const assignNonce: RequestHandler = (_request, response, next) => {
  response.locals.cspNonce = randomBytes(16).toString('base64');
  next();
};

const setContentSecurityPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // Mantine writes its theme into style elements, which carry the nonce.
    styleSrc: ["'self'", (_request, response) => `'nonce-${(response as Response).locals.cspNonce}'`],
    imgSrc: ["'self'", 'data:', 'blob:'],
    // events.mapbox.com receives the map load count that Mapbox's terms require.
    connectSrc: ["'self'", 'https://api.mapbox.com', 'https://*.tiles.mapbox.com', 'https://events.mapbox.com'],
    workerSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

/** Serves the Vite build in `buildDirectory` under `/portal/`. */
export function createPortalRouter(buildDirectory: string): Router {
  const router = Router({ strict: true });
  router.get(['/', '/portal'], (_request, response) => response.redirect('/portal/'));
  router.use('/portal', assignNonce, setContentSecurityPolicy);

  // Asset names contain a content hash, so their content never changes.
  router.use('/portal/assets', express.static(path.join(buildDirectory, 'assets'), { immutable: true, maxAge: '1y' }));
  router.use('/portal/assets', (_request, response) => response.sendStatus(404));

  router.get('/portal/{*clientRoute}', async (_request, response) => {
    const html = await readFile(path.join(buildDirectory, 'index.html'), 'utf8');
    response.set('Cache-Control', 'no-store').send(html.replaceAll(NONCE_PLACEHOLDER, response.locals.cspNonce));
  });
  return router;
}
