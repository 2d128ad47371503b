import regularUrl from '@fontsource/roboto/files/roboto-latin-400-normal.woff2';
import semiboldUrl from '@fontsource/roboto/files/roboto-latin-600-normal.woff2';
import boldUrl from '@fontsource/roboto/files/roboto-latin-700-normal.woff2';

const URLS_BY_WEIGHT = { 400: regularUrl, 600: semiboldUrl, 700: boldUrl };

/** Loads Android's system font, so that text wraps as on a phone where the computer has no similar font. */
export async function loadSystemFont(): Promise<void> {
  for (const [weight, url] of Object.entries(URLS_BY_WEIGHT)) {
    document.fonts.add(await new FontFace('Roboto', `url("${url}")`, { weight }).load());
  }
}
