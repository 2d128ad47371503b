import { once } from 'node:events';
import { runCommand } from './commands/run-command';
import { loadConfig } from './config';
import { findChromiumPath } from './modules/reports/chromium-path';
import { launchChromium } from './modules/reports/pdf-printer';
import { startServer } from './server';

await runCommand(async () => {
  const config = loadConfig();
  // A Chromium that cannot start must fail the deployment, not a driver's first report.
  const browser = await launchChromium(findChromiumPath(config.CHROMIUM_PATH), config.CHROMIUM_SANDBOX);
  await browser.close();

  const server = await startServer(config);
  const { logger } = server.context;
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ host: config.HOST, port: server.port }, 'Server started');

  await stopSignal;
  logger.info('Server stopping');
  await server.close();
});
