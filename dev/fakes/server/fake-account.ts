import type { ChangeSet, Instant, Rate, RecordKind, RecordsByKind } from '@veilogg/domain/records';
import {
  applyMutations,
  createMutations,
  type EncodedTrack,
  encodeTrackPoints,
  formatRecordKey,
  getRecordKey,
  type Mutation,
  type PullPage,
  type PushResult,
  type RecordVersion,
  selectRecords,
  SYNC_LIMITS,
} from '@veilogg/domain/sync';
import { createTestId } from '@veilogg/domain/test/builders';
import { FakeProblem } from './fake-problem';

type Environment = { getNow(): Instant; rates: Rate[] };

/** One account's data. The merge rules are those of the real server, from domain. */
export class FakeAccount {
  readonly id = createTestId();
  readonly createdAt: Instant;
  password: string | null = null;
  isEmailVerified = false;
  /** By `TRIP_ID/TRACK_VERSION`. */
  readonly tracks = new Map<string, EncodedTrack>();
  /** By `EXPENSE_ID/RECEIPT_URI`. */
  readonly receipts = new Map<string, Uint8Array>();

  private readonly changes = new Map<string, { version: RecordVersion; changeNumber: number }>();
  private readonly storedMutationIds = new Set<string>();
  private readonly syncEpoch = createTestId();
  private changeCounter = 0;

  constructor(
    readonly email: string,
    private readonly environment: Environment,
  ) {
    this.createdAt = environment.getNow();
  }

  listRecords<Kind extends RecordKind>(kind: Kind): RecordsByKind[Kind][] {
    return selectRecords(this.listVersions(), kind);
  }

  findRecord<Kind extends RecordKind>(kind: Kind, id: string): RecordsByKind[Kind] | undefined {
    return this.listRecords(kind).find((record) => record.id === id);
  }

  /** Stores `versions` as they are, server-owned fields included, and advances the cursor. */
  writeVersions(versions: RecordVersion[]): void {
    for (const version of versions) {
      this.changeCounter += 1;
      this.changes.set(formatRecordKey(getRecordKey(version)), { version, changeNumber: this.changeCounter });
    }
  }

  pushMutations(mutations: Mutation[]): PushResult[] {
    const { id: userId, storedMutationIds, environment } = this;
    const account = { userId, versions: this.listVersions(), rates: environment.rates, storedMutationIds };
    const outcome = applyMutations(mutations, account, environment.getNow());
    this.writeVersions(outcome.changes);
    for (const { status, mutationId } of outcome.results) {
      if (status === 'stored') storedMutationIds.add(mutationId);
    }
    return outcome.results;
  }

  /** Acts as another device: pushes the records with the stamps that they have, and uploads the tracks. */
  pushChanges(changeSet: ChangeSet): PushResult[] {
    for (const { tripId, trackVersion, points } of changeSet.tracks ?? []) {
      this.tracks.set(`${tripId}/${trackVersion}`, { trackVersion, points: encodeTrackPoints(points) });
    }
    return this.pushMutations(createMutations(changeSet, createTestId));
  }

  pullChanges(cursor = `${this.syncEpoch}_0`): Pick<PullPage, 'changes' | 'cursor' | 'remainingCount'> {
    const [epoch, sinceText] = cursor.split('_');
    const since = Number(sinceText);
    if (epoch !== this.syncEpoch || since > this.changeCounter) throw new FakeProblem(410, 'cursor_expired');
    const pending = [...this.changes.values()].filter(({ changeNumber }) => changeNumber > since);
    const page = pending.sort((a, b) => a.changeNumber - b.changeNumber).slice(0, SYNC_LIMITS.pullPageSize);
    return {
      changes: page.map(({ version }) => version),
      cursor: `${epoch}_${page.at(-1)?.changeNumber ?? since}`,
      remainingCount: pending.length - page.length,
    };
  }

  private listVersions(): RecordVersion[] {
    return [...this.changes.values()].map(({ version }) => version);
  }
}
