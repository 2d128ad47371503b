import { buildSuggestion } from '@veilogg/domain/test/builders';
import { listSuggestionMarkers } from './suggestion-markers';

it.each([
  ['an open toll', buildSuggestion(), 1],
  ['a dismissed toll', buildSuggestion({ status: 'dismissed' }), 0],
  ['a free ferry', buildSuggestion({ kind: 'ferry', status: 'dismissed', ferryKm: 8 }), 1],
  ['passengers', buildSuggestion({ kind: 'passenger', lat: null, lng: null }), 0],
])('counts the markers of %s', (_, suggestion, expectedCount) => {
  expect(listSuggestionMarkers([suggestion])).toHaveLength(expectedCount);
});
