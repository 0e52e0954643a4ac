import type { Driver } from '@/db/driver';

export interface Database {
  /** Fails with the problem `storage.openElsewhere` while another window holds the database. */
  open(): Promise<Driver>;
}
