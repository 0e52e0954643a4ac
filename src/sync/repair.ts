import { readLocal, removeLocal, writeLocal } from '@/db/repos/local-state';
import { enqueuePage } from '@/db/repos/outbox';
import { SYNCED_SHELVES } from '@/db/repos/versions';

import { isIntact, type IntactFile, type Ledger } from './ledger';
import { hasPassed, OTHERS_FIRST_TIME, RECORDS_A_TURN } from './limits';
import type { Link } from './link';

// Every version on this device is either in the outbox, or equalled or beaten by a file in the ledger. Joining a
// folder and losing a file both break that, and are mended alike: queue everything, and merge the whole folder again.
// Merging takes out of the outbox what the folder has, so that only the rest is published.

const JOINED = 'sync.joined';
/** A listing is no snapshot: it can miss both a file and the one that is just replacing it. */
const SECOND_LOOK_TIME = 2000;

/** Forgets the folder, so that the next one is joined afresh. */
export function leaveFolder(ledger: Ledger): Promise<void> {
  return ledger.saveWith(async ({ sql }) => {
    await removeLocal(sql, JOINED);
    return { drop: ledger.all() };
  });
}

export async function hasJoined({ store }: Link): Promise<boolean> {
  return (await store.read(({ sql }) => readLocal(sql, JOINED))) === true;
}

export async function queueEverything({ store, ledger }: Link): Promise<void> {
  const shelves = [...SYNCED_SHELVES];
  let afterId: string | null = null;
  while (shelves.length > 0) {
    // A turn ends at a full page, so that the many small shelves share one commit.
    await store.write(async ({ sql }) => {
      do {
        afterId = await enqueuePage(sql, shelves[0], afterId ?? '', RECORDS_A_TURN);
        if (afterId === null) shelves.shift();
      } while (afterId === null && shelves.length > 0);
    });
  }
  await ledger.saveWith(async ({ sql }) => {
    await writeLocal(sql, JOINED, true);
    return { drop: ledger.all().filter(isIntact) };
  });
}

/** Forgets the missing files that were only renamed or replaced, and says whether any other is to be given up for lost. */
export async function hasLostFiles({ ledger, store }: Link): Promise<boolean> {
  const missing = ledger.intact('missing');
  if (missing.length === 0) return false;
  const covered = ledger.replacedIds();
  for (const { header } of ledger.intact('merged')) covered.add(header.id);
  await ledger.save({ drop: missing.filter(({ header }) => covered.has(header.id)) });

  const isOverdue = ({ header, since }: IntactFile): boolean =>
    hasPassed(header.device === store.deviceId ? SECOND_LOOK_TIME : OTHERS_FIRST_TIME, since, store.clock.now());
  // A file that is still arriving may be the replacement.
  return ledger.arriving().length === 0 && ledger.intact('missing').some(isOverdue);
}
