import type { Position, TollPoint } from '@veilogg/domain/records';
import { getBearingDeg, interpolatePosition } from '@veilogg/domain/track';
import { DEMO_DRIVES, type DemoDrive, type DemoSegment, reverseDrive } from './drives';

function getSegment(drive: DemoDrive, segmentIndex: number): DemoSegment {
  const segment = drive.segments[segmentIndex];
  if (!segment) throw new RangeError(`segmentIndex ${segmentIndex} is outside 0..${drive.segments.length - 1}`);
  return segment;
}

function createStation(id: string, name: string, { from, to }: DemoSegment): TollPoint {
  return {
    id,
    name,
    ...interpolatePosition(from, to, 0.5),
    radiusM: 60,
    kind: 'toll',
    headingDeg: Math.round(getBearingDeg(from, to)),
    isOneWay: false,
    priceNok: 38,
    rushPriceNok: 47,
    rushHours: [
      { from: '06:30', to: '09:00' },
      { from: '15:00', to: '17:00' },
    ],
    hourRuleGroup: 'demo-ring',
    hourRuleMinutes: 60,
  };
}

function createQuay(id: string, name: string, position: Position): TollPoint {
  return { id, name, ...position, radiusM: 250, kind: 'ferry', ferryConnectionIds: ['demo-ferry'] };
}

const ferrySegment = getSegment(DEMO_DRIVES.shipyard, 6);

/** Sample stations and quays along the demo drives, with sample prices. */
export const DEMO_TOLL_POINTS: TollPoint[] = [
  createStation('demo-north', 'Ring Nord', getSegment(DEMO_DRIVES.buildingSite, 3)),
  createStation('demo-west', 'Ring Vest', getSegment(DEMO_DRIVES.architect, 2)),
  {
    ...createStation('demo-border', 'Bygrensen Vest', getSegment(reverseDrive(DEMO_DRIVES.architect), 4)),
    isOneWay: true,
    hourRuleGroup: 'demo-border',
  },
  createQuay('demo-moss', 'Moss ferjekai', ferrySegment.from),
  createQuay('demo-horten', 'Horten ferjekai', ferrySegment.to),
];
