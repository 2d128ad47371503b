import { ApiError } from '../../../api/api-error';
import { computeRetryDelayMs } from './retry-delay';
import { SyncEngine } from './sync-engine';

const offlineError = new ApiError('unreachable');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers().restoreAllMocks());

describe('SyncEngine', () => {
  it('runs one more pass, after the current one, for any number of requests during it', async () => {
    const runPass = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
    const engine = new SyncEngine(runPass, null);

    engine.start();
    engine.request();
    engine.request();

    expect(runPass).toHaveBeenCalledTimes(1);
    await jest.runAllTimersAsync();
    expect(runPass).toHaveBeenCalledTimes(2);
  });

  it('retries a failed pass until one succeeds', async () => {
    const runPass = jest
      .fn()
      .mockRejectedValueOnce(offlineError)
      .mockRejectedValueOnce(offlineError)
      .mockResolvedValue(undefined);

    new SyncEngine(runPass, null).start();
    await jest.runAllTimersAsync();

    expect(runPass).toHaveBeenCalledTimes(3);
  });

  it('does not retry after stop', async () => {
    const runPass = jest.fn().mockRejectedValue(offlineError);
    const engine = new SyncEngine(runPass, null);

    engine.start();
    engine.stop();
    await jest.runAllTimersAsync();

    expect(runPass).toHaveBeenCalledTimes(1);
  });
});

describe('computeRetryDelayMs', () => {
  it.each([
    [1, 0, 2000],
    [1, 0.5, 3000],
    [3, 0, 8000],
    [50, 0.5, 225_000],
  ])('after %i failures and a random value of %d is %i ms', (failureCount, randomValue, expectedMs) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);

    expect(computeRetryDelayMs(failureCount, offlineError)).toBe(expectedMs);
  });

  it('adds Retry-After', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);

    expect(computeRetryDelayMs(1, new ApiError('rate_limited', 429, 60_000))).toBe(62_000);
  });
});
