import {
  addDays,
  addMonths,
  fromOsloDateTime,
  getWeekdayIndex,
  MINUTE_MS,
  toOsloDate,
  toOsloMonth,
} from '@veilogg/domain/format';
import type { CalendarDate, ClockTime, Instant, Trip } from '@veilogg/domain/records';
import { DEMO_DRIVES, type DemoDrive, reverseDrive } from './drives';

type TripDetails = Pick<Trip, 'type' | 'purpose' | 'passengerNames'>;

interface Routine extends Partial<TripDetails> {
  drive: DemoDrive;
  departureTime: ClockTime;
  returnTime: ClockTime;
  parkingNok?: number;
}

export interface ScheduledDrive {
  drive: DemoDrive;
  startedAtMs: number;
  /** Null for a trip that is still a draft. */
  details: TripDetails | null;
  parkingNok?: number;
}

const DRAFT_DAY_COUNT = 3;

const SITE_MEETING: Routine = {
  drive: DEMO_DRIVES.buildingSite,
  purpose: 'Byggemøte',
  departureTime: '08:05',
  returnTime: '11:20',
};
const INSPECTION: Routine = {
  drive: DEMO_DRIVES.shipyard,
  purpose: 'Månedlig befaring',
  departureTime: '07:10',
  returnTime: '13:30',
};
const FIRST_MEETING: Routine = { drive: DEMO_DRIVES.newCustomer, departureTime: '09:15', returnTime: '11:00' };

const ROUTINES_BY_WEEKDAY_INDEX: Record<number, Routine> = {
  1: SITE_MEETING,
  2: { drive: DEMO_DRIVES.warehouse, purpose: 'Hente materiell', departureTime: '09:30', returnTime: '10:15' },
  3: {
    drive: DEMO_DRIVES.architect,
    purpose: 'Prosjekteringsmøte',
    passengerNames: ['Passasjer En'],
    departureTime: '12:10',
    returnTime: '15:05',
    parkingNok: 96,
  },
  4: SITE_MEETING,
  6: { drive: DEMO_DRIVES.gym, type: 'private', departureTime: '10:00', returnTime: '11:30' },
};

function findRoutine(date: CalendarDate): Routine | undefined {
  const isThirdFriday = getWeekdayIndex(date) === 5 && Math.ceil(Number(date.slice(8)) / 7) === 3;
  return isThirdFriday ? INSPECTION : ROUTINES_BY_WEEKDAY_INDEX[getWeekdayIndex(date)];
}

function scheduleRoundTrip(date: CalendarDate, routine: Routine, isDraft: boolean): ScheduledDrive[] {
  const { drive, type = 'work', purpose = '', passengerNames = [], parkingNok } = routine;
  const details = isDraft ? null : { type, purpose, passengerNames };
  const delayMs = ((Number(date.slice(8)) * 7) % 19) * MINUTE_MS;
  const getStartMs = (time: ClockTime): number => Date.parse(fromOsloDateTime({ date, time })) + delayMs;
  return [
    { drive, startedAtMs: getStartMs(routine.departureTime), details, parkingNok },
    { drive: reverseDrive(drive), startedAtMs: getStartMs(routine.returnTime), details },
  ];
}

/** Lists the drives from the first of last month until yesterday. The last days are drafts; the very last is to a new place. */
export function listScheduledDrives(now: Instant): ScheduledDrive[] {
  const days: { date: CalendarDate; routine: Routine }[] = [];
  const yesterday = addDays(toOsloDate(now), -1);
  for (let date = `${addMonths(toOsloMonth(now), -1)}-01`; date <= yesterday; date = addDays(date, 1)) {
    const routine = date === yesterday ? FIRST_MEETING : findRoutine(date);
    if (routine) days.push({ date, routine });
  }
  return days.flatMap(({ date, routine }, index) =>
    scheduleRoundTrip(date, routine, index >= days.length - DRAFT_DAY_COUNT),
  );
}
