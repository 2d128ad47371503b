import type { TollPoint } from '@veilogg/domain/records';
import { getDistanceM } from '@veilogg/domain/track';
import type { NvdbConnection, NvdbQuay } from './nvdb.schemas';
import { getCentre, getTextProperty, OBJECT_TYPE_IDS, parseVertices } from './nvdb-values';

/** Added around the quay's own outline, for the queueing lanes and the ferry's length. */
const QUAY_MARGIN_M = 250;

const PROPERTY_IDS = { name: 2179, status: 9229 } as const;
const IN_SERVICE_STATUS = 'Trafikkeres';

function servesQuay({ relasjoner }: NvdbConnection, quay: NvdbQuay): boolean {
  const children = relasjoner?.barn ?? [];
  return children.some(({ type, vegobjekter }) => type.id === OBJECT_TYPE_IDS.quay && vegobjekter.includes(quay.id));
}

function convertQuay(quay: NvdbQuay, connections: NvdbConnection[]): TollPoint {
  const vertices = parseVertices(quay.geometri.wkt);
  const centre = getCentre(vertices);
  return {
    id: String(quay.id),
    name: getTextProperty(quay, PROPERTY_IDS.name) ?? 'Ferjekai',
    ...centre,
    radiusM: QUAY_MARGIN_M + Math.round(Math.max(...vertices.map((vertex) => getDistanceM(centre, vertex)))),
    kind: 'ferry',
    ferryConnectionIds: connections.filter((connection) => servesQuay(connection, quay)).map(({ id }) => String(id)),
  };
}

export function convertQuays(quays: NvdbQuay[], connections: NvdbConnection[]): TollPoint[] {
  return quays
    .filter((quay) => getTextProperty(quay, PROPERTY_IDS.status) === IN_SERVICE_STATUS)
    .map((quay) => convertQuay(quay, connections));
}
