import type { ReactElement } from 'react';
import { IoCarSport, IoPaperPlane, IoReceipt } from 'react-icons/io5';

const ROAD_PATH = 'M40 200 C130 200 110 110 190 110 S260 170 330 150 S380 40 460 40';
const STOPS = [
  { x: 40, y: 200, icon: IoCarSport },
  { x: 250, y: 135, icon: IoReceipt },
  { x: 460, y: 40, icon: IoPaperPlane },
];

/** A road from the drive, past the receipts, to the sent report. */
export function RouteIllustration(): ReactElement {
  return (
    <svg
      viewBox="0 0 500 250"
      width="100%"
      height={250}
      preserveAspectRatio="xMinYMid"
      fill="none"
      strokeLinecap="round"
      aria-hidden
    >
      <path d={ROAD_PATH} stroke="var(--color-summary-border)" strokeWidth={30} />
      <path d={ROAD_PATH} stroke="var(--color-on-primary)" strokeWidth={3} strokeDasharray="12 14" />
      {STOPS.map(({ x, y, icon: Icon }) => (
        <g key={x} transform={`translate(${x} ${y})`}>
          <rect x={-32} y={-32} width={64} height={64} rx={20} fill="var(--color-primary)" />
          <Icon x={-15} y={-15} size={30} color="var(--color-on-primary)" />
        </g>
      ))}
    </svg>
  );
}
