import { randomUUID } from 'node:crypto';
import type { ChangeSet, RecordKind, RecordsByKind } from '@veilogg/domain/records';
import { createMutations, type Mutation, type PullPage, type PushResult, selectRecords } from '@veilogg/domain/sync';
import type { AxiosInstance } from 'axios';
import type { Backend } from './backends';

export const PASSWORD = 'sample password';

export interface Driver {
  userId: string;
  email: string;
  api: AxiosInstance;
  pushMutations(mutations: Mutation[]): Promise<PushResult[]>;
  pushChanges(changeSet: ChangeSet): Promise<PushResult[]>;
  pullChanges(since?: string): Promise<PullPage>;
  /** Reads the first page of a full pull. */
  listRecords<Kind extends RecordKind>(kind: Kind): Promise<RecordsByKind[Kind][]>;
}

export function createEmail(): string {
  return `driver-${randomUUID()}@example.com`;
}

function createDriver(backend: Backend, signIn: { token: string; account: { id: string; email: string } }): Driver {
  const api = backend.createClient(signIn.token);
  const driver: Driver = {
    userId: signIn.account.id,
    email: signIn.account.email,
    api,
    pushMutations: async (mutations) => (await api.post('/sync/push', { mutations })).data.results,
    pushChanges: (changeSet) => driver.pushMutations(createMutations(changeSet, randomUUID)),
    pullChanges: async (since) => (await api.get('/sync/pull', { params: { since } })).data,
    listRecords: async (kind) => selectRecords((await driver.pullChanges()).changes, kind),
  };
  return driver;
}

/** Leaves the e-mail address unverified. */
export async function registerDriver(backend: Backend, email = createEmail(), password = PASSWORD): Promise<Driver> {
  const { data } = await backend.createClient().post('/auth/register', { email, password });
  return createDriver(backend, data);
}

export async function createVerifiedDriver(backend: Backend): Promise<Driver> {
  const { api, email } = await registerDriver(backend);
  const { data } = await api.post('/auth/code/verify', { email, code: backend.getCode(email) });
  return createDriver(backend, data);
}

export async function signInWithPassword(backend: Backend, email: string): Promise<Driver> {
  const { data } = await backend.createClient().post('/auth/login', { email, password: PASSWORD });
  return createDriver(backend, data);
}

export async function signInWithCode(backend: Backend, email: string): Promise<Driver> {
  const api = backend.createClient();
  await api.post('/auth/code/request', { email });
  const { data } = await api.post('/auth/code/verify', { email, code: backend.getCode(email) });
  return createDriver(backend, data);
}

/** For `expect(response).toMatchObject`. */
export function buildProblem(status: number, code: string): object {
  return { status, data: { status, code } };
}
