import { DAY_MS, HOUR_MS } from '@veilogg/domain/format';
import * as fc from 'fast-check';

const DEVICE_COUNT = 3;

export const EDITED_KINDS = ['trip', 'expense', 'favourite', 'agreedRate'] as const;
export type EditedKind = (typeof EDITED_KINDS)[number];

export interface Edit {
  operation: 'create' | 'update' | 'delete';
  kind: EditedKind;
  /** Selects, modulo their count, one of the records that the device has. */
  recordIndex: number;
}

/** What happens to one request. An `Edit` is made while the request is in flight. */
export type RequestEvent = 'deliver' | 'dropRequest' | 'loseReply' | 'captivePortal' | 'killBeforeReply' | Edit;

export type Step = { deviceIndex: number } & (
  | { type: 'edit'; edit: Edit }
  /** The requests after the last event are delivered. */
  | { type: 'sync'; requestEvents: RequestEvent[] }
  | { type: 'syncAllAtOnce' }
  | { type: 'restart' }
  | { type: 'setClock'; skewMs: number }
);

export interface Schedule {
  initialSkewsMs: number[];
  steps: Step[];
}

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const skewMs = fc.constantFrom(0, DAY_MS, -DAY_MS, HOUR_MS, -HOUR_MS);

const edit: fc.Arbitrary<Edit> = fc.record({
  operation: fc.constantFrom('update', 'update', 'update', 'update', 'create', 'delete'),
  kind: fc.constantFrom('trip', 'expense', ...EDITED_KINDS),
  recordIndex: fc.nat(3),
});

const requestEvent: fc.Arbitrary<RequestEvent> = fc.oneof(
  { weight: 3, arbitrary: fc.constant('deliver') },
  { weight: 3, arbitrary: fc.constantFrom('dropRequest', 'loseReply', 'captivePortal', 'killBeforeReply') },
  { weight: 1, arbitrary: edit },
);

const requestEvents = fc.array(requestEvent, { maxLength: 5 });

const step: fc.Arbitrary<Step> = fc.oneof(
  { weight: 12, arbitrary: fc.record({ type: fc.constant('edit'), deviceIndex, edit }) },
  { weight: 8, arbitrary: fc.record({ type: fc.constant('sync'), deviceIndex, requestEvents }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('syncAllAtOnce'), deviceIndex }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restart'), deviceIndex }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('setClock'), deviceIndex, skewMs }) },
);

export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc.record({
  initialSkewsMs: fc.array(skewMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc.array(step, { maxLength: 50, size: 'max' }),
});
