import type { AllowanceTerm } from '../allowance';
import { formatDayAndMonth, formatKm, formatNok, toOsloDateTime, toOsloTime } from '../format';
import type { Language, SignalWarning, Trip } from '../records';
import { isDistanceOverridden } from '../validation';

interface TripTexts {
  unknownPlace: string;
  termSuffixes: Record<AllowanceTerm['kind'], string>;
  signalWarnings: Record<SignalWarning, string>;
  /** Follows a distance. */
  estimated: string;
}

const TEXTS: Record<Language, TripTexts> = {
  en: {
    unknownPlace: 'Unknown place',
    termSuffixes: {
      distance: '',
      passenger: 'for passengers',
      trailer: 'for the trailer',
      forestRoad: 'for forest roads',
    },
    signalWarnings: {
      weak_signal: 'The GPS signal was weak, so the distance may be too short.',
      missing_start: 'There was no GPS signal at the start, so some distance may be missing.',
      missing_end:
        'The GPS signal was missing at the end, or showed only walking pace, so some distance may be missing.',
    },
    estimated: 'had no GPS signal and is estimated as a straight line.',
  },
  nb: {
    unknownPlace: 'Ukjent sted',
    termSuffixes: { distance: '', passenger: 'for passasjerer', trailer: 'for tilhenger', forestRoad: 'for skogsvei' },
    signalWarnings: {
      weak_signal: 'GPS-signalet var svakt, så avstanden kan være for kort.',
      missing_start: 'GPS-signalet manglet i starten, så avstanden kan være for kort.',
      missing_end: 'GPS-signalet manglet på slutten eller viste bare gangfart, så avstanden kan være for kort.',
    },
    estimated: 'var uten GPS-signal og er anslått i rett linje.',
  },
};

/** Returns `address`, or "Unknown place" while it is empty. */
export function formatAddress(address: string, language: Language): string {
  return address === '' ? TEXTS[language].unknownPlace : address;
}

/** Returns "Storgata 1, Oslo → Maridalsveien 600, Oslo". */
export function formatRoute(trip: Pick<Trip, 'startAddress' | 'endAddress'>, language: Language): string {
  return `${formatAddress(trip.startAddress, language)} → ${formatAddress(trip.endAddress, language)}`;
}

/** Returns "4 May 08:00–08:20". */
export function formatTripTimes(trip: Pick<Trip, 'startedAt' | 'endedAt'>, language: Language): string {
  const start = toOsloDateTime(trip.startedAt);
  return `${formatDayAndMonth(start.date, language)} ${start.time}–${toOsloTime(trip.endedAt)}`;
}

/** Returns a route note that names intermediate stops, or '' for none. "Via" is the word in both languages. */
export function formatViaNote(addresses: string[]): string {
  const knownAddresses = addresses.filter((address) => address !== '');
  return knownAddresses.length === 0 ? '' : `Via ${knownAddresses.join(' – ')}`;
}

/** Returns "10.0 km × NOK 4.48", or for a supplement "+ 20.0 km × NOK 1.00 for passengers". */
export function describeAllowanceTerm({ kind, distanceKm, perKmNok }: AllowanceTerm, language: Language): string {
  const product = `${formatKm(distanceKm, language)} × ${formatNok(perKmNok, language)}`;
  return kind === 'distance' ? product : `+ ${product} ${TEXTS[language].termSuffixes[kind]}`;
}

/** Says why the measured distance may be wrong. Returns '' for a clean recording, and once it is overridden. */
export function describeSignalProblems(trip: Trip, language: Language): string {
  if (isDistanceOverridden(trip)) return '';
  const sentences = trip.signalWarnings.map((warning) => TEXTS[language].signalWarnings[warning]);
  if (trip.estimatedKm > 0) sentences.push(`${formatKm(trip.estimatedKm, language)} ${TEXTS[language].estimated}`);
  return sentences.join(' ');
}
