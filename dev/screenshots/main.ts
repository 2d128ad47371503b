import { chromium } from '@playwright/test';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { findChromiumPath } from '../../server/src/modules/reports/chromium-path';
import { exportPreview, type PreviewServer, servePreview } from '../preview/static-preview';
import { parseScreenshotOptions } from './options';
import { runScene, type SceneEnvironment } from './run-scene';
import type { Scene } from './scene';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist/screenshots');

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function loadScenes(sceneFilters: string[]): Promise<Scene[]> {
  const fileNames = await readdir(path.join(__dirname, 'scenes'));
  const modules: { SCENES: Scene[] }[] = await Promise.all(fileNames.map((fileName) => import(`./scenes/${fileName}`)));
  const scenes = modules.flatMap((module) => module.SCENES);
  if (sceneFilters.length === 0) return scenes;

  const unknownFilter = sceneFilters.find((filter) => !scenes.some(({ name }) => name.startsWith(filter)));
  if (unknownFilter)
    throw new Error(`No scene starts with "${unknownFilter}". Scenes: ${scenes.map(({ name }) => name).join(', ')}.`);
  return scenes.filter(({ name }) => sceneFilters.some((filter) => name.startsWith(filter)));
}

async function startPreviewServer(): Promise<PreviewServer> {
  console.log('Bundling the preview...');
  await exportPreview(EXPORT_DIRECTORY);
  return servePreview(EXPORT_DIRECTORY);
}

async function runScenes(scenes: Scene[], environment: SceneEnvironment): Promise<void> {
  for (const scene of scenes) {
    console.log(scene.name);
    for (const variant of environment.options.variants) {
      await runScene(scene, variant, environment).catch((error: Error) =>
        reportFailure(`Scene "${scene.name}" failed: ${error.message}`),
      );
    }
  }
}

async function captureScreenshots(): Promise<void> {
  const options = parseScreenshotOptions(process.argv.slice(2));
  const scenes = await loadScenes(options.sceneFilters);
  await mkdir(options.outputDirectory, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromiumPath(process.env.CHROMIUM_PATH) });
  try {
    if (options.previewOrigin) {
      await runScenes(scenes, { browser, options, previewOrigin: options.previewOrigin });
    } else {
      const server = await startPreviewServer();
      await runScenes(scenes, { browser, options, previewOrigin: server.origin }).finally(server.close);
    }
  } finally {
    await browser.close();
  }
  console.log(`Saved to ${options.outputDirectory}`);
}

captureScreenshots().catch((error: Error) => reportFailure(error.message));
