import type { Driver } from '@/db/driver';

/** Moves the database between two windows of the app. */
export interface HandOver {
  /** Asks the window that holds the database to close it. */
  request(): Promise<'granted' | 'busy' | 'silent'>;
  /** `release` closes the database and answers true, or answers false to keep it. */
  onRequest(release: () => Promise<boolean>): () => void;
}

export interface Database {
  /** Fails with the problem `storage.openElsewhere` while another window holds the database. */
  open(): Promise<Driver>;
  /** Absent where the app has one window only. */
  handOver?: HandOver;
}
