import { DAY_MS, HOUR_MS } from '@veilogg/domain/format';
import * as fc from 'fast-check';

const DEVICE_COUNT = 3;

export const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 20);
export const SEED = Number(process.env.SIMULATION_SEED ?? 448);

/** What happens to one request. An edit is made while the request is in flight. */
export type RequestEvent<Edit> =
  'deliver' | 'dropRequest' | 'loseReply' | 'captivePortal' | 'killBeforeReply' | { edit: Edit };

export type Step<Edit> = { deviceIndex: number } & (
  | { type: 'edit'; edit: Edit }
  /** The requests after the last event are delivered. */
  | { type: 'sync'; requestEvents: RequestEvent<Edit>[] }
  | { type: 'syncAllAtOnce' }
  | { type: 'restart' }
  | { type: 'setClock'; skewMs: number }
);

export interface Schedule<Edit> {
  initialSkewsMs: number[];
  steps: Step<Edit>[];
}

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const skewMs = fc.constantFrom(0, DAY_MS, -DAY_MS, HOUR_MS, -HOUR_MS);

export function createScheduleArbitrary<Edit>(edit: fc.Arbitrary<Edit>): fc.Arbitrary<Schedule<Edit>> {
  const requestEvent: fc.Arbitrary<RequestEvent<Edit>> = fc.oneof(
    { weight: 3, arbitrary: fc.constant('deliver') },
    { weight: 3, arbitrary: fc.constantFrom('dropRequest', 'loseReply', 'captivePortal', 'killBeforeReply') },
    { weight: 1, arbitrary: fc.record({ edit }) },
  );
  const requestEvents = fc.array(requestEvent, { maxLength: 5 });

  const step: fc.Arbitrary<Step<Edit>> = fc.oneof(
    { weight: 12, arbitrary: fc.record({ type: fc.constant('edit'), deviceIndex, edit }) },
    { weight: 8, arbitrary: fc.record({ type: fc.constant('sync'), deviceIndex, requestEvents }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('syncAllAtOnce'), deviceIndex }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('restart'), deviceIndex }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('setClock'), deviceIndex, skewMs }) },
  );

  return fc.record({
    initialSkewsMs: fc.array(skewMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
    steps: fc.array(step, { maxLength: 50, size: 'max' }),
  });
}
