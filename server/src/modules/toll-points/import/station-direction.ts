import type { TollPoint } from '@veilogg/domain/records';
import { getBearingDeg, getDistanceM, listSegments, projectOntoSegment } from '@veilogg/domain/track';
import type { NvdbLinkSequence, NvdbStation } from './nvdb.schemas';
import { getTextProperty, parsePoint, parseVertices } from './nvdb-values';

const CHARGED_DIRECTION_PROPERTY_ID = 9414;
const WITH_METERING = 'Med metrering';
const AGAINST_METERING = 'Mot metrering';

/** Returns the bearing of the current road link where the station stands. A replaced link has an end date. */
function findLinkBearingDeg({ lokasjon }: NvdbStation, linkSequences: NvdbLinkSequence[]): number | null {
  const [placement] = lokasjon.stedfestinger;
  const linkSequence = linkSequences.find(
    ({ veglenkesekvensid }) => veglenkesekvensid === placement?.veglenkesekvensid,
  );
  if (!placement || !linkSequence) return null;

  const position = parsePoint(lokasjon.geometri.wkt);
  const [nearestSegment] = linkSequence.veglenker
    .filter((link) => link.sluttdato === undefined)
    .filter(
      (link) => link.startposisjon <= placement.relativPosisjon && placement.relativPosisjon <= link.sluttposisjon,
    )
    .flatMap((link) => listSegments(parseVertices(link.geometri.wkt)))
    .filter(({ from, to }) => getDistanceM(from, to) > 0)
    .map(({ from, to }) => ({ from, to, ...projectOntoSegment(position, from, to) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearestSegment ? getBearingDeg(nearestSegment.from, nearestSegment.to) : null;
}

/** A ramp or a side facility is metered on its own, apart from the stretch that it belongs to. */
function isMeteredAgainstLink({ lokasjon }: NvdbStation): boolean {
  const [reference] = lokasjon.vegsystemreferanser;
  return (reference?.kryssystem ?? reference?.sideanlegg ?? reference?.strekning)?.retning === 'MOT';
}

/** Lanes with an even number run against the link. */
function isContradictedByLanes({ lokasjon }: NvdbStation, isAgainstLink: boolean): boolean {
  const laneCodes = lokasjon.stedfestinger.flatMap((placement) => placement.kjørefelt);
  return laneCodes.length > 0 && laneCodes.every((code) => (parseInt(code, 10) % 2 === 0) !== isAgainstLink);
}

/** A station whose lanes contradict its charged direction counts as two-way, so that no toll is missed. */
export function getStationDirection(
  station: NvdbStation,
  linkSequences: NvdbLinkSequence[],
): Pick<TollPoint, 'headingDeg' | 'isOneWay'> {
  const linkBearingDeg = findLinkBearingDeg(station, linkSequences);
  if (linkBearingDeg === null) return { headingDeg: null, isOneWay: null };

  const direction = getTextProperty(station, CHARGED_DIRECTION_PROPERTY_ID);
  const isDirected = direction === WITH_METERING || direction === AGAINST_METERING;
  const isAgainstLink = isDirected && (direction === AGAINST_METERING) !== isMeteredAgainstLink(station);
  return {
    headingDeg: Math.round(linkBearingDeg + (isAgainstLink ? 180 : 0)) % 360,
    isOneWay: direction === null ? null : isDirected && !isContradictedByLanes(station, isAgainstLink),
  };
}
