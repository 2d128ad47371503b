/** A register loses far less than this between two imports. */
const MAX_LOST_SHARE = 0.1;

/** Small sets, such as sample data, may change freely. */
const MIN_GUARDED_COUNT = 100;

export interface ImportOptions {
  /** Accepts an input with far fewer rows than are stored, as after a municipality is divided. */
  allowsShrinkage?: boolean;
  /** The longest wait for a response, and then for each chunk, so that a large file may take its time. */
  idleTimeoutMs?: number;
  /** The delay before the first retry. It doubles for each further one. */
  retryDelayMs?: number;
  reportProgress?: (message: string) => void;
}

/** An input that was cut between two rows looks valid; only its size gives it away. */
export function assertNoShrinkage(
  subject: string,
  { storedCount, newCount }: { storedCount: number; newCount: number },
  { allowsShrinkage }: ImportOptions,
): void {
  if (allowsShrinkage || storedCount < MIN_GUARDED_COUNT || newCount >= storedCount * (1 - MAX_LOST_SHARE)) return;
  throw new Error(
    `The input has ${newCount} ${subject} and the database has ${storedCount}, so it may be truncated; if it is complete, pass --allow-shrinkage`,
  );
}
