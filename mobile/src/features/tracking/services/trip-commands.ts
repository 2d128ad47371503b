export const TRIP_COMMANDS = ['start', 'stop'] as const;
export type TripCommand = (typeof TRIP_COMMANDS)[number];

/** Links are typed by hand into automation apps, so case, spaces around them and extra slashes are accepted. */
const LINK_PATTERN = /^veilogg:\/*trip\/+(\w+)\/*(?:%20)*(?:[?#].*)?$/;

export function findTripCommand(name: string | undefined): TripCommand | null {
  return TRIP_COMMANDS.find((command) => command === name) ?? null;
}

/** Parses `veilogg://trip/start` and `veilogg://trip/stop`. Returns null for any other link. */
export function parseTripLink(url: string): TripCommand | null {
  return findTripCommand(LINK_PATTERN.exec(url.trim().toLowerCase())?.[1]);
}
