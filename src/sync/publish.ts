import { pageReader, writeInSteps } from '@/db/batches';
import type { Reader } from '@/db/reader';
import { readErasures } from '@/db/repos/erasures';
import { readLocal, writeLocal } from '@/db/repos/local-state';
import { dequeueBySeq, pageOutbox } from '@/db/repos/outbox';
import { readVersionsById } from '@/db/repos/versions';
import { groupBy, idsOf } from '@/lib/collections';
import { freeNameAmong } from '@/lib/text/names';

import type { SyncContext } from './context';
import { devicesIn, isClockReportStale } from './devices';
import { isIntact } from './file-index';
import { writeRecordsFile } from './folder-files';
import { LONG_OUTBOX } from './limits';
import { encodeLine } from './record-line';
import { fullnessOf } from './records-file';

const ANNOUNCED_NAME = 'sync.announcedName';

/** A row of the outbox, with the record's version at the time it was read. */
interface Outgoing {
  seq: number;
  line: string | undefined;
}

async function readOutgoing({ sql }: Reader, last: Outgoing | undefined, size: number): Promise<Outgoing[]> {
  const outgoing: Outgoing[] = [];
  for (const [storedType, queued] of groupBy(await pageOutbox(sql, last?.seq ?? 0, size), (row) => row.storedType)) {
    const versions = await readVersionsById(sql, storedType, idsOf(queued));
    for (const { seq, id } of queued) {
      const version = versions.get(id);
      outgoing.push({ seq, line: version && encodeLine({ storedType, version }) });
    }
  }
  return outgoing.sort((a, b) => a.seq - b.seq);
}

/** The head of the outbox, up to one file's worth. */
async function readOutboxHead({ store }: SyncContext): Promise<Outgoing[]> {
  const head: Outgoing[] = [];
  let characters = 0;
  const nextPage = pageReader(store, readOutgoing);
  for (let page = await nextPage(); page.length > 0; page = await nextPage()) {
    for (const outgoing of page) {
      characters += outgoing.line?.length ?? 0;
      if (head.length > 0 && fullnessOf(head.length + 1, characters) > 1) return head;
      head.push(outgoing);
    }
  }
  return head;
}

/** Returns how many rows it removed from the outbox. */
async function publishFile(sync: SyncContext): Promise<number> {
  const { store } = sync;
  const erasures = await store.read(({ sql }) => readErasures(sql));
  const head = await readOutboxHead(sync);
  const lines = head.flatMap(({ line }) => line ?? []);
  await writeRecordsFile(sync, lines, { changedAt: store.clock.now(), replaces: [], cleanAt: erasures.count });
  const seqs = head.map(({ seq }) => seq);
  await writeInSteps(store, seqs, ({ sql }, some) => dequeueBySeq(sql, some));
  return seqs.length;
}

/** Of two devices with one name, the newcomer gives way, or else the one with the greater id. */
function checkName(sync: SyncContext, isPresent: boolean): void {
  const { store, fileIndex } = sync;
  const others = devicesIn(fileIndex.intact('merged'), store);
  if (others.some(({ id, name }) => name === sync.name() && (!isPresent || id < store.deviceId)))
    sync.onNameTaken(freeNameAmong(sync.name(), others));
}

/** Writes the `waiting` changes to the folder. With none, it still announces a new device, name or clock report. */
export async function publish(sync: SyncContext, waiting: number): Promise<void> {
  const { store, fileIndex } = sync;
  const present = [...fileIndex.intact('merged'), ...fileIndex.intact('missing')].some(
    ({ header }) => header.device === store.deviceId,
  );
  checkName(sync, present);
  const name = sync.name();
  const renamed = name !== (await store.read(({ sql }) => readLocal(sql, ANNOUNCED_NAME)));
  if (waiting === 0 && present && !renamed && !isClockReportStale(fileIndex.all().filter(isIntact), store)) return;

  let done = 0;
  let published: number;
  do {
    sync.report(waiting > LONG_OUTBOX ? { task: 'writing', share: done / waiting } : null);
    published = await publishFile(sync);
    done += published;
  } while (published > 0 && done < waiting);
  if (renamed) await store.write(({ sql }) => writeLocal(sql, ANNOUNCED_NAME, name));
}
