import { getDevelopmentApiUrl } from './development-api-url';

test.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:3000'],
  [undefined, 'http://localhost:3000'],
])('getDevelopmentApiUrl maps the Metro host %s to %s', (metroHostUri, expectedUrl) => {
  expect(getDevelopmentApiUrl(metroHostUri)).toBe(expectedUrl);
});
