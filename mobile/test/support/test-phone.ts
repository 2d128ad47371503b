import {
  type Instant,
  RECORD_KINDS,
  type RecordKind,
  type RecordsByKind,
  tagRecords,
  type TollPoint,
  type TripTrack,
} from '@veilogg/domain/records';
import { buildProfile, buildRecipient, buildVehicle } from '@veilogg/domain/test/builders';
import {
  createFakeHeadlessServices,
  type FakeHeadlessServices,
} from '../../../dev/fakes/create-fake-headless-services';
import { createFakeClock } from '../../../dev/fakes/fake-clock';
import { createFaultyBackend, type FaultyBackend } from '../../../dev/fakes/faulty-backend';
import type { FakeAccount } from '../../../dev/fakes/server/fake-account';
import { createFakeServer, type FakeServer } from '../../../dev/fakes/server/fake-server';
import { listRecords } from '../../src/database/record.queries';
import { registerRecordingTask } from '../../src/features/tracking/services/recording-task';
import type { Preferences } from '../../src/preferences/preferences';
import type { Account } from '../../src/session/account.types';
import { beginSession, restoreSession } from '../../src/session/begin-session';
import { createSession } from '../../src/session/create-session';
import { findCurrentAccount } from '../../src/session/end-session';
import type { Session } from '../../src/session/session.types';
import { killSession } from './kill-session';

export const TEST_LOGIN = { email: 'driver@example.com', password: 'correct horse' };

export interface TestPhoneOptions {
  /** The clock stands still at this time. The default is in the month of `buildTrip`. */
  now?: Instant;
  /** Stored on the server as they are. The default is one profile, one vehicle and one recipient. */
  records?: { [Kind in RecordKind]?: RecordsByKind[Kind][] };
  tracks?: TripTrack[];
  tollPoints?: TollPoint[];
  preferences?: Partial<Preferences>;
  isSignedIn?: boolean;
}

const runningPhones: TestPhone[] = [];

afterEach(() => Promise.all(runningPhones.splice(0).map((phone) => killSession(phone.session))));

/** The app without its screens, on fakes. */
export class TestPhone {
  readonly backend: FaultyBackend;
  readonly services: FakeHeadlessServices;
  session: Session;

  constructor(
    readonly server: FakeServer,
    readonly serverAccount: FakeAccount,
    clock = createFakeClock(server.state.getNow()),
  ) {
    this.backend = createFaultyBackend(server.adapter);
    this.services = createFakeHeadlessServices({ backend: this.backend.adapter, clock });
    this.session = this.launchProcess();
    runningPhones.push(this);
  }

  get account(): Account {
    const account = findCurrentAccount(this.session);
    if (!account) throw new Error(`The session has no account in status "${this.session.state.getState().status}".`);
    return account;
  }

  /** Resolves after the first sync. */
  async signIn(serverAccount = this.serverAccount): Promise<void> {
    await beginSession(this.session, this.server.signIn(serverAccount));
    await this.account.sync.run();
  }

  listRecords<Kind extends RecordKind>(kind: Kind): Promise<RecordsByKind[Kind][]> {
    return this.account.database.read((database) => listRecords(database, kind));
  }

  /** Kills the app and launches it again. Only what the fakes store is kept. */
  async restartProcess(): Promise<void> {
    await killSession(this.session);
    this.session = this.launchProcess();
    await restoreSession(this.session);
  }

  /** Signs a second phone, with a clock of its own, in to the same account. */
  async addSecondPhone(): Promise<TestPhone> {
    const phone = new TestPhone(this.server, this.serverAccount);
    await phone.signIn();
    return phone;
  }

  private launchProcess(): Session {
    const session = createSession(this.services);
    registerRecordingTask(session);
    return session;
  }
}

function seedAccount(account: FakeAccount, { records, tracks }: TestPhoneOptions): void {
  const seeds = { profile: [buildProfile()], vehicle: [buildVehicle()], recipient: [buildRecipient()], ...records };
  seeds.profile = seeds.profile.map((profile) => ({ ...profile, id: account.id }));
  account.writeVersions(RECORD_KINDS.flatMap((kind) => tagRecords(kind, seeds[kind] ?? [])));
  account.pushChanges({ tracks });
}

/** The server shares the phone's clock. */
export async function createTestPhone(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const { now = '2026-05-20T10:00:00.000Z', tollPoints = [], preferences = {}, isSignedIn = true } = options;
  const clock = createFakeClock(now);
  const server = createFakeServer(clock.getNowMs);
  server.state.tollPoints = tollPoints;
  const phone = new TestPhone(server, server.createAccount(TEST_LOGIN), clock);
  seedAccount(phone.serverAccount, options);

  await phone.session.preferences.update(preferences);
  if (isSignedIn) await phone.signIn();
  return phone;
}
