import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { COLORS } from '../../mobile/src/theme/colors';
import { findChromiumPath } from '../../server/src/modules/reports/chromium-path';

const ASSETS_DIRECTORY = path.join(__dirname, '../../mobile/assets');
const BRAND_GRADIENT = `linear-gradient(150deg, #3F86FF, ${COLORS.light.primary} 45%, #1A46C2)`;

interface IconSpecification {
  fileName: string;
  sizePx: number;
  markPercent: number;
  background?: string;
  cornerRadiusPercent?: number;
}

const ICONS: IconSpecification[] = [
  // iOS rounds the corners, and rejects transparency.
  { fileName: 'icon.png', sizePx: 1024, markPercent: 64, background: BRAND_GRADIENT },
  // Android's launchers may crop everything outside a centred circle of 61 %.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markPercent: 43 },
  { fileName: 'notification-icon.png', sizePx: 96, markPercent: 88 },
  // Android crops the splash icon to a circle.
  { fileName: 'splash-icon.png', sizePx: 512, markPercent: 56, background: BRAND_GRADIENT, cornerRadiusPercent: 50 },
  { fileName: 'logo.png', sizePx: 288, markPercent: 64, background: BRAND_GRADIENT, cornerRadiusPercent: 26 },
];

function renderIconHtml(icon: IconSpecification, markSvg: string): string {
  const { markPercent, background = 'none', cornerRadiusPercent = 0 } = icon;
  return `<style>
    body { margin: 0 }
    div { display: grid; place-items: center; height: 100vh; background: ${background}; border-radius: ${cornerRadiusPercent}% }
    svg { width: ${markPercent}% }
  </style><div>${markSvg}</div>`;
}

/** Renders mobile/assets/mark.svg to the PNG files beside it. */
async function exportIcons(): Promise<void> {
  const markSvg = await readFile(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath(process.env.CHROMIUM_PATH) });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(renderIconHtml(icon, markSvg));
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, icon.fileName), omitBackground: true });
  }
  await browser.close();
}

void exportIcons();
