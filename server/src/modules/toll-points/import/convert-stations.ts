import type { TollPoint } from '@veilogg/domain/records';
import { roundPosition } from '../../geo/coordinates';
import type { NvdbLinkSequence, NvdbStation } from './nvdb.schemas';
import { getNumberProperty, getTextProperty, parsePoint } from './nvdb-values';
import { getStationDirection } from './station-direction';

/** Covers a wide road and GPS error. A larger radius mostly adds the roads beside it. */
const STATION_RADIUS_M = 40;

const PROPERTY_IDS = {
  name: 1078,
  type: 9390,
  price: 1820,
  rushPrice: 9410,
  morningRush: { from: 9407, to: 9408 },
  afternoonRush: { from: 9405, to: 9406 },
  hourRuleGroup: 10951,
  hourRuleMinutes: 10952,
} as const;

/** This type of station collects a ferry fare, which the ferry suggestion covers. */
const FERRY_COLLECTION_TYPE = 'Ferjeinnkrevingspunkt';

/** NVDB writes 00:00 to 00:00 for no rush hour. */
function listRushHours(station: NvdbStation): TollPoint['rushHours'] {
  const rushHours = [PROPERTY_IDS.morningRush, PROPERTY_IDS.afternoonRush].flatMap((propertyIds) => {
    const from = getTextProperty(station, propertyIds.from);
    const to = getTextProperty(station, propertyIds.to);
    return from !== null && to !== null && from < to ? [{ from, to }] : [];
  });
  return rushHours.length > 0 ? rushHours : null;
}

function convertStation(station: NvdbStation, linkSequences: NvdbLinkSequence[]): TollPoint {
  const { geometri, adresser } = station.lokasjon;
  return {
    id: String(station.id),
    name: getTextProperty(station, PROPERTY_IDS.name) ?? adresser[0]?.navn ?? 'Bomstasjon',
    ...roundPosition(parsePoint(geometri.wkt)),
    radiusM: STATION_RADIUS_M,
    kind: 'toll',
    ...getStationDirection(station, linkSequences),
    priceNok: getNumberProperty(station, PROPERTY_IDS.price),
    rushPriceNok: getNumberProperty(station, PROPERTY_IDS.rushPrice),
    rushHours: listRushHours(station),
    hourRuleGroup: getNumberProperty(station, PROPERTY_IDS.hourRuleGroup)?.toString() ?? null,
    hourRuleMinutes: getNumberProperty(station, PROPERTY_IDS.hourRuleMinutes),
  };
}

export function convertStations(stations: NvdbStation[], linkSequences: NvdbLinkSequence[]): TollPoint[] {
  return stations
    .filter((station) => getTextProperty(station, PROPERTY_IDS.type) !== FERRY_COLLECTION_TYPE)
    .map((station) => convertStation(station, linkSequences));
}
