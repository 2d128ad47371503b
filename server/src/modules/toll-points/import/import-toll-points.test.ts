import type { RequestListener } from 'node:http';
import { beforeEach, describe, expect, it } from 'vitest';
import { withLoopbackServer } from '../../../../test/loopback-server';
import { buildNvdbQuay, buildNvdbStation, createSampleNvdbListener } from '../../../../test/nvdb-objects';
import { useTestServer } from '../../../../test/use-test-server';
import { describeError } from '../../../imports/describe-error';
import { listTollPoints } from '../toll-point.queries';
import { tollPoints } from '../toll-point.tables';
import { importTollPoints } from './import-toll-points';

const { database, config } = (await useTestServer()).context;
const MANY_STATIONS = Array.from({ length: 120 }, (_, id) => buildNvdbStation({}, { id }));

function importFrom(listener: RequestListener) {
  return withLoopbackServer(listener, (url) => importTollPoints(config.DATABASE_URL, `${url}/`, { retryDelayMs: 0 }));
}

async function importObjects(objects: Record<string, unknown[]>) {
  await importFrom(createSampleNvdbListener(objects));
  return Object.groupBy(await listTollPoints(database), ({ kind }) => kind);
}

function respondWith(body: string): RequestListener {
  return (_, response) => response.end(body);
}

beforeEach(async () => {
  await database.delete(tollPoints);
});

describe('a station', () => {
  it('gets its position, prices, rush hours and hour rule', async () => {
    const station = buildNvdbStation({ 1820: 38, 9410: 47, 9407: '06:30', 9408: '08:59', 10951: 12, 10952: 60 });
    expect((await importObjects({ 45: [station] })).toll).toMatchObject([
      {
        id: '1',
        name: 'Ring Nord',
        lat: 60.001,
        lng: 10,
        priceNok: 38,
        rushPriceNok: 47,
        rushHours: [{ from: '06:30', to: '08:59' }],
        hourRuleGroup: '12',
        hourRuleMinutes: 60,
      },
    ]);
  });

  it.each([
    ['Begge retninger', 'MED', [], { headingDeg: 0, isOneWay: false }],
    ['Med metrering', 'MED', ['1', '3K'], { headingDeg: 0, isOneWay: true }],
    ['Mot metrering', 'MED', ['2'], { headingDeg: 180, isOneWay: true }],
    ['Med metrering', 'MOT', [], { headingDeg: 180, isOneWay: true }],
    ['Mot metrering', 'MOT', [], { headingDeg: 0, isOneWay: true }],
    ['Med metrering', 'MED', ['2'], { headingDeg: 0, isOneWay: false }],
  ])('charged "%s", metered %s, in lanes %j has %j', async (direction, metering, lanes, expected) => {
    const station = buildNvdbStation({ 9414: direction }, { metering, lanes });
    expect((await importObjects({ 45: [station] })).toll).toMatchObject([expected]);
  });

  it('without a name is named after its street', async () => {
    expect((await importObjects({ 45: [buildNvdbStation({ 1078: undefined })] })).toll).toMatchObject([
      { name: 'Ringveien' },
    ]);
  });

  it('that collects a ferry fare is left out', async () => {
    expect((await importObjects({ 45: [buildNvdbStation({ 9390: 'Ferjeinnkrevingspunkt' })] })).toll).toBeUndefined();
  });
});

describe('a quay', () => {
  it('is imported with its connections only if it is in service', async () => {
    const quays = [buildNvdbQuay(2001), buildNvdbQuay(2002, { 9229: 'Nedlagt' })];
    expect((await importObjects({ 64: quays })).ferry).toMatchObject([{ id: '2001', ferryConnectionIds: ['3001'] }]);
  });

  it('that is a polygon gets its centroid and a radius beyond its outline', async () => {
    const quay = buildNvdbQuay(2001, {}, 'POLYGON((60 10,60.001 10,60.002 10,60.002 10.004,60 10.004,60 10))');
    expect((await importObjects({ 64: [quay] })).ferry).toMatchObject([{ lat: 60.001, lng: 10.002, radiusM: 407 }]);
  });

  it('with a point property gets that position, from UTM 33', async () => {
    const quay = buildNvdbQuay(2001, { 4766: 'POINT(500000 6651411.19)' }, 'POINT(60.001 15)');
    expect((await importObjects({ 64: [quay] })).ferry).toMatchObject([{ lat: 60, lng: 15 }]);
  });
});

describe('the import', () => {
  it('reads every page', async () => {
    expect((await importObjects({ 45: MANY_STATIONS })).toll).toHaveLength(120);
  });

  it('replaces the stored points', async () => {
    await importObjects({});
    expect((await importObjects({ 45: [buildNvdbStation({}, { id: 2 })] })).toll).toMatchObject([{ id: '2' }]);
  });

  it('rejects a list that would remove most stations', async () => {
    await importObjects({ 45: MANY_STATIONS });
    await expect(importObjects({})).rejects.toThrow('1 toll points and the database has 120');
  });

  it.each([
    ['an empty list', createSampleNvdbListener({ 64: [] }), 'lists no quay'],
    ['no roads', createSampleNvdbListener({ veglenkesekvenser: [] }), 'lists no link sequence'],
    ['an object without a location', createSampleNvdbListener({ 45: [{ id: 1 }] }), 'at "0.lokasjon"'],
    [
      'a negative price',
      createSampleNvdbListener({ 45: [buildNvdbStation({ 1820: -1 })] }),
      'NVDB object 1 is invalid',
    ],
    ['a cut response', respondWith('{"objekter": [{"id"'), 'JSON'],
    ['a short page', respondWith('{"objekter": [], "metadata": {"returnert": 5}}'), 'it holds 0 of 5 objects'],
    ['another API', respondWith('{}'), 'is not an NVDB v4 response'],
  ])('keeps the stored points after %s', async (_, listener, expectedMessage) => {
    await importObjects({});
    expect(await importFrom(listener).catch(describeError)).toContain(expectedMessage);
    expect(await listTollPoints(database)).toHaveLength(2);
  });
});
