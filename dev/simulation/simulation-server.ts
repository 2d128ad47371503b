import { type ChangeSet, tagRecords } from '@veilogg/domain/records';
import { buildProfile, buildRecipient } from '@veilogg/domain/test/builders';
import type { TestAccount } from '../../server/test/test-account';
import { startTestServer, type TestServer } from '../../server/test/test-server';

/** Starts the real server without Chromium, whose printing would take most of the time. Its "PDF" is the HTML. */
export async function startSimulationServer(): Promise<TestServer> {
  const server = await startTestServer({ LOG_LEVEL: 'error' });
  server.context.pdfPrinter.printPdf = async (html) => Buffer.from(html);
  return server;
}

/** Creates an account with `drives`, whose reports are mailed to its own address. */
export async function createDriverAccount(server: TestServer, drives: ChangeSet[]): Promise<TestAccount> {
  const user = await server.createAccount();
  const profiles = tagRecords('profile', [buildProfile({ id: user.userId })]);
  const recipients = tagRecords('recipient', [buildRecipient({ email: user.email })]);
  for (const changeSet of [{ upserts: [...profiles, ...recipients] }, ...drives]) await user.seedRecords(changeSet);
  return user;
}
