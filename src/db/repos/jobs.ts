import type { Sql } from '@/db/driver';
import type { Change } from '@/db/transaction';
import type { RecordType } from '@/lib/records';
import type { Version } from '@/lib/records/version';

import { readLocal, removeLocal, writeLocal } from './local-state';

export const JOB_NAMES = ['import', 'restore'] as const;
export type JobName = (typeof JOB_NAMES)[number];

/** Ids that count up from a stem, so that they needn't be listed. */
export interface IdSequence {
  idStem: string;
  count: number;
}

/** What Undo needs to know about an import. Its own sequence of ids is that of its entries. */
export interface ImportReceipt extends IdSequence {
  /** Missing where release 1.0 left an undo unfinished. */
  sessions?: IdSequence;
  /** The trackers, check-ins, options, units and skipped days that it created. */
  made: readonly Pick<Change, 'type' | 'id'>[];
  /** What it changed in existing records. */
  corrected: readonly Change[];
}

/** Stored while a job runs, so that the next start can finish it or roll it back. `media` lists the files it adds. */
type JobJournal = { stage: 'writing' | 'releasing'; media?: string[] } | ({ stage: 'undoing' } & ImportReceipt);

export const readJournal = (sql: Sql, job: JobName): Promise<JobJournal | undefined> =>
  readLocal(sql, `${job}.journal`);

export const writeJournal = (sql: Sql, job: JobName, journal: JobJournal): Promise<void> =>
  writeLocal(sql, `${job}.journal`, journal);

export const removeJournal = (sql: Sql, job: JobName): Promise<void> => removeLocal(sql, `${job}.journal`);

/** A version that an unfinished job has overwritten. */
export interface Replaced {
  before: Version;
  /** The timestamp of the version that replaced it. */
  replacedAt: number;
}

interface ReplacedPage {
  type: RecordType;
  replaced: Replaced[];
}

const anyPage = (job: JobName): string => `SELECT key FROM local_state WHERE key GLOB '${job}.replaced.*' LIMIT 1`;

export async function keepReplaced(sql: Sql, job: JobName, page: ReplacedPage): Promise<void> {
  const [first] = page.replaced;
  if (first) await writeLocal(sql, `${job}.replaced.${page.type}.${first.before.id}`, page);
}

export const isAnyReplaced = async (sql: Sql): Promise<boolean> =>
  (await sql.all(JOB_NAMES.map((job) => `SELECT * FROM (${anyPage(job)})`).join(' UNION ALL '))).length > 0;

/** Removes one page of replaced versions and returns it. */
export async function takeReplaced(sql: Sql, job: JobName): Promise<ReplacedPage | undefined> {
  const [row] = await sql.all<{ value: string }>(
    `DELETE FROM local_state WHERE key = (${anyPage(job)}) RETURNING value`,
  );
  return row && JSON.parse(row.value);
}

/** Removes one page of replaced versions, and returns whether there was one. */
export async function dropReplaced(sql: Sql, job: JobName): Promise<boolean> {
  const [page] = await sql.all<{ key: string }>(anyPage(job));
  if (page) await removeLocal(sql, page.key);
  return page !== undefined;
}
