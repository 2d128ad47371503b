import { once } from 'node:events';
import { runCommand } from './commands/run-command';
import { loadConfig } from './config';
import { startServer } from './server';

await runCommand(async () => {
  const server = await startServer(loadConfig());
  const { logger, config } = server.context;
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ host: config.HOST, port: server.port }, 'Server started');

  await stopSignal;
  logger.info('Server stopping');
  await server.close();
});
