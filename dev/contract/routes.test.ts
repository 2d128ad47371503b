import { describe, expect, it } from 'vitest';
import openApiDocument from '../../server/openapi.json';
import { FAKE_ROUTES } from '../fakes/server/handle-request';
import { startBackends } from './backends';
import { createVerifiedDriver } from './driver';

/** The portal and the load balancer are tested against the real server. */
const ROUTES_WITHOUT_FAKE = [
  'GET /health',
  'GET /logbook',
  'GET /account/records',
  'GET /reports',
  'GET /report-source',
  'GET /reports/{id}/source',
];

it('fakes every route of openapi.json that the phone calls, and no other', () => {
  const documentedRoutes = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
    Object.keys(pathItem).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect([...Object.keys(FAKE_ROUTES), ...ROUTES_WITHOUT_FAKE].sort()).toEqual(documentedRoutes.sort());
});

describe.each(await startBackends())('$name server', (backend) => {
  it('names a position', async () => {
    const { api } = await createVerifiedDriver(backend);
    const { data } = await api.get('/geo/reverse', { params: { lat: 59.913, lng: 10.748 } });
    expect(data).toEqual({ address: expect.stringContaining('Oslo') });
  });

  it('finds a place', async () => {
    const { api } = await createVerifiedDriver(backend);
    const { data } = await api.get('/geo/search', { params: { q: 'oslo' } });
    expect(data.results[0]).toEqual({
      address: expect.stringContaining('Oslo'),
      lat: expect.closeTo(59.9, 1),
      lng: expect.closeTo(10.75, 1),
    });
  });

  it('answers 304 for unchanged toll points', async () => {
    const { api } = await createVerifiedDriver(backend);
    const { data, headers } = await api.get('/tollpoints');
    expect(data).toEqual([]);
    expect((await api.get('/tollpoints', { headers: { 'If-None-Match': headers.etag } })).status).toBe(304);
  });
});
