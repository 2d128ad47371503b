import type { Position } from '@veilogg/domain/records';
import { addOffset } from '@veilogg/domain/track';
import { DEMO_OFFICE, type DemoPlace } from './places';

type Leg = [bearingDeg: number, lengthM: number, speedKmh: number];

export interface DemoSegment {
  from: Position;
  to: Position;
  speedKmh: number;
}

export interface DemoDrive {
  start: DemoPlace;
  end: DemoPlace;
  segments: DemoSegment[];
}

/** Every demo drive starts at the office, and is as long as the sum of its legs. */
function createDrive(destination: Omit<DemoPlace, 'lat' | 'lng'>, legs: Leg[]): DemoDrive {
  const segments: DemoSegment[] = [];
  let position: Position = { lat: DEMO_OFFICE.lat, lng: DEMO_OFFICE.lng };
  for (const [bearingDeg, lengthM, speedKmh] of legs) {
    const bearingRad = (bearingDeg * Math.PI) / 180;
    const to = addOffset(position, { eastM: lengthM * Math.sin(bearingRad), northM: lengthM * Math.cos(bearingRad) });
    segments.push({ from: position, to, speedKmh });
    position = to;
  }
  return { start: DEMO_OFFICE, end: { ...destination, ...position }, segments };
}

// prettier-ignore
export const DEMO_DRIVES = {
  /** 10.0 km, through one toll station. */
  buildingSite: createDrive(
    { street: 'Trondheimsveien', houseNumber: 450, postcode: '0962', town: 'Oslo', municipalityNumber: '0301' },
    [
      [50, 700, 30], [20, 900, 40], [40, 1400, 50], [70, 1200, 60], [45, 1600, 70], [75, 1700, 70], [60, 1500, 70],
      [30, 700, 40], [5, 300, 30],
    ],
  ),
  /** 14.6 km, through two toll stations, one of which charges only on the way back. */
  architect: createDrive(
    { street: 'Sandviksveien', houseNumber: 140, postcode: '1337', town: 'Sandvika', municipalityNumber: '3201' },
    [
      [215, 600, 30], [265, 1500, 50], [300, 2300, 60], [265, 2400, 80], [235, 2800, 80], [265, 2500, 80],
      [245, 1900, 70], [285, 600, 40],
    ],
  ),
  /** 5.3 km. */
  warehouse: createDrive(
    { street: 'Østensjøveien', houseNumber: 40, postcode: '0667', town: 'Oslo', municipalityNumber: '0301' },
    [
      [120, 800, 30], [90, 1300, 40], [125, 1200, 50], [80, 1400, 50], [130, 600, 30],
    ],
  ),
  /** 2.0 km. */
  gym: createDrive(
    { street: 'Sandakerveien', houseNumber: 10, postcode: '0473', town: 'Oslo', municipalityNumber: '0301' },
    [
      [345, 600, 30], [20, 900, 40], [55, 500, 30],
    ],
  ),
  /** 13.2 km. */
  newCustomer: createDrive(
    { street: 'Kolbotnveien', houseNumber: 30, postcode: '1410', town: 'Kolbotn', municipalityNumber: '3207' },
    [
      [135, 1100, 40], [175, 2600, 70], [150, 3100, 80], [185, 3400, 80], [150, 2300, 60], [110, 700, 40],
    ],
  ),
  /** 58.0 km of road, 10.0 km of ferry and 2.0 km of road. */
  shipyard: createDrive(
    { street: 'Strandpromenaden', houseNumber: 50, postcode: '3183', town: 'Horten', municipalityNumber: '3901' },
    [
      [135, 1100, 40], [165, 11_900, 80], [195, 16_000, 100], [180, 15_000, 100], [205, 12_000, 100], [250, 2000, 50],
      [260, 10_000, 22], [305, 1200, 40], [345, 800, 30],
    ],
  ),
};

export function reverseDrive({ start, end, segments }: DemoDrive): DemoDrive {
  const reversedSegments = segments.map(({ from, to, speedKmh }) => ({ from: to, to: from, speedKmh })).reverse();
  return { start: end, end: start, segments: reversedSegments };
}

export const DEMO_PLACES: DemoPlace[] = [DEMO_OFFICE, ...Object.values(DEMO_DRIVES).map((drive) => drive.end)];
