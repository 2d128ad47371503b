import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR_MS } from '@veilogg/domain/format';
import type { Logger } from 'pino';
import { createApp } from './app';
import type { Config } from './config';
import type { AppContext } from './context';
import { openDatabase } from './database/connection';
import { getErrorCode } from './database/database-errors';
import { migrateDatabase } from './database/setup';
import { deleteExpiredRows } from './expired-rows';
import { logMissingImports } from './imports/missing-imports';
import { createLogger } from './logger';
import { createMailer } from './mail/mailer';
import { findChromiumPath } from './modules/reports/chromium-path';
import { createPdfPrinter, launchChromium } from './modules/reports/pdf-printer';
import { SetupError } from './setup-error';

export interface RunningServer {
  context: AppContext;
  port: number;
  /** Refuses new connections, lets the requests in progress finish, and releases every resource. */
  close(): Promise<void>;
}

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_POLL_MS = 50;

/** Above the 60 s for which load balancers commonly keep a connection, so that they close it first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

function createContext(config: Config, logger: Logger): AppContext {
  const chromiumPath = findChromiumPath(config.CHROMIUM_PATH);
  return {
    config,
    logger,
    database: openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE),
    mailer: createMailer(config),
    pdfPrinter: createPdfPrinter(() => launchChromium(chromiumPath, config.CHROMIUM_SANDBOX)),
  };
}

async function startListening(httpServer: Server, { HOST, PORT }: Config): Promise<number> {
  try {
    await once(httpServer.listen(PORT, HOST), 'listening');
  } catch (error) {
    throw new SetupError(
      `Cannot listen on ${HOST}:${PORT} (${getErrorCode(error)}): free the port, or set HOST and PORT.`,
    );
  }
  return (httpServer.address() as AddressInfo).port;
}

async function drainConnections(httpServer: Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

/** Migrates the database and starts one instance. */
export async function startServer(
  config: Config,
  logger: Logger = createLogger(config.LOG_LEVEL),
): Promise<RunningServer> {
  await migrateDatabase(config.DATABASE_URL);
  const context = createContext(config, logger);
  const { database, pdfPrinter } = context;
  await logMissingImports(context);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context));
  const port = await startListening(httpServer, config);

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => logger.error({ err: error }, 'Deleting expired rows failed'));
  }, HOUR_MS);

  return {
    context,
    port,
    async close() {
      clearInterval(cleanupTimer);
      await drainConnections(httpServer);
      await pdfPrinter.close();
      await database.$client.end();
    },
  };
}
