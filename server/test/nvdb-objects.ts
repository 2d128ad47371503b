import type { RequestListener } from 'node:http';

// Sample objects in the format of NVDB API Les v4. Properties are given by their NVDB ids.

type Properties = Record<number, string | number | undefined>;

function listProperties(properties: Properties) {
  return Object.entries(properties).map(([id, verdi]) => ({ id: Number(id), verdi }));
}

function buildLink(wkt: string, sluttdato?: string) {
  return { startposisjon: 0, sluttposisjon: 1, sluttdato, geometri: { wkt, srid: 4326 } };
}

/** The station stands on a link that runs north. */
export function buildNvdbStation(
  properties: Properties = {},
  { id = 1, metering = 'MED', lanes = [] as string[] } = {},
) {
  return {
    id,
    egenskaper: listProperties({ 1078: 'Ring Nord', 9414: 'Begge retninger', ...properties }),
    lokasjon: {
      geometri: { wkt: 'POINT Z (60.001 10 52.1)', srid: 4326 },
      adresser: [{ navn: 'Ringveien' }],
      vegsystemreferanser: [{ strekning: { retning: metering } }],
      stedfestinger: [{ veglenkesekvensid: 7, relativPosisjon: 0.5, kjørefelt: lanes }],
    },
  };
}

export function buildNvdbQuay(id: number, properties: Properties = {}, wkt = 'POINT(59.4 10.6)') {
  return {
    id,
    egenskaper: listProperties({ 2179: 'Sørkaia', 9229: 'Trafikkeres', ...properties }),
    geometri: { wkt, srid: 4326 },
  };
}

/** By the last part of the request's path. */
const DEFAULT_OBJECTS: Record<string, unknown[]> = {
  45: [buildNvdbStation()],
  64: [buildNvdbQuay(2001)],
  770: [{ id: 3001, relasjoner: { barn: [{ type: { id: 64 }, vegobjekter: [2001, 2002] }] } }],
  veglenkesekvenser: [
    {
      veglenkesekvensid: 7,
      veglenker: [
        buildLink('LINESTRING Z (60.001 9.9 50,60.001 10.1 50)', '2020-01-01'),
        buildLink('LINESTRING Z (60 10 50,60.002 10 54)'),
      ],
    },
  ],
};

const PAGE_SIZE = 50;

/** Pages as NVDB does, with a cursor on the empty last page too, and requires its X-Client header. */
export function createSampleNvdbListener(objects: Record<string, unknown[]>): RequestListener {
  return (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    const startIndex = Number(searchParams.get('start'));
    const objekter =
      { ...DEFAULT_OBJECTS, ...objects }[pathname.split('/').at(-1) ?? '']?.slice(startIndex, startIndex + PAGE_SIZE) ??
      [];
    const metadata = { returnert: objekter.length, neste: { start: String(startIndex + objekter.length) } };
    response.writeHead(request.headers['x-client'] ? 200 : 400).end(JSON.stringify({ objekter, metadata }));
  };
}
