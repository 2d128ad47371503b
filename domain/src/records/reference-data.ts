import type { CalendarDate, ClockTime, Position } from './synced-record';

/** A row of the server's rate table. */
export interface Rate {
  id: string;
  validFrom: CalendarDate;
  perKmNok: number;
  passengerPerKmNok: number;
  trailerPerKmNok: number;
  forestRoadPerKmNok: number;
  taxFreePerKmNok: number;
  taxFreePassengerPerKmNok: number;
}

export const TOLL_POINT_KINDS = ['toll', 'ferry'] as const;

/** A toll station or a ferry quay. The fields after `kind` are null or absent where unknown. */
export interface TollPoint extends Position {
  id: string;
  name: string;
  radiusM: number;
  kind: (typeof TOLL_POINT_KINDS)[number];
  /** The road's direction; the charged one if `isOneWay`. */
  headingDeg?: number | null;
  isOneWay?: boolean | null;
  priceNok?: number | null;
  rushPriceNok?: number | null;
  rushHours?: { from: ClockTime; to: ClockTime }[] | null;
  hourRuleGroup?: string | null;
  hourRuleMinutes?: number | null;
  ferryConnectionIds?: string[] | null;
}
