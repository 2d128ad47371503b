import type { Instant } from '@veilogg/domain/records';
import { customType } from 'drizzle-orm/pg-core';

/** A timestamp that is read and written as an `Instant`. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

/** An exact decimal that is read as a number, for amounts and distances. */
export const decimal = customType<{ data: number; driverData: string }>({
  dataType: () => 'numeric',
  fromDriver: Number,
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
