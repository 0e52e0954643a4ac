import assert from 'node:assert/strict';

import { append, changesIn, fieldsIn, isMadeByApp, type Intent, type Row, type Step } from './rows';

export type Reading = NonNullable<Intent['typed']>;

/** One "Keep the numbers". */
interface Keep {
  trackerIds: string[];
  from: string;
  to: string;
  /** The numbers that the user was looking at. */
  seen: Set<string>;
}

const numberIn = (row: Row) =>
  JSON.stringify([row.id, ...['trackerId', 'value', 'unitId', 'writtenAt'].map((name) => fieldsIn(row)[name])]);

/**
 * Every entry shows a number that some user meant: as it was typed, or as changed by each "Keep the numbers" that led to
 * the unit its tracker has now. A schedule never chooses a unit twice, so the unit says which those are.
 */
export class MeaningModel {
  private readonly typed = new Map<string, Reading[]>();
  private readonly keeps: Keep[] = [];
  /** By tracker and unit, each way in which it came to have that unit. */
  private readonly ways = new Map<string, Keep[][]>();

  constructor(private readonly sizeOf: (unitId: string | null) => number) {}

  acknowledge(step: Step) {
    if (step.typed) append(this.typed, step.typed.entryId, step.typed);
    for (const [was, row] of changesIn(step)) {
      if (row.table !== 'trackers' || row.erasure || !was || step.returns) continue;
      const [from, to] = [was, row].map((one) => fieldsIn(one).unitId);
      if (from === to) continue;
      const seen = new Set(step.before.filter(({ table }) => table === 'entries').map(numberIn));
      const keep = step.kept ? [{ trackerIds: step.kept, from, to, seen }] : [];
      this.keeps.push(...keep);
      this.ways.set(`${row.id} ${from}`, this.waysTo(was));
      append(this.ways, `${row.id} ${to}`, ...this.waysTo(was).map((way) => [...way, ...keep]));
    }
  }

  check(rows: Row[], readings: Reading[]) {
    for (const { entryId, kind, value, unitId } of readings) {
      const entry = rows.find(({ table, id }) => table === 'entries' && id === entryId)!;
      const amount = value * this.sizeOf(unitId);
      const isMeant = (typed: Reading) =>
        typed.kind === kind &&
        this.factorsFor(entry, rows).some(
          (factor) => Math.abs(typed.value * this.sizeOf(typed.unitId) * factor - amount) <= amount * 1e-9,
        );
      assert.ok(
        this.typed.get(entryId)!.some(isMeant),
        `entries/${entryId} reads as a ${kind} of ${value} ${unitId}, which nobody meant`,
      );
    }
  }

  private waysTo = (tracker: Row) => this.ways.get(`${tracker.id} ${fieldsIn(tracker).unitId}`) ?? [[]];

  /** What the entry's amount may have been multiplied by. */
  private factorsFor(entry: Row, rows: Row[]): number[] {
    const { trackerId, unitId } = fieldsIn(entry);
    const trackers = rows.filter(({ table }) => table === 'trackers');
    // A stand-in takes over from whichever version of the tracker some device still had.
    if (isMadeByApp(trackerId)) return this.products([], this.keeps);
    const covers = (keep: Keep) => keep.trackerIds.includes(trackerId);
    const waysOf = (tracker: Row) =>
      tracker.erasure ? [this.keeps.filter((keep) => keep.trackerIds.includes(tracker.id))] : this.waysTo(tracker);
    const holders = trackers.filter((tracker) => waysOf(tracker).flat().some(covers));
    if (holders.length !== 1 || holders[0].erasure)
      return this.products([], [...new Set(holders.flatMap(waysOf).flat())].filter(covers));

    return this.waysTo(holders[0]).flatMap((way) => {
      const keeps = way.filter(covers);
      // A user who saw the number in the unit being replaced meant it. Any other goes by when it was written.
      const unsure = keeps.findIndex(
        ({ seen, from }, index) => !seen.has(numberIn(entry)) || from !== (keeps[index - 1]?.to ?? unitId),
      );
      return unsure < 0 ? this.products(keeps, []) : this.products(keeps.slice(0, unsure), keeps.slice(unsure));
    });
  }

  private products(sure: Keep[], possible: Keep[]): number[] {
    const ratio = ({ from, to }: Keep) => this.sizeOf(to) / this.sizeOf(from);
    const base = sure.reduce((product, keep) => product * ratio(keep), 1);
    return possible.reduce((all, keep) => [...all, ...all.map((product) => product * ratio(keep))], [base]);
  }
}
