import type { Catalog } from '@/lib/catalog';
import type { Clock } from '@/platform/clock/types';

import type { Sql } from './driver';

/** A consistent view of the data: nothing is written between two calls made through it. */
export interface Reader {
  readonly sql: Sql;
  readonly catalog: Catalog;
  readonly clock: Clock;
}
