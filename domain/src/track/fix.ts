import type { Position } from '../records';

/** One position as the phone reported it. It may be wrong. */
export interface Fix extends Position {
  timestampMs: number;
  /** Null where the phone does not say. */
  accuracyM: number | null;
  speedMps: number | null;
}
