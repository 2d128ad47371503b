import type { Position, TollPoint } from '@veilogg/domain/records';
import { addOffset, getDistanceM, getOffset } from '@veilogg/domain/track';
import { polygonCentroid } from 'd3-polygon';
import { roundPosition } from '../../geo/coordinates';
import type { NvdbConnection, NvdbQuay } from './nvdb.schemas';
import { getPointProperty, getTextProperty, OBJECT_TYPE_IDS, parseVertices } from './nvdb-values';

/** Added around the quay's own outline, for the queueing lanes and the ferry's length. */
const QUAY_MARGIN_M = 250;

const PROPERTY_IDS = { name: 2179, status: 9229, point: 4766 } as const;
const IN_SERVICE_STATUS = 'Trafikkeres';

function servesQuay({ relasjoner }: NvdbConnection, quay: NvdbQuay): boolean {
  const children = relasjoner?.barn ?? [];
  return children.some(({ type, vegobjekter }) => type.id === OBJECT_TYPE_IDS.quay && vegobjekter.includes(quay.id));
}

/** Computed in metres from one vertex, since degrees lose too much precision on a small polygon. */
function getCentroid(vertices: Position[]): Position {
  const [origin] = vertices as [Position];
  if (vertices.length < 3) return origin;
  const offsets = vertices.map((vertex) => getOffset(origin, vertex));
  const [eastM, northM] = polygonCentroid(offsets.map((offset) => [offset.eastM, offset.northM]));
  return addOffset(origin, { eastM, northM });
}

function convertQuay(quay: NvdbQuay, connections: NvdbConnection[]): TollPoint {
  const vertices = parseVertices(quay.geometri.wkt);
  const position = getPointProperty(quay, PROPERTY_IDS.point) ?? getCentroid(vertices);
  return {
    id: String(quay.id),
    name: getTextProperty(quay, PROPERTY_IDS.name) ?? 'Ferjekai',
    ...roundPosition(position),
    radiusM: QUAY_MARGIN_M + Math.round(Math.max(...vertices.map((vertex) => getDistanceM(position, vertex)))),
    kind: 'ferry',
    ferryConnectionIds: connections.filter((connection) => servesQuay(connection, quay)).map(({ id }) => String(id)),
  };
}

export function convertQuays(quays: NvdbQuay[], connections: NvdbConnection[]): TollPoint[] {
  return quays
    .filter((quay) => getTextProperty(quay, PROPERTY_IDS.status) === IN_SERVICE_STATUS)
    .map((quay) => convertQuay(quay, connections));
}
