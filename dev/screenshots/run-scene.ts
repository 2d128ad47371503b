import type { Browser } from '@playwright/test';
import path from 'node:path';
import { buildPreviewUrl } from '../preview/preview-options';
import { createPhone } from './create-phone';
import type { ScreenshotOptions, Variant } from './options';
import type { Scene } from './scene';

const NOW = '2026-06-10T10:00:00.000Z';
const ACTION_TIMEOUT_MS = 20_000;
/** A development server bundles the app on the first request. */
const LOAD_TIMEOUT_MS = 180_000;

export interface SceneEnvironment {
  browser: Browser;
  previewOrigin: string;
  options: ScreenshotOptions;
}

/** Rejects if a step fails or the app throws, and then saves a picture of where the scene stopped. */
export async function runScene(scene: Scene, variant: Variant, environment: SceneEnvironment): Promise<void> {
  const { browser, previewOrigin, options } = environment;
  const { language, viewport } = variant;
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(`${scene.name}: ${message.text().slice(0, 400)}`);
  });
  // Keeps a development server from reloading the app when a file changes during the scene.
  await page.routeWebSocket('**', () => undefined);

  try {
    const url = buildPreviewUrl(previewOrigin, {
      api: 'fake',
      account: scene.account ?? 'demo',
      now: NOW,
      language,
      frame: 'none',
    });
    await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
    await page.waitForFunction(() => window.preview?.services.systemUi.state.isSplashScreenVisible === false);
    await scene.run(createPhone(page, variant, options));
    const [pageError] = await page.pageErrors();
    if (pageError) throw pageError;
  } catch (error) {
    await page.screenshot({ path: path.join(options.outputDirectory, `failed.${scene.name}.png`) });
    throw error;
  } finally {
    await page.close();
  }
}
