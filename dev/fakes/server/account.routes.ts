import { MINUTE_MS } from '@veilogg/domain/format';
import { RECORD_KINDS } from '@veilogg/domain/records';
import { checkPassword } from '@veilogg/domain/validation';
import { strToU8, zipSync } from 'fflate';
import { FakeProblem } from './fake-problem';
import { createFileResponse, createJsonResponse, type FakeRoutes, NO_CONTENT } from './fake-route';
import { describeAccount, revokeSessions } from './sessions';

const RESET_WINDOW_MS = 15 * MINUTE_MS;

export const accountRoutes: FakeRoutes = {
  'GET /account': ({ requireSession }) => createJsonResponse(describeAccount(requireSession().account)),

  'DELETE /account'({ state, requireSession }) {
    const { email } = requireSession().account;
    state.accounts.delete(email);
    state.codes.delete(email);
    return NO_CONTENT;
  },

  'PUT /account/password'({ state, body, requireAccount, requireSession }) {
    const account = requireAccount();
    const session = requireSession();
    const { password, currentPassword } = body as { password: string; currentPassword?: string };
    if (checkPassword(password)) throw new FakeProblem(400, 'invalid_request');

    const { codeVerifiedAt } = session;
    const isReset =
      codeVerifiedAt !== null && Date.parse(state.getNow()) - Date.parse(codeVerifiedAt) < RESET_WINDOW_MS;
    if (account.password !== null && !isReset && currentPassword !== account.password) {
      throw new FakeProblem(403, 'wrong_password');
    }
    account.password = password;
    session.codeVerifiedAt = null;
    revokeSessions(state, account, session);
    return NO_CONTENT;
  },

  /** Holds the records only. */
  'GET /export'({ requireAccount }) {
    const account = requireAccount();
    const files = RECORD_KINDS.map((kind) => [
      `records/${kind}s.json`,
      strToU8(JSON.stringify(account.listRecords(kind))),
    ]);
    return createFileResponse(zipSync(Object.fromEntries(files)), 'application/zip');
  },
};
