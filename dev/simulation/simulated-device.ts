import { toInstant } from '@veilogg/domain/format';
import { type RecordKind, type TaggedRecord, tagRecords } from '@veilogg/domain/records';
import { getAdapter } from 'axios';
import { listRecords } from '../../mobile/src/database/record.queries';
import type { Account } from '../../mobile/src/session/account.types';
import { createSession } from '../../mobile/src/session/create-session';
import { openAccount } from '../../mobile/src/session/open-account';
import type { TestAccount } from '../../server/test/test-account';
import { createFakeHeadlessServices, type FakeHeadlessServices } from '../fakes/create-fake-headless-services';
import { createFaultyBackend, type Fault, type FaultyBackend } from '../fakes/faulty-backend';

export function sortById(versions: TaggedRecord[]): TaggedRecord[] {
  return versions.toSorted((a, b) => a.record.id.localeCompare(b.record.id));
}

/** The app's store and sync code on fakes. Its sync engine is not started, so it syncs only when a step says so. */
export class SimulatedDevice {
  /** False from a change of the clock until the next complete sync. */
  isClockOffsetKnown = false;

  private constructor(
    private readonly services: FakeHeadlessServices,
    readonly backend: FaultyBackend,
    public account: Account,
  ) {}

  static async create(serverUrl: string, user: TestAccount): Promise<SimulatedDevice> {
    const sendRequest = getAdapter('http');
    const backend = createFaultyBackend((config) => sendRequest({ ...config, baseURL: serverUrl, proxy: false }));
    const services = createFakeHeadlessServices({ backend: backend.adapter });
    await services.tokenStore.writeToken(user);
    return new SimulatedDevice(services, backend, await openAccount(createSession(services), user));
  }

  setClockSkew(skewMs: number): void {
    this.services.clock.setNow(toInstant(Date.now() + skewMs));
    this.isClockOffsetKnown = false;
  }

  /** Passes the first requests through `faults`, one each. */
  async runSync(faults: Fault[] = []): Promise<void> {
    const remainingFaults = [...faults];
    // A track is downloaded by an edit, not by the pass.
    this.backend.setFault('GET /trips/', (config, forward) => forward(config));
    this.backend.setFault('/', (config, forward) => remainingFaults.shift()?.(config, forward) ?? forward(config));
    await this.account.sync.run().finally(this.backend.clearFaults);
    this.isClockOffsetKnown = true;
  }

  async restartApp(): Promise<void> {
    await this.account.database.close();
    this.account = await openAccount(createSession(this.services), this.account);
  }

  async listVersions(kind: RecordKind): Promise<TaggedRecord[]> {
    return sortById(tagRecords(kind, await this.account.database.read((database) => listRecords(database, kind))));
  }

  async releaseMemory(): Promise<void> {
    await Promise.all(this.services.sqlite.listFileNames().map(this.services.sqlite.deleteDatabase));
  }
}

/** Three rounds: each device pushes, pulls the others' edits, and uploads the files that those edits name. */
export async function syncUntilConverged(devices: SimulatedDevice[]): Promise<void> {
  for (const device of [...devices, ...devices, ...devices]) await device.runSync();
}
