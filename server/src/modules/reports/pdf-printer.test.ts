import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { renderReportHtml } from '@veilogg/domain/reports';
import { buildClaim } from '@veilogg/domain/test/report-builders';
import { buildLongFieldCorrection, buildLongFieldSource } from '@veilogg/domain/test/sample-reports';
import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { extractPageTexts } from '../../../test/report-account';
import { createTestEnvironment } from '../../../test/test-server';
import { loadConfig } from '../../config';
import { findChromiumPath } from './chromium-path';
import { createPdfPrinter, launchChromium } from './pdf-printer';

const config = loadConfig(createTestEnvironment('postgres://localhost/unused', 'smtp://localhost'));
let browser: Browser;
const printer = createPdfPrinter(async () => {
  browser = await launchChromium(findChromiumPath(config.CHROMIUM_PATH), config.CHROMIUM_SANDBOX);
  return browser;
});

async function printText(html: string) {
  return (await extractPageTexts(await printer.printPdf(html))).join('');
}

beforeAll(() => printer.printPdf('first'));
afterAll(() => printer.close());

describe('createPdfPrinter', () => {
  it('prints concurrent documents in the same browser', async () => {
    const firstBrowser = browser;

    expect(await Promise.all(['1', '2', '3'].map(printText))).toEqual(['1', '2', '3']);
    expect(browser).toBe(firstBrowser);
  });

  it('repeats a print during which the browser exits', async () => {
    const [text] = await Promise.all([printText('again'), browser.close()]);

    expect(text).toBe('again');
  });

  it('runs no script', async () => {
    expect(await printText('static<script>document.write("dynamic")</script>')).toBe('static');
  });

  it('makes no network request', async () => {
    const handleRequest = vi.fn((_request, response) => response.end());
    const imageServer = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(imageServer, 'listening');

    await printer.printPdf(`<img src="http://127.0.0.1:${(imageServer.address() as AddressInfo).port}/image.jpg">`);

    imageServer.close();
    expect(handleRequest).not.toHaveBeenCalled();
  });
});

describe.each([
  ['claim', buildClaim(buildLongFieldSource(60))],
  ['correction', buildLongFieldCorrection()],
])('the layout of a %s with long fields', (_name, report) => {
  const LIST_OVERFLOWING_LINES = `[...document.querySelectorAll('.cell:not(.numeric) p')]
    .filter((line) => line.scrollWidth > line.clientWidth)
    .map((line) => line.textContent)`;

  it.each(['normal', '0.05em'])('keeps each line inside its column at letter spacing %s', async (letterSpacing) => {
    const page = await browser.newPage();
    await page.setContent(renderReportHtml(report, new Map()));
    await page.addStyleTag({ content: `p { letter-spacing: ${letterSpacing}; }` });

    expect(await page.evaluate(LIST_OVERFLOWING_LINES)).toEqual([]);
  });
});

describe('launchChromium', () => {
  it('names CHROMIUM_SANDBOX when the sandbox cannot start', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'veilogg-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const executablePath = join(directory, 'chromium');
    await writeFile(executablePath, '#!/bin/sh\necho "No usable sandbox!" >&2\nexit 1\n', { mode: 0o755 });

    await expect(launchChromium(executablePath, true)).rejects.toThrow('set CHROMIUM_SANDBOX=false');
  });
});

describe('findChromiumPath', () => {
  it('names CHROMIUM_PATH when it is not an executable', () => {
    expect(() => findChromiumPath('/missing/chromium')).toThrow(
      'CHROMIUM_PATH "/missing/chromium" is not an executable file.',
    );
  });
});
