import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { tagRecords, type Trip } from '@veilogg/domain/records';
import { createMutations, createStamp, type PullPage, type PushResponse, selectRecords } from '@veilogg/domain/sync';
import { buildTrip } from '@veilogg/domain/test/builders';
import pRetry from 'p-retry';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_PAUSE_MS = 3000;
const RETRY_OPTIONS = { retries: 60, minTimeout: 20, maxTimeout: 500, randomize: true, maxRetryTime: 60_000 };

/** A device that creates and edits its own trips, and pulls those of its account's other device. */
export class SoakClient {
  /** The latest version of each trip that the server acknowledged as stored. */
  readonly acknowledgedTrips = new Map<string, Trip>();
  readonly pulledTrips = new Map<string, Trip>();
  /** The status of each response, or `no response`. */
  readonly outcomes: string[] = [];
  acknowledgedWriteCount = 0;
  private cursor = '';

  constructor(
    private readonly token: string,
    private readonly serverUrls: string[],
  ) {}

  async syncUntil(endTimeMs: number): Promise<void> {
    while (Date.now() < endTimeMs) {
      await sleep(randomInt(MAX_PAUSE_MS));
      await this.pushEdit();
      await this.pullChanges();
    }
  }

  async pullChanges(): Promise<void> {
    let page: PullPage;
    do {
      page = await this.requestWithRetry<PullPage>(`/sync/pull?since=${this.cursor}`);
      for (const trip of selectRecords(page.changes, 'trip')) this.pulledTrips.set(trip.id, trip);
      this.cursor = page.cursor;
    } while (page.remainingCount > 0);
  }

  /** Most edits create a trip, because a later edit of the same trip would hide a lost one. */
  private async pushEdit(): Promise<void> {
    const latestTrip = [...this.acknowledgedTrips.values()].at(-1);
    const original = latestTrip && randomInt(4) === 0 ? latestTrip : buildTrip();
    const trip = { ...original, purpose: randomUUID(), updatedAt: createStamp(Date.now(), original.updatedAt) };
    const mutations = createMutations({ upserts: tagRecords('trip', [trip]) }, randomUUID);

    const { results } = await this.requestWithRetry<PushResponse>('/sync/push', JSON.stringify({ mutations }));
    if (results[0]?.status !== 'stored')
      throw new Error(`Expected status stored, received ${JSON.stringify(results)}.`);
    this.acknowledgedTrips.set(trip.id, trip);
    this.acknowledgedWriteCount += 1;
  }

  /** Each attempt goes to a random instance, as through a load balancer without health checks. */
  private requestWithRetry<Body>(path: string, body?: string): Promise<Body> {
    return pRetry(async () => {
      const response = await fetch(`${this.serverUrls[randomInt(this.serverUrls.length)]}${path}`, {
        method: body ? 'POST' : 'GET',
        headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json' },
        body,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      }).catch(() => undefined);
      const outcome = String(response?.status ?? 'no response');
      this.outcomes.push(outcome);
      const responseBody = await response?.json();
      if (!response?.ok) throw new Error(`${path} failed: ${outcome}.`);
      return responseBody as Body;
    }, RETRY_OPTIONS);
  }
}
