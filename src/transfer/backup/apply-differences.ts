import { restoreVersions } from '@/actions/jobs';
import type { IdRange } from '@/db/repos/backup';
import type { Batch, JobOptions } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { batchSizer } from '@/lib/async/batch-sizer';
import { mapPaced } from '@/lib/async/pacer';
import type { RecordType } from '@/lib/records';
import type { Replacement, Version } from '@/lib/records/version';

import { compareRange } from './compare-range';
import type { Difference } from './comparison';
import type { BackupDevice, Part } from './format';
import type { Preview } from './preview';
import { versionsIn } from './read';

export type RestoreMode = 'keep' | 'replace';

/** The data changed after the preview was made, so that it no longer tells what would happen. */
export class StalePreview extends Error {}

export interface RestoreContext extends BackupDevice, Pick<Preview, 'backup' | 'trackerIds' | 'inUseIds'> {
  mode: RestoreMode;
  /** Reports this many records' worth of progress. */
  advance(records: number): void;
}

export const countChanges = (mode: RestoreMode, { changes, newer }: Difference): number =>
  changes + (mode === 'replace' ? newer : 0);

/** How far a restore has come: a difference, the ids that are left of it, and the changes expected among them. */
interface Place {
  index: number;
  type: RecordType;
  left: IdRange;
  expected: number;
}

interface PlannedStep {
  type: RecordType;
  /** How many records were compared. It is 0 at the short end of a difference. */
  size: number;
  changes: number;
  /** These are worked out in the background. */
  replacements: Promise<Replacement[]>;
  next: Place | undefined;
}

/** Starts work whose failure is thrown only when its result is asked for. */
function inBackground<Result>(work: Promise<Result>): Promise<Result> {
  work.catch(() => undefined);
  return work;
}

/** Compares a preview's differences again, a step at a time. */
class Planner {
  private readonly parts: (Part | undefined)[];
  private unpacked = new Map<Part | undefined, Promise<Version[]>>();

  constructor(
    private readonly context: RestoreContext,
    private readonly differences: readonly Difference[],
  ) {
    this.parts = [...new Set(differences.map(({ part }) => part))];
  }

  startOf(index: number): Place | undefined {
    const left = this.differences.at(index);
    return left && { index, type: left.type, left, expected: countChanges(this.context.mode, left) };
  }

  /** The backup's versions at a place. The part after theirs is unpacked meanwhile, and no other stays in memory. */
  versionsAt({ index }: Place): Promise<Version[]> {
    const { part } = this.differences[index];
    const start = this.parts.indexOf(part);
    const unpack = (wanted: Part | undefined): Promise<Version[]> =>
      this.unpacked.get(wanted) ?? inBackground(versionsIn(this.context.backup, wanted));
    this.unpacked = new Map(this.parts.slice(start, start + 2).map((wanted) => [wanted, unpack(wanted)]));
    return this.unpacked.get(part)!;
  }

  /** Throws if the number of changes differs from the preview's. */
  async plan(tx: Transaction, place: Place, size: number): Promise<PlannedStep> {
    const { mode, trackerIds, inUseIds, pause } = this.context;
    const { index, type, left } = place;
    const scope = { type, signer: tx.signer, trackerIds, inUseIds };
    const { plans: all, rest } = await compareRange(tx, scope, left, await this.versionsAt(place), size);
    const plans = all.filter(({ outcome }) => mode === 'replace' || outcome !== 'newer');
    const expected = place.expected - plans.length;
    if (rest ? expected < 0 : expected !== 0) throw new StalePreview();
    const written = plans.filter(({ write }) => write);
    return {
      type,
      size: rest ? size : 0,
      changes: plans.length,
      replacements: inBackground(mapPaced(written, ({ ours, write }) => ({ before: ours, after: write!() }), pause)),
      next: rest ? { ...place, left: rest, expected } : this.startOf(index + 1),
    };
  }
}

export async function applyAtOnce(
  context: RestoreContext,
  differences: readonly Difference[],
  tx: Transaction,
): Promise<void> {
  const planner = new Planner(context, differences);
  for (let place = planner.startOf(0); place;) {
    const { type, replacements, changes, next } = await planner.plan(tx, place, Number.MAX_SAFE_INTEGER);
    await restoreVersions(tx, type, await replacements);
    context.advance(changes);
    place = next;
  }
}

/** SQLite runs on another thread, so each step is planned before the one ahead of it is written. */
export async function applyInSteps(
  context: RestoreContext,
  differences: readonly Difference[],
  options: JobOptions,
): Promise<void> {
  const { store, advance } = context;
  const [planner, sized] = [new Planner(context, differences), batchSizer(store.clock)];
  let place = planner.startOf(0);
  let ahead: PlannedStep | undefined;
  let lastWrite: Transaction | undefined;

  async function writeStep(tx: Transaction, size: number): Promise<PlannedStep> {
    const step = ahead ?? (await planner.plan(tx, place!, size));
    const replacements = await step.replacements;
    place = step.next;
    // The plans of another type depend on what this step does to their parents.
    ahead = place?.type === step.type ? await planner.plan(tx, place, size) : undefined;
    await restoreVersions(tx, step.type, replacements);
    advance(step.changes);
    await tx.recount();
    return step;
  }
  const batch: Batch = async (tx) => {
    if (!place) return undefined;
    lastWrite = tx;
    // Waiting for a part says nothing about how large a step may be.
    await planner.versionsAt(ahead?.next ?? place);
    await sized(
      (size) => writeStep(tx, size),
      (step, size) => step.size >= size,
    );
    return place && 'unfinished';
  };

  // A save, a sync or an import between two steps may have changed what was planned.
  const stopWatching = store.subscribe(({ types }) => {
    const isOurs = types === lastWrite?.changedTypes;
    if (!isOurs) ahead = undefined;
  });
  await store.writeBatches([batch], options).finally(stopWatching);
}
