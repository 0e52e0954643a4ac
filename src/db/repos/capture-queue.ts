import type { Sql } from '@/db/driver';
import type { CaptureJob } from '@/lib/auto-capture/rules';

import { removeLocal, writeLocal } from './local-state';

const PREFIX = 'capture.';

/** Oldest first, so that a free try goes to the entry that was logged first. */
export async function readCaptureJobs(sql: Sql): Promise<CaptureJob[]> {
  const rows = await sql.all<{ value: string }>(
    `SELECT value FROM local_state WHERE key GLOB '${PREFIX}*' ORDER BY key`,
  );
  return rows.map(({ value }) => JSON.parse(value));
}

/** A job that wants nothing more leaves the queue. */
export function writeCaptureJob(sql: Sql, job: CaptureJob): Promise<void> {
  const key = PREFIX + job.owner.id;
  return job.wanted.length > 0 ? writeLocal(sql, key, job) : removeLocal(sql, key);
}
