import type { Page } from '@playwright/test';
import path from 'node:path';
import { COLORS } from '../../mobile/src/theme/colors';
import { TEXT_VARIANTS } from '../../mobile/src/theme/metrics';
import type { ScreenshotOptions, Variant } from './options';

/** Longer than the app's JavaScript-driven animations, which Playwright cannot finish early. */
const ANIMATION_MS = 400;
const MAX_EXTRA_HEIGHT = 4000;

/** A browser has no system text size, so each text is scaled by its variant's cap, as a phone set to 200 % does. */
function enlargeText(page: Page): Promise<void> {
  return page.locator('[dir=auto], input, textarea, select').evaluateAll((elements, variants) => {
    for (const element of elements) {
      const variant = variants.find(({ fontSize }) => element.style.fontSize === `${fontSize}px`);
      if (!variant || element.dataset.isEnlarged || element.style.fontFamily === 'ionicons') continue;
      element.dataset.isEnlarged = 'true';
      element.style.fontSize = `${variant.fontSize * variant.maxScale}px`;
      element.style.lineHeight = `${variant.lineHeight * variant.maxScale}px`;
    }
  }, Object.values(TEXT_VARIANTS));
}

/** Returns how far the visible screen's longest list extends below the viewport. */
function measureOverflow(page: Page): Promise<number> {
  return page.locator('div:not([aria-hidden=true] *)').evaluateAll((elements) => {
    const scrollViews = elements.filter((element) => getComputedStyle(element).overflowY === 'auto');
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

export async function captureScreen(
  page: Page,
  screenName: string,
  variant: Variant,
  options: ScreenshotOptions,
): Promise<void> {
  const { width, height } = variant.viewport;
  const suffix = `${variant.language}.${width}x${height}${options.isLargeText ? '.large-text' : ''}.png`;

  await page.mouse.move(0, 0);
  await page.waitForFunction(
    () => window.preview.session.queryClient.isFetching() === 0 && document.fonts.status === 'loaded',
  );
  await page.waitForTimeout(ANIMATION_MS);
  if (options.isLargeText) await enlargeText(page);
  if (options.isFullHeight) {
    await page.setViewportSize({ width, height: height + Math.min(await measureOverflow(page), MAX_EXTRA_HEIGHT) });
  }

  for (const colorScheme of options.colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(
      (color) => window.preview.services.systemUi.state.backgroundColor === color,
      COLORS[colorScheme].background,
    );
    const filePath = path.join(options.outputDirectory, `${screenName}.${colorScheme}.${suffix}`);
    await page.screenshot({ path: filePath, animations: 'disabled' });
  }
  await page.setViewportSize(variant.viewport);
}
