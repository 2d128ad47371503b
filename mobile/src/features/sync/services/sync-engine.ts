import type { Instant } from '@veilogg/domain/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { computeRetryDelayMs } from './retry-delay';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the latest pass failed; null if it succeeded. */
  error: unknown;
  /** Null until the logbook is restored. */
  lastSyncedAt: Instant | null;
  /** Counts records, since the app was launched. */
  restoreProgress: { pulledCount: number; remainingCount: number };
  /** Increases each time the server rejects something. */
  rejectionCount: number;
}

/** Runs one sync pass at a time, and retries a failed one with backoff. It does nothing until started. */
export class SyncEngine {
  readonly status: StoreApi<SyncStatus>;
  private isStarted = false;
  private isPassRequested = false;
  private activeRun: Promise<void> | null = null;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly runPass: () => Promise<void>,
    lastSyncedAt: Instant | null,
  ) {
    this.status = createStore<SyncStatus>(() => ({
      isSyncing: false,
      error: null,
      lastSyncedAt,
      restoreProgress: { pulledCount: 0, remainingCount: 0 },
      rejectionCount: 0,
    }));
  }

  start(): void {
    this.isStarted = true;
    this.request();
  }

  /** A running pass continues to its end. */
  stop(): void {
    this.isStarted = false;
    this.isPassRequested = false;
    clearTimeout(this.retryTimer);
  }

  /** Syncs in the background. A failure shows in `status`. */
  request(): void {
    if (this.isStarted) void this.joinOrStartRun();
  }

  /** Resolves when a pass that began after this call has succeeded, and rejects with its error otherwise. */
  async run(): Promise<void> {
    await this.joinOrStartRun();
    const { error } = this.status.getState();
    if (error !== null) throw error;
  }

  private joinOrStartRun(): Promise<void> {
    this.isPassRequested = true;
    this.activeRun ??= this.runRequestedPasses();
    return this.activeRun;
  }

  private async runRequestedPasses(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.status.setState({ isSyncing: true });
    let error: unknown = null;
    do {
      this.isPassRequested = false;
      error = await this.runPass().then(
        () => null,
        (passError: unknown) => passError,
      );
    } while (this.isPassRequested);

    this.activeRun = null;
    this.failureCount = error === null ? 0 : this.failureCount + 1;
    if (error !== null && this.isStarted) {
      this.retryTimer = setTimeout(() => this.request(), computeRetryDelayMs(this.failureCount, error));
    }
    this.status.setState({ isSyncing: false, error });
  }
}
