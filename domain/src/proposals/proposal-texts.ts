import { findNearestFavourite } from '../favourites';
import { formatDayAndMonth, toOsloDate } from '../format';
import type { Favourite, Language } from '../records';
import { formatAddress, getStartPlace, isSamePlace } from '../trips';
import type { Proposal } from './propose-details';
import type { ReviewGroup } from './review-groups';
import { listStops } from './route-history';

const REASONS: Record<Language, Record<Proposal['reason']['code'], string>> = {
  en: {
    same_route: 'As on {value}',
    return_leg: 'As on the way there on {value}',
    favourite_default: 'The default purpose for {value}',
    signal_warning: 'Distance may be missing. Check it first.',
    unknown_visit: 'The trip has a stop at a new place.',
    unusual_length: 'The length is unusual for this route.',
    history_disagrees: 'Your latest trips on this route had different purposes.',
    new_route: 'This route is new.',
  },
  nb: {
    same_route: 'Som {value}',
    return_leg: 'Som på turen dit {value}',
    favourite_default: 'Standardformålet for {value}',
    signal_warning: 'Det kan mangle kilometer. Sjekk avstanden først.',
    unknown_visit: 'Turen har et stopp på et nytt sted.',
    unusual_length: 'Lengden er uvanlig for denne ruten.',
    history_disagrees: 'De siste turene på denne ruten hadde ulike formål.',
    new_route: 'Denne ruten er ny.',
  },
};

/** Says why something is proposed, or why nothing is. */
export function describeProposal({ reason }: Proposal, language: Language): string {
  const text = REASONS[language][reason.code];
  if ('date' in reason) return text.replace('{value}', formatDayAndMonth(reason.date, language));
  // With a replacer function, `$` in the name is not a replacement pattern.
  return 'favouriteName' in reason ? text.replace('{value}', () => reason.favouriteName) : text;
}

/** Returns "Kontoret → Lageret", or "Kontoret ⇄ Lageret" for a group with both directions. */
export function formatGroupRoute({ items }: ReviewGroup, favourites: Favourite[], language: Language): string {
  const { trip } = items[0];
  const isOneWay = items.every(
    (item) => item.trip === trip || isSamePlace(getStartPlace(item.trip), getStartPlace(trip)),
  );
  const names = listStops(trip).map(
    (stop) => findNearestFavourite(stop, favourites)?.name ?? formatAddress(stop.address, language),
  );
  return names.join(isOneWay ? ' → ' : ' ⇄ ');
}

/** Returns "9 June", or "2 June – 9 June" for a group with several dates. */
export function formatGroupDates({ items }: ReviewGroup, language: Language): string {
  const dates = items.map(({ trip }) => formatDayAndMonth(toOsloDate(trip.startedAt), language));
  return [...new Set([dates[0], dates.at(-1)])].join(' – ');
}
