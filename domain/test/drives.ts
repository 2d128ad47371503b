import type { Position } from '../src/records';
import { addOffset, type Fix, getBearingDeg, getDistanceM, interpolatePosition } from '../src/track';

// Synthetic drives of known length, for the tests and benchmarks of every package.

export const DRIVE_START: Position = { lat: 59.913, lng: 10.748 };
export const DRIVE_START_MS = Date.parse('2026-05-04T06:00:00.000Z');

export interface DriveOptions {
  start?: Position;
  startMs?: number;
  bearingDeg?: number;
  intervalS?: number;
  accuracyM?: number | null;
}

export function movePosition(origin: Position, distanceM: number, bearingDeg = 0): Position {
  const bearing = (bearingDeg * Math.PI) / 180;
  const offset = { eastM: distanceM * Math.sin(bearing), northM: distanceM * Math.cos(bearing) };
  const halfOffset = { eastM: 0, northM: offset.northM / 2 };
  // The eastward part is applied at the middle latitude, which keeps a long move exact.
  return addOffset(addOffset(origin, halfOffset), { ...offset, northM: halfOffset.northM });
}

/** Records error-free fixes while its methods move the phone: `new Drive().drive(1000).stand(16).fixes`. */
export class Drive {
  readonly fixes: Fix[] = [];
  readonly startMs: number;
  position: Position;
  nowMs: number;
  private bearingDeg: number;
  private readonly options: DriveOptions;

  constructor(options: DriveOptions = {}) {
    this.options = options;
    this.position = options.start ?? DRIVE_START;
    this.startMs = options.startMs ?? DRIVE_START_MS;
    this.nowMs = this.startMs;
    this.bearingDeg = options.bearingDeg ?? 0;
    this.recordFix();
  }

  turn(angleDeg: number): this {
    this.bearingDeg += angleDeg;
    return this;
  }

  drive(distanceM: number, speedKmh = 60): this {
    return this.moveTo(movePosition(this.position, distanceM, this.bearingDeg), (distanceM / speedKmh) * 3600);
  }

  driveTo(target: Position, speedKmh = 60): this {
    this.bearingDeg = getBearingDeg(this.position, target);
    return this.moveTo(target, (getDistanceM(this.position, target) / speedKmh) * 3600);
  }

  walk(distanceM: number): this {
    return this.drive(distanceM, 5);
  }

  stand(durationMinutes: number): this {
    return this.moveTo(this.position, durationMinutes * 60_000);
  }

  /** Moves `distanceM` with no fix on the way, and records one on arrival. */
  loseSignal(durationMinutes: number, distanceM = 0): this {
    this.position = movePosition(this.position, distanceM, this.bearingDeg);
    this.nowMs += Math.round(durationMinutes * 60_000);
    this.recordFix();
    return this;
  }

  private moveTo(target: Position, durationMs: number): this {
    const { position: origin, nowMs: originMs } = this;
    const stepCount = Math.ceil(durationMs / ((this.options.intervalS ?? 1) * 1000) - 1e-6);
    for (let step = 1; step <= stepCount; step++) {
      this.position = interpolatePosition(origin, target, step / stepCount);
      this.nowMs = originMs + Math.round((durationMs * step) / stepCount);
      this.recordFix();
    }
    return this;
  }

  private recordFix(): void {
    const { accuracyM = 5 } = this.options;
    const { lat, lng } = this.position;
    this.fixes.push({ lat, lng, timestampMs: this.nowMs, accuracyM });
  }
}
