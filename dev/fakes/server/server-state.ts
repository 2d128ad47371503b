import { BUNDLED_RATE } from '@veilogg/domain/allowance';
import { toInstant } from '@veilogg/domain/format';
import type { Instant, Position, Rate, TollPoint } from '@veilogg/domain/records';
import type { GeocodedAddress } from '@veilogg/domain/sync';
import type { FakeAccount } from './fake-account';

export interface FakeSession {
  account: FakeAccount;
  codeVerifiedAt: Instant | null;
  isRevoked: boolean;
}

interface FakeMail {
  to: string;
  subject: string;
  attachments: { fileName: string; content: string }[];
}

/** Tests may read and change every field. */
export interface FakeServerState {
  getNow(): Instant;
  /** By e-mail address. */
  accounts: Map<string, FakeAccount>;
  tokens: Map<string, { session: FakeSession; expiresAt: Instant }>;
  codes: Map<string, { code: string; attemptCount: number; expiresAt: Instant }>;
  /** The report mails. */
  mails: FakeMail[];
  /** Makes every route that sends mail answer 502. */
  isMailRefused: boolean;
  rates: Rate[];
  tollPoints: TollPoint[];
  /** What address search can find. */
  places: GeocodedAddress[];
  findAddress(position: Position): string;
}

const DEFAULT_PLACE: GeocodedAddress = { address: 'Storgata 1, Oslo', lat: 59.913, lng: 10.748 };

export function createServerState(getNowMs: () => number): FakeServerState {
  return {
    getNow: () => toInstant(getNowMs()),
    accounts: new Map(),
    tokens: new Map(),
    codes: new Map(),
    mails: [],
    isMailRefused: false,
    rates: [BUNDLED_RATE],
    tollPoints: [],
    places: [DEFAULT_PLACE],
    findAddress: () => DEFAULT_PLACE.address,
  };
}
