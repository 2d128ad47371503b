import { parseTripLink } from './trip-commands';

test.each([
  ['veilogg://trip/start', 'start'],
  ['veilogg://trip/stop', 'stop'],
  [' Veilogg://Trip/Start/ ', 'start'],
  ['veilogg:///trip/stop?source=car', 'stop'],
  ['veilogg://trip/start%20', 'start'],
  ['veilogg://trip/started', null],
  ['veilogg://trip/start/now', null],
  ['https://example.com/veilogg://trip/start', null],
])('parses %j as %s', (url, expectedCommand) => {
  expect(parseTripLink(url)).toBe(expectedCommand);
});
