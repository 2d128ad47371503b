const DEVELOPMENT_PORT = 3000;

interface ApiUrlSources {
  /** The value of `EXPO_PUBLIC_API_URL`. */
  configuredUrl: string | undefined;
  /** Metro's `host:port`. */
  metroHostUri: string | undefined;
  isDevelopment: boolean;
}

/** A development build defaults to the machine that runs Metro. A release build accepts only HTTPS. */
export function resolveApiUrl({ configuredUrl, metroHostUri, isDevelopment }: ApiUrlSources): string {
  const url = configuredUrl?.trim() ?? '';
  if (!isDevelopment && !url.toLowerCase().startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build, but is "${url}".`);
  }
  return url || `http://${metroHostUri?.replace(/:\d+$/, '') ?? 'localhost'}:${DEVELOPMENT_PORT}`;
}
