import { least } from 'd3-array';
import { strFromU8, strToU8 } from 'fflate';

import { inBatches } from '@/lib/collections';
import { Problem } from '@/lib/text/problem';
import type { KeptFiles } from '@/platform/files/types';
import { oneAhead } from '@/sync/one-ahead';

type Page<Row> = () => Promise<Row[]>;

/** As many as the largest file has runs, so that a page of each takes no more memory than one run. */
const PAGES_A_RUN = 50;

/** It never fails: what it leaves goes the next time. */
export async function clearRuns(scratch: KeptFiles): Promise<void> {
  const files = await scratch.list().catch(() => []);
  await Promise.allSettled(files.map(({ name }) => scratch.remove(name)));
}

/** Puts rows in order without holding them all: sorted runs wait in files, and are merged as they are read. */
export class Sorter<Row> {
  private held: Row[] = [];
  private readonly runs: Page<Row>[][] = [];

  constructor(
    private readonly scratch: KeptFiles,
    /** No two rows may be equal by it. */
    private readonly order: (a: Row, b: Row) => number,
  ) {}

  /** The row has to survive as JSON. */
  add(row: Row): void {
    this.held.push(row);
  }

  /** Moves the rows that are held out of memory. */
  async spill(): Promise<void> {
    const name = `run-${this.runs.length}`;
    const ends = [0];
    const writing = this.scratch.write(name, async (write) => {
      for (const rows of this.heldPages()) {
        const bytes = strToU8(JSON.stringify(rows));
        ends.push(ends[ends.length - 1] + bytes.length);
        await write(bytes);
      }
    });
    await writing.catch((cause: unknown) => {
      throw new Problem('storage.full', undefined, { cause });
    });
    const file = (await this.scratch.list()).find((one) => one.name === name)!;
    this.runs.push(
      ends.slice(1).map((end, page) => async () => JSON.parse(strFromU8(await file.read(ends[page], end)))),
    );
    this.held = [];
  }

  async *sorted(): AsyncGenerator<Row[]> {
    const lastRun = this.heldPages().map((rows) => async () => rows);
    let runs = [...this.runs, lastRun].map((pages) => ({
      unread: pages.length,
      readNext: oneAhead(pages, (page) => page()),
      rows: [] as Row[],
    }));
    for (;;) {
      for (const run of runs) if (run.rows.length === 0 && run.unread-- > 0) run.rows = await run.readNext();
      runs = runs.filter(({ rows }) => rows.length > 0);
      // Up to the end of the page that ends first, no unread row can come in between.
      const last = least(
        runs.map(({ rows }) => rows[rows.length - 1]),
        this.order,
      );
      if (last === undefined) return;
      const due = runs.flatMap(({ rows }) => {
        const later = rows.findIndex((row) => this.order(row, last) > 0);
        return rows.splice(0, later < 0 ? rows.length : later);
      });
      yield due.sort(this.order);
    }
  }

  private heldPages(): Row[][] {
    return [...inBatches(this.held.sort(this.order), Math.ceil(this.held.length / PAGES_A_RUN))];
  }
}
