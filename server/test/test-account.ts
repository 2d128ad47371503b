import { randomUUID } from 'node:crypto';
import { toInstant } from '@veilogg/domain/format';
import type { ChangeSet, RecordKind, RecordsByKind } from '@veilogg/domain/records';
import {
  createMutations,
  encodeTrackPoints,
  type PullPage,
  type PushResult,
  sortMutations,
  SYNC_LIMITS,
} from '@veilogg/domain/sync';
import supertest from 'supertest';
import type { AppContext } from '../src/context';
import { type User, users } from '../src/modules/auth/auth.tables';
import { hashPassword } from '../src/modules/auth/passwords';
import { createSession } from '../src/modules/auth/session.service';
import { listRecords } from '../src/modules/records/record.queries';

export interface TestAccountOptions {
  email?: string;
  password?: string;
}

export interface TestAccount {
  userId: string;
  email: string;
  token: string;
  /** Sends requests with the account's token. */
  api: supertest.Agent;
  /** Pushes the upserts and deletions, in as many requests as the batch limit requires. */
  pushChanges(changeSet: ChangeSet): Promise<PushResult[]>;
  /** As `pushChanges`, but also uploads the tracks, and throws unless everything is stored. */
  seedRecords(changeSet: ChangeSet): Promise<void>;
  pullChanges(since?: string): Promise<PullPage>;
  /** Reads live records from the database. */
  listRecords<Kind extends RecordKind>(kind: Kind): Promise<RecordsByKind[Kind][]>;
}

/** Inserts a verified account and signs it in, without mail or rate limits. */
export async function createTestAccount(
  { config, database }: Pick<AppContext, 'config' | 'database'>,
  serverUrl: string,
  { email = `driver-${randomUUID()}@example.com`, password }: TestAccountOptions = {},
): Promise<TestAccount> {
  const now = toInstant(Date.now());
  const passwordHash = password === undefined ? null : await hashPassword(password);
  const user: User = {
    id: randomUUID(),
    email,
    passwordHash,
    emailVerifiedAt: now,
    createdAt: now,
    changeCounter: 0,
    syncEpoch: randomUUID(),
  };
  await database.insert(users).values(user);
  const { token } = await createSession(database, config, user);
  const api = supertest.agent(serverUrl).auth(token, { type: 'bearer' });

  async function pushChanges(changeSet: ChangeSet): Promise<PushResult[]> {
    const queue = sortMutations(createMutations(changeSet, randomUUID));
    const results: PushResult[] = [];
    while (queue.length > 0) {
      const response = await api
        .post('/sync/push')
        .send({ mutations: queue.splice(0, SYNC_LIMITS.maxMutationCount) })
        .expect(200);
      results.push(...response.body.results);
    }
    return results;
  }

  async function seedRecords(changeSet: ChangeSet): Promise<void> {
    const failure = (await pushChanges(changeSet)).find((result) => result.status !== 'stored');
    if (failure) throw new Error(`A seeded record was not stored: ${JSON.stringify(failure)}`);
    for (const { tripId, trackVersion, points } of changeSet.tracks ?? []) {
      await api
        .put(`/trips/${tripId}/track`)
        .send({ trackVersion, points: encodeTrackPoints(points) })
        .expect(204);
    }
  }

  return {
    userId: user.id,
    email,
    token,
    api,
    pushChanges,
    seedRecords,
    pullChanges: async (since) => (await api.get('/sync/pull').query({ since }).expect(200)).body,
    listRecords: (kind) => listRecords(database, user.id, kind),
  };
}
