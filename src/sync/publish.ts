import { pageReader, writeInSteps } from '@/db/batches';
import type { Reader } from '@/db/reader';
import { readLocal, writeLocal } from '@/db/repos/local-state';
import { dequeueBySeq, pageOutbox } from '@/db/repos/outbox';
import { readErasures } from '@/db/repos/sync-leftovers';
import { readVersionsById } from '@/db/repos/versions';
import { groupBy } from '@/lib/collections';
import { idsOf } from '@/lib/records/version';
import { freeNameAmong } from '@/lib/text/names';

import { devicesIn, hasClockNews } from './devices';
import { isIntact } from './file-index';
import { LONG_OUTBOX } from './limits';
import { writeRecordsFile, type Link } from './link';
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
async function readOutboxHead({ store }: Link): Promise<Outgoing[]> {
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
async function publishFile(link: Link): Promise<number> {
  const { store } = link;
  const erasures = await store.read(({ sql }) => readErasures(sql));
  const head = await readOutboxHead(link);
  const lines = head.flatMap(({ line }) => line ?? []);
  await writeRecordsFile(link, lines, { changedAt: store.clock.now(), replaces: [], cleanAt: erasures.count });
  const seqs = head.map(({ seq }) => seq);
  await writeInSteps(store, seqs, ({ sql }, some) => dequeueBySeq(sql, some));
  return seqs.length;
}

/** Of two devices with one name, the newcomer gives way, or else the one with the greater id. */
function checkName(link: Link, isPresent: boolean): void {
  const { store, fileIndex } = link;
  const others = devicesIn(fileIndex.intact('merged'), store);
  if (others.some(({ id, name }) => name === link.name() && (!isPresent || id < store.deviceId)))
    link.onNameTaken(freeNameAmong(link.name(), others));
}

/** Writes the `waiting` changes to the folder. With none, it still tells of a new device, name or clock. */
export async function publish(link: Link, waiting: number): Promise<void> {
  const { store, fileIndex } = link;
  const present = [...fileIndex.intact('merged'), ...fileIndex.intact('missing')].some(
    ({ header }) => header.device === store.deviceId,
  );
  checkName(link, present);
  const name = link.name();
  const renamed = name !== (await store.read(({ sql }) => readLocal(sql, ANNOUNCED_NAME)));
  if (waiting === 0 && present && !renamed && !hasClockNews(fileIndex.all().filter(isIntact), store)) return;

  let done = 0;
  let published: number;
  do {
    link.report(waiting > LONG_OUTBOX ? { task: 'writing', share: done / waiting } : null);
    published = await publishFile(link);
    done += published;
  } while (published > 0 && done < waiting);
  if (renamed) await store.write(({ sql }) => writeLocal(sql, ANNOUNCED_NAME, name));
}
