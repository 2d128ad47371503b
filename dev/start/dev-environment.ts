import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import concurrently from 'concurrently';
import { loadConfig } from '../../server/src/config';
import { findChromiumPath } from '../../server/src/modules/reports/chromium-path';
import { DEMO_LOGIN } from '../demo/login';
import { startMailCatcher } from './mail-catcher';
import { prepareDatabase } from './prepare-database';

const OUTPUT_DIRECTORY = 'dev/output';
const MAIL_DIRECTORY = `${OUTPUT_DIRECTORY}/mail`;
const SECRET_PATH = `${OUTPUT_DIRECTORY}/jwt-secret`;
const PORTS = { server: 3000, portal: 5173, metro: 8081, preview: 8082 };

const SUMMARY = `
Veilogg is starting. Ctrl+C stops everything.

  App preview   http://localhost:${PORTS.preview}
  Portal        http://localhost:${PORTS.portal}/portal/
  API           http://localhost:${PORTS.server}
  Metro         port ${PORTS.metro}, for a development build on a phone
  Mail          printed here, with attachments in ${MAIL_DIRECTORY}/
  Test login    ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}
`;

/** The secret is random because the server listens on the local network, and stored so that sign-ins survive a restart. */
function loadJwtSecret(): string {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  if (!existsSync(SECRET_PATH)) writeFileSync(SECRET_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(SECRET_PATH, 'utf8');
}

export async function startDevEnvironment(): Promise<void> {
  const mailCatcher = await startMailCatcher(MAIL_DIRECTORY);
  const serverEnvironment = {
    HOST: '0.0.0.0',
    PORT: String(PORTS.server),
    JWT_SECRET: loadJwtSecret(),
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'Veilogg <veilogg@example.com>',
    CORS_ORIGINS: `http://localhost:${PORTS.preview},http://127.0.0.1:${PORTS.preview}`,
    CHROMIUM_PATH: findChromiumPath(process.env.CHROMIUM_PATH),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  };
  await prepareDatabase(loadConfig({ ...process.env, ...serverEnvironment }));

  console.log(SUMMARY);
  const { result } = concurrently(
    [
      { name: 'server', command: 'npm run --silent dev --prefix server', env: serverEnvironment },
      // The build is for the server's own /portal/; Vite's port has hot reloading.
      {
        name: 'portal',
        command: `vite build --logLevel error && vite --port ${PORTS.portal} --strictPort --logLevel warn`,
        cwd: 'portal',
      },
      {
        name: 'metro',
        command: `expo start --dev-client --port ${PORTS.metro}`,
        cwd: 'mobile',
        env: { EXPO_OFFLINE: '1' },
      },
      {
        name: 'preview',
        command: `expo start --localhost --port ${PORTS.preview}`,
        cwd: 'dev',
        env: { EXPO_OFFLINE: '1' },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result
    .catch(() => {
      throw new Error('A process exited, so the others were stopped. Its output is above.');
    })
    .finally(mailCatcher.close);
}
