import { randomBytes } from 'node:crypto';
import supertest from 'supertest';
import { type Environment, loadConfig } from '../src/config';
import type { AppContext } from '../src/context';
import { createLogger } from '../src/logger';
import { startServer } from '../src/server';
import { createTestAccount, type TestAccount, type TestAccountOptions } from './test-account';
import { createTestDatabase } from './test-database';
import { startTestMailbox, type TestMailbox } from './test-mailbox';

export interface TestServer {
  url: string;
  context: AppContext;
  /** Starts another instance on the same database when passed to `spawnServer`. */
  environment: Environment;
  mailbox: TestMailbox;
  logLines: string[];
  /** Sends requests without a token. */
  api: supertest.Agent;
  createAccount(options?: TestAccountOptions): Promise<TestAccount>;
  close(): Promise<void>;
}

export function createTestEnvironment(databaseUrl: string, smtpUrl: string): Environment {
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    PORT: '0',
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Veilogg <veilogg@example.com>',
    // Every test client has the same address.
    AUTH_REQUESTS_PER_ADDRESS: '100000',
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
    CHROMIUM_SANDBOX: process.env.CHROMIUM_SANDBOX,
  };
}

/** Starts the real server on loopback, with a database and an SMTP server of its own. */
export async function startTestServer(overrides: Record<string, string> = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const mailbox = await startTestMailbox();
  const environment = { ...createTestEnvironment(testDatabase.url, mailbox.url), ...overrides };
  const config = loadConfig(environment);

  const logLines: string[] = [];
  const logger = createLogger(config.LOG_LEVEL, {
    write(line) {
      logLines.push(line);
      if (line.includes('"internal_error"')) console.error(line);
    },
  });
  const server = await startServer(config, logger);
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    context: server.context,
    environment,
    mailbox,
    logLines,
    api: supertest.agent(url),
    createAccount: (options) => createTestAccount(server.context, url, options),
    async close() {
      await server.close();
      await mailbox.close();
      await testDatabase.drop();
    },
  };
}
