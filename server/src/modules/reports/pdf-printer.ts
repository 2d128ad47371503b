import pLimit from 'p-limit';
import pRetry from 'p-retry';
import pTimeout, { TimeoutError } from 'p-timeout';
import { type Browser, type BrowserContext, chromium } from 'playwright-core';

export interface PdfPrinter {
  printPdf(html: string): Promise<Buffer>;
  close(): Promise<void>;
}

const MAX_CONCURRENT_PRINT_COUNT = 2;
const PRINT_TIMEOUT_MS = 90_000;

export function launchChromium(executablePath: string): Promise<Browser> {
  const env = { PATH: process.env.PATH, HOME: process.env.HOME };
  // The server handles the signals, so that a print in progress can finish. Chromium inherits none of its secrets.
  return chromium.launch({
    executablePath,
    env,
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

async function printInContext(browserContext: BrowserContext, html: string): Promise<Buffer> {
  const page = await browserContext.newPage();
  await page.setContent(html, { timeout: 0 });
  return page.pdf({ preferCSSPageSize: true, printBackground: true });
}

/** Prints with one browser, which starts at the first print and again after a crash. */
export function createPdfPrinter(launchBrowser: () => Promise<Browser>): PdfPrinter {
  const limitPrints = pLimit(MAX_CONCURRENT_PRINT_COUNT);
  const runExclusively = pLimit(1);
  let browser: Browser | undefined;

  function getBrowser(): Promise<Browser> {
    return runExclusively(async () => {
      if (!browser?.isConnected()) browser = await launchBrowser();
      return browser;
    });
  }

  async function printOnce(html: string): Promise<Buffer> {
    const browserContext = await (await getBrowser()).newContext({ javaScriptEnabled: false, offline: true });
    try {
      return await pTimeout(printInContext(browserContext, html), { milliseconds: PRINT_TIMEOUT_MS });
    } finally {
      await browserContext.close();
    }
  }

  function printWithRetry(html: string): Promise<Buffer> {
    return pRetry(() => printOnce(html), {
      retries: 1,
      minTimeout: 100,
      shouldRetry: ({ error }) => !(error instanceof TimeoutError),
    });
  }

  return {
    printPdf: (html) => limitPrints(printWithRetry, html),
    close: () => runExclusively(async () => browser?.close()),
  };
}
