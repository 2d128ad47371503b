import type { TollPoint } from '@veilogg/domain/records';
import type { z } from 'zod';
import { parseHttpUrl } from '../../../imports/download';
import type { ImportOptions } from '../../../imports/import-options';
import { convertQuays } from './convert-quays';
import { convertStations } from './convert-stations';
import {
  connectionSchema,
  linkSequenceSchema,
  type NvdbLinkSequence,
  type NvdbStation,
  quaySchema,
  stationSchema,
} from './nvdb.schemas';
import { fetchAllNvdbPages, fetchNvdbPage } from './nvdb-client';
import { OBJECT_TYPE_IDS } from './nvdb-values';

/** Far below NVDB's page size, so each request is answered in one page. */
const LINK_SEQUENCES_PER_REQUEST = 50;

const QUERIES = {
  station: 'inkluder=egenskaper,lokasjon,geometri,metadata&srid=4326',
  quay: 'inkluder=egenskaper,relasjoner,geometri,metadata&srid=4326',
  connection: 'inkluder=egenskaper,relasjoner,metadata',
} as const;

function buildUrl(baseUrl: string, pathAndQuery: string): URL {
  if (!parseHttpUrl(baseUrl)) throw new Error(`BASE_URL "${baseUrl}" is not an http or https URL`);
  return new URL(`${baseUrl.replace(/\/+$/, '')}/${pathAndQuery}`);
}

async function fetchLinkSequences(
  baseUrl: string,
  stations: NvdbStation[],
  options: ImportOptions,
): Promise<NvdbLinkSequence[]> {
  const placements = stations.flatMap(({ lokasjon }) => lokasjon.stedfestinger);
  const ids = [...new Set(placements.map((placement) => placement.veglenkesekvensid))].sort((a, b) => a - b);
  const linkSequences: NvdbLinkSequence[] = [];
  for (let index = 0; index < ids.length; index += LINK_SEQUENCES_PER_REQUEST) {
    const idList = ids.slice(index, index + LINK_SEQUENCES_PER_REQUEST).join(',');
    const url = buildUrl(baseUrl, `vegnett/api/v4/veglenkesekvenser?srid=4326&ider=${idList}`);
    const { items } = await fetchNvdbPage(url, linkSequenceSchema, options);
    if (items.length === 0) throw new Error(`${url} lists no link sequence`);
    linkSequences.push(...items);
  }
  return linkSequences;
}

/** Fetches Norway's toll stations and the ferry quays in service from NVDB API Les v4 at `baseUrl`. */
export async function fetchTollPoints(baseUrl: string, options: ImportOptions = {}): Promise<TollPoint[]> {
  async function fetchRoadObjects<Item>(type: keyof typeof QUERIES, schema: z.ZodType<Item>): Promise<Item[]> {
    const url = buildUrl(baseUrl, `vegobjekter/api/v4/vegobjekter/${OBJECT_TYPE_IDS[type]}?${QUERIES[type]}`);
    const items = await fetchAllNvdbPages(url, schema, options);
    if (items.length === 0) throw new Error(`${url} lists no ${type}`);
    options.reportProgress?.(`Fetched ${items.length} ${type} objects`);
    return items;
  }

  const stations = await fetchRoadObjects('station', stationSchema);
  const quays = await fetchRoadObjects('quay', quaySchema);
  const connections = await fetchRoadObjects('connection', connectionSchema);
  const linkSequences = await fetchLinkSequences(baseUrl, stations, options);
  return [...convertStations(stations, linkSequences), ...convertQuays(quays, connections)];
}
