import { toOsloDate } from '../format';
import type { CalendarDate, Trip } from '../records';

export const LOGBOOK_FILTERS = ['all', 'work', 'private', 'incomplete'] as const;
export type LogbookFilter = (typeof LOGBOOK_FILTERS)[number];

const RECENT_PURPOSE_COUNT = 5;

export function filterTrips(trips: Trip[], filter: LogbookFilter): Trip[] {
  if (filter === 'all') return trips;
  return trips.filter((trip) => (filter === 'incomplete' ? trip.state === 'draft' : trip.type === filter));
}

export function sortNewestFirst(trips: Trip[]): Trip[] {
  return [...trips].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}

/** Groups by the Oslo date of the start, newest first. */
export function groupTripsByDay(trips: Trip[]): { date: CalendarDate; trips: Trip[] }[] {
  const tripsByDate = new Map<CalendarDate, Trip[]>();
  for (const trip of sortNewestFirst(trips)) {
    const date = toOsloDate(trip.startedAt);
    tripsByDate.set(date, [...(tripsByDate.get(date) ?? []), trip]);
  }
  return [...tripsByDate].map(([date, tripsOfDay]) => ({ date, trips: tripsOfDay }));
}

/** Returns the latest distinct purposes of the work trips in `trips`. */
export function listRecentPurposes(trips: Trip[]): string[] {
  const purposes = sortNewestFirst(filterTrips(trips, 'work')).map((trip) => trip.purpose);
  return [...new Set(purposes)].filter((purpose) => purpose !== '').slice(0, RECENT_PURPOSE_COUNT);
}
