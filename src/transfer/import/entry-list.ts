import { MINUTE, type Moment } from '@/lib/time/days';
import type { UnitChoice } from '@/lib/units/custom';
import type { KeptFiles } from '@/platform/files/types';
import { RECORDS_PER_BATCH } from '@/sync/limits';

import type { RowMoment } from './moments';
import { Sorter } from './sorter';
import type { Target } from './targets';
import type { Reading } from './values';

export interface ListedEntry extends Moment, Omit<Reading, 'fingerprint'> {
  /** Counts from 0 in the file's order. */
  place: number;
  line: number;
  note: string;
  /**
   * The row's time, tracker, value and rank among identical rows. A time with no offset counts as it is written, so
   * that the key is the same in every zone. It comes first, so that the index grows at its end.
   */
  key: string;
}

type Row = [
  at: number,
  place: number,
  line: number,
  utcOffset: number,
  keyOffset: number,
  target: number,
  unit: number,
  value: Reading['value'],
  fingerprint: string,
  note: string,
];

/** A run is full at either of these. */
const A_RUN = { entries: 50_000, characters: 4_000_000 };

export const timeInKey = (key: string): number => Number(key.slice(0, key.indexOf(':')));
export const valueInKey = (key: string): string => key.slice(key.indexOf(':'), key.lastIndexOf(':'));

/** Given the rows in order of time, it tells how many identical ones came before each. */
function ranker(): (at: number, fingerprint: string) => number {
  let [lastAt, first] = [NaN, ''];
  let counts: Map<string, number> | undefined;
  return (at, fingerprint) => {
    if (at !== lastAt) {
      [lastAt, first, counts] = [at, fingerprint, undefined];
      return 0;
    }
    counts ??= new Map([[first, 1]]);
    const rank = counts.get(fingerprint) ?? 0;
    counts.set(fingerprint, rank + 1);
    return rank;
  };
}

/** A file's entries. However many there are, only the last run of them is in memory. */
export class EntryList {
  size = 0;
  private readonly sorter: Sorter<Row>;
  private readonly targetNumbers: Map<Target, number>;
  private readonly unitNumbers = new Map<unknown, number>();
  private readonly units: UnitChoice[] = [];
  private run = { entries: 0, characters: 0 };

  constructor(
    scratch: KeptFiles,
    private readonly targets: readonly Target[],
  ) {
    this.sorter = new Sorter(scratch, (a, b) => a[0] - b[0] || a[1] - b[1]);
    this.targetNumbers = new Map(targets.map((target, number) => [target, number]));
  }

  add(line: number, { at, utcOffset, zoned }: RowMoment, reading: Reading, note: string): void {
    const [target, unit] = [this.targetNumbers.get(reading.target)!, this.numberOf(reading.unit)];
    const keyOffset = zoned ? 0 : utcOffset;
    this.sorter.add([
      at,
      this.size++,
      line,
      utcOffset,
      keyOffset,
      target,
      unit,
      reading.value,
      reading.fingerprint,
      note,
    ]);
    this.run.entries++;
    this.run.characters += note.length + (typeof reading.value === 'string' ? reading.value.length : 0);
  }

  /** Call it between groups of `add`. */
  async keepSmall(): Promise<void> {
    if (this.run.entries < A_RUN.entries && this.run.characters < A_RUN.characters) return;
    await this.sorter.spill();
    this.run = { entries: 0, characters: 0 };
  }

  /** The wanted entries, oldest first, as many at a time as one turn at the database takes. */
  async *batches(isWanted: (entry: ListedEntry) => boolean = () => true): AsyncGenerator<ListedEntry[]> {
    const rankOf = ranker();
    let batch: ListedEntry[] = [];
    for await (const rows of this.sorter.sorted()) {
      for (const [at, place, line, utcOffset, keyOffset, target, unit, value, fingerprint, note] of rows) {
        const key = `${at + keyOffset * MINUTE}:${fingerprint}:${rankOf(at, fingerprint)}`;
        const entry = {
          at,
          utcOffset,
          place,
          line,
          target: this.targets[target],
          unit: this.units[unit],
          value,
          note,
          key,
        };
        if (isWanted(entry) && batch.push(entry) === RECORDS_PER_BATCH) {
          yield batch;
          batch = [];
        }
      }
    }
    if (batch.length > 0) yield batch;
  }

  private numberOf(unit: UnitChoice): number {
    const identity = unit.newUnit ?? unit.unitId;
    if (!this.unitNumbers.has(identity)) this.unitNumbers.set(identity, this.units.push(unit) - 1);
    return this.unitNumbers.get(identity)!;
  }
}
