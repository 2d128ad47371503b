import { resolveApiUrl } from './api-url';

const metroHostUri = '192.168.1.20:8081';

describe('resolveApiUrl', () => {
  it("follows Metro's host in a development build", () => {
    expect(resolveApiUrl({ configuredUrl: undefined, metroHostUri, isDevelopment: true })).toBe(
      'http://192.168.1.20:3000',
    );
  });

  it('prefers the configured URL in a development build', () => {
    expect(resolveApiUrl({ configuredUrl: 'http://example.com', metroHostUri, isDevelopment: true })).toBe(
      'http://example.com',
    );
  });

  it('accepts HTTPS in a release build', () => {
    expect(resolveApiUrl({ configuredUrl: 'https://example.com ', metroHostUri, isDevelopment: false })).toBe(
      'https://example.com',
    );
  });

  it.each(['http://example.com', '', undefined])('refuses %p in a release build', (configuredUrl) => {
    expect(() => resolveApiUrl({ configuredUrl, metroHostUri, isDevelopment: false })).toThrow(
      'must start with https://',
    );
  });
});
