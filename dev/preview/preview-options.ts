import type { Instant } from '@veilogg/domain/records';

/** The query parameters of the preview's URL. */
export interface PreviewOptions {
  /** A server's address, or `fake` for the in-memory server. Defaults to EXPO_PUBLIC_API_URL. */
  api?: string;
  /** With the fake server, signs in to the demo account or to one that has not been through Onboarding. */
  account?: 'demo' | 'new' | 'none';
  /** Stops the phone's clock at this time. Only driving advances it. */
  now?: Instant;
  /** The phone's language. Defaults to the browser's. */
  language?: string;
  /** `none` fills the window with the app, without frame and controls. */
  frame?: 'none';
}

export function buildPreviewUrl(origin: string, options: PreviewOptions): string {
  return `${origin}/?${new URLSearchParams({ ...options })}`;
}

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return Object.fromEntries(new URLSearchParams(queryString));
}
