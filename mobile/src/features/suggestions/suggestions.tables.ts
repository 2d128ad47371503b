import type { TollPoint } from '@veilogg/domain/records';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row: the last answer of `GET /tollpoints`. */
export const tollPointCache = sqliteTable('toll_point_cache', {
  eTag: text('e_tag'),
  /** False until the trips that were recorded without toll points have got their suggestions. */
  isBackfilled: integer('is_backfilled', { mode: 'boolean' }).notNull(),
  tollPoints: text('toll_points', { mode: 'json' }).$type<TollPoint[]>().notNull(),
});
