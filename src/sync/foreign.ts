import { writeRepeatedly, type Step } from '@/db/batches';
import type { Sql } from '@/db/driver';
import { dropVersions, pageVersions, readVersionsById } from '@/db/repos/versions';
import { writeVersions } from '@/db/repos/write-versions';
import type { Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { groupBy, idsOf } from '@/lib/collections';
import { isRecordType } from '@/lib/records';
import { compareVersions } from '@/lib/records/compare-versions';
import { judgeVersions, type Verdict } from '@/lib/records/merging';
import { erasesContent, type Version } from '@/lib/records/version';

import { parentsFirst, versionBatch } from './batches';
import { decodeLine, encodeLine, identify, type TypedVersion } from './record-line';

// Versions that this release cannot read are kept apart, where the latest wins whole, and passed on.

/** For each foreign version of a record that was erased in its own table, that tombstone, by the foreign id. */
export async function tombstonesOver(sql: Sql, foreign: readonly Version[]): Promise<Map<string, TypedVersion>> {
  const identified = foreign.map((version) => {
    const [type, id] = identify({ storedType: 'foreign', version });
    return { type, id, version };
  });
  const tombstones = new Map<string, TypedVersion>();
  for (const [type, records] of groupBy(identified, (record) => record.type)) {
    if (!isRecordType(type)) continue;
    const ours = await readVersionsById(sql, type, idsOf(records));
    for (const { id, version } of records) {
      const held = ours.get(id);
      if (held?.erasure && compareVersions(held, version) > 0)
        tombstones.set(version.id, { storedType: type, version: held });
    }
  }
  return tombstones;
}

export async function mergeForeign(tx: Transaction, versions: readonly Version[]): Promise<Verdict> {
  const erased = await tombstonesOver(tx.sql, versions);
  const ours = await readVersionsById(tx.sql, 'foreign', idsOf(versions));
  const verdict = judgeVersions(
    'foreign',
    ours,
    versions.filter(({ id }) => !erased.has(id)),
  );
  await writeVersions(tx.sql, 'foreign', verdict.won);
  const replacements = verdict.won.map((after) => ({ before: ours.get(after.id), after }));
  tx.hasErased ||= replacements.some(erasesContent);
  await tx.noteCleanUp('foreign', replacements, 'elsewhere');
  return { ...verdict, holdsErased: verdict.holdsErased || erased.size > 0 };
}

async function reviewPage(tx: Transaction, page: readonly Version[]): Promise<void> {
  const readable = new Map<string, TypedVersion>();
  for (const version of page) {
    const record = decodeLine(encodeLine({ storedType: 'foreign', version }));
    if (typeof record !== 'string' && record.storedType !== 'foreign') readable.set(version.id, record);
  }
  const erased = await tombstonesOver(tx.sql, page);
  for (const [storedType, versions] of versionBatch(parentsFirst([...readable.values()])))
    if (storedType !== 'foreign') await tx.merge(storedType, versions, { publish: true });
  await dropVersions(tx.sql, 'foreign', [...readable.keys(), ...erased.keys()]);
  tx.hasErased ||= erased.size > 0;
}

/** Takes in the foreign versions that an update has made readable, and drops those whose record was erased. */
export async function reviewForeign(store: Store): Promise<void> {
  if ((await store.read(({ sql }) => pageVersions(sql, 'foreign', '', 1))).length === 0) return;
  let afterId = '';
  const step: Step = async (tx, size) => {
    const page = await pageVersions(tx.sql, 'foreign', afterId, size);
    await reviewPage(tx, page);
    afterId = page.at(-1)?.id ?? afterId;
    return page.length === size;
  };
  await writeRepeatedly(store, step, { beyondLimit: true });
}
