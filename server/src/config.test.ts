import { expect, it } from 'vitest';
import { loadConfig } from './config';

const ENVIRONMENT = {
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'veilogg@example.com',
};

it('listens on loopback and trusts no proxy or foreign origin by default', () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({ HOST: '127.0.0.1', TRUSTED_PROXY_COUNT: 0, CORS_ORIGINS: [] });
});

it('treats an empty variable as unset', () => {
  expect(loadConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it('accepts the URL of a Unix socket', () => {
  const DATABASE_URL = 'postgres:///veilogg?host=/run/postgresql';
  expect(loadConfig({ ...ENVIRONMENT, DATABASE_URL }).DATABASE_URL).toBe(DATABASE_URL);
});

it.each([undefined, 'short'])('refuses JWT_SECRET %s', (JWT_SECRET) => {
  expect(() => loadConfig({ ...ENVIRONMENT, JWT_SECRET })).toThrow(/^Set JWT_SECRET to at least 32 random characters/);
});

it('names every invalid variable in one line', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, PORT: '99999', LOG_LEVEL: 'all' })).toThrow(
    'Set PORT to a port number. Set LOG_LEVEL to info, warn, error or silent.',
  );
});
