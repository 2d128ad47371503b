import pLimit from 'p-limit';
import pRetry from 'p-retry';
import pTimeout, { TimeoutError } from 'p-timeout';
import { type Browser, type BrowserContext, chromium } from 'playwright-core';
import { SetupError } from '../../setup-error';

export interface PdfPrinter {
  printPdf(html: string): Promise<Buffer>;
  close(): Promise<void>;
}

const MAX_CONCURRENT_PRINT_COUNT = 2;
const PRINT_TIMEOUT_MS = 90_000;

/** Playwright quotes each line of Chromium's stderr after `[err]`. */
const SANDBOX_FAILURE_PATTERN = /\[err\].*sandbox|sandboxing failed/i;

/** The sandbox confines the decoding of uploaded images. Chromium refuses to start it as root. */
export async function launchChromium(executablePath: string, isSandboxed = process.getuid?.() !== 0): Promise<Browser> {
  try {
    // The server handles the signals, so that a print in progress can finish. Chromium inherits none of its secrets.
    return await chromium.launch({
      executablePath,
      chromiumSandbox: isSandboxed,
      env: { PATH: process.env.PATH, HOME: process.env.HOME },
      handleSIGINT: false,
      handleSIGTERM: false,
      handleSIGHUP: false,
    });
  } catch (cause) {
    if (!SANDBOX_FAILURE_PATTERN.test(String(cause))) throw cause;
    throw new SetupError(
      "Chromium's sandbox cannot start: run as a non-root user with unprivileged user namespaces, or set CHROMIUM_SANDBOX=false.",
      { cause },
    );
  }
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
