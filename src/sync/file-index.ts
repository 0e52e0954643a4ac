import { dropFileFacts, readFileFacts, writeFileFacts } from '@/db/repos/sync-files';
import type { Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { DAY } from '@/lib/time/days';
import type { FolderFile } from '@/platform/sync-folder/types';

import { ARRIVAL_TIME, hasPassed } from './limits';
import type { Header, Refusal } from './records-file';

interface SeenFile extends FolderFile {
  /** When it came into its state, by this device's clock. */
  since: number;
}

/** A file of records that was read whole. It is `merging` until its last batch is in. */
export interface IntactFile extends SeenFile {
  state: 'merging' | 'merged' | 'missing';
  header: Header;
  fullness: number;
  /** The erasure count when the file was last found free of erased content, or -1 if it is known to hold some. */
  cleanAt: number;
}

export interface RefusedFile extends SeenFile {
  state: Refusal;
  triedAt: number;
}

interface MediaFile extends SeenFile {
  state: 'media';
}

export type KnownFile = IntactFile | RefusedFile | MediaFile;

interface FileIndexChange {
  put?: readonly KnownFile[];
  drop?: readonly Pick<KnownFile, 'name'>[];
}

const FIRST_RETRY = 500;

export const isIntact = (file: KnownFile): file is IntactFile => 'header' in file;
export const isRefused = (file: KnownFile): file is RefusedFile => 'triedAt' in file;

/** What this device knows about each file of the folder. It is stored, and mirrored in memory. */
export class FileIndex {
  /** Files refused before this run get one more try, since the app may have been updated. */
  private readonly tried = new Set<string>();

  private constructor(
    private readonly store: Store,
    private readonly byName: Map<string, KnownFile>,
  ) {}

  static async load(store: Store): Promise<FileIndex> {
    const files = await store.read(({ sql }) => readFileFacts<KnownFile>(sql));
    return new FileIndex(store, new Map(files.map((file) => [file.name, file])));
  }

  get(name: string): KnownFile | undefined {
    return this.byName.get(name);
  }

  all(): KnownFile[] {
    return [...this.byName.values()];
  }

  intact(state: IntactFile['state']): IntactFile[] {
    return this.all().filter((file): file is IntactFile => file.state === state);
  }

  /** Files that cannot be read yet, and are new enough to be on their way. */
  arriving(): KnownFile[] {
    const now = this.store.clock.now();
    return this.all().filter((file) => file.state === 'incomplete' && !hasPassed(ARRIVAL_TIME, file.since, now));
  }

  /** The ids of the files that a merged file replaces. Files that only list each other replace nothing. */
  replacedIds(): Set<string> {
    const headers = new Map(this.intact('merged').map(({ header }) => [header.id, header]));
    const claimed = new Set([...headers.values()].flatMap(({ replaces }) => replaces));
    const replaced = new Set([...headers.values()].flatMap(({ id, replaces }) => (claimed.has(id) ? [] : replaces)));
    for (const id of replaced) headers.get(id)?.replaces.forEach((earlier) => replaced.add(earlier));
    return replaced;
  }

  /** Whether a listed file is worth reading now. An incomplete one is tried ever more rarely, down to once a day. */
  isDue({ name, size }: FolderFile): boolean {
    const known = this.get(name);
    if (!known || !isRefused(known)) return !known || known.state === 'merging';
    if (known.size !== size) return true;
    if (['newer', 'malformed', 'altered'].includes(known.state)) return !this.tried.has(name);
    const wait = Math.min(DAY, Math.max(FIRST_RETRY, known.triedAt - known.since));
    return (
      known.state === 'incomplete' && (!this.tried.has(name) || hasPassed(wait, known.triedAt, this.store.clock.now()))
    );
  }

  retryRefused(): void {
    this.tried.clear();
  }

  async refuse(file: FolderFile, state: Refusal): Promise<void> {
    const now = this.store.clock.now();
    const known = this.get(file.name);
    const since = known?.state === state && known.size === file.size ? known.since : now;
    const lost = known && isIntact(known) ? [asMissing(known, now)] : [];
    await this.save({ put: [...lost, { name: file.name, size: file.size, state, since, triedAt: now }] });
    this.tried.add(file.name);
  }

  async save(change: FileIndexChange): Promise<void> {
    if (change.put?.length || change.drop?.length) await this.saveWith(async () => change);
  }

  /** Commits `work` together with the change that it returns. */
  async saveWith(work: (tx: Transaction) => Promise<FileIndexChange>): Promise<void> {
    await this.store.write(async (tx) => this.saveIn(tx, await work(tx)), { beyondLimit: true });
  }

  async saveIn({ sql, afterCommit }: Transaction, { put = [], drop = [] }: FileIndexChange): Promise<void> {
    const dropped = drop.map(({ name }) => name);
    if (dropped.length > 0) await dropFileFacts(sql, dropped);
    if (put.length > 0) await writeFileFacts(sql, put);
    afterCommit.push(() => {
      for (const name of dropped) this.byName.delete(name);
      for (const file of put) this.byName.set(file.name, file);
    });
  }
}

/** It is indexed under a name that no file can have, because a damaged file may still have the real one. */
export function asMissing(file: IntactFile, now: number): IntactFile {
  return { ...file, name: `/${file.header.id}`, state: 'missing', since: now };
}
