import { sum } from 'd3-array';

import { changeCells } from '@/actions/cells';
import { perApp, type App } from '@/context/app';
import { formatContextOf, translate } from '@/context/language';
import { useLayout } from '@/context/layout';
import { ask } from '@/context/questions';
import { loadReadingsAround } from '@/db/repos/meters';
import { loadStoredCells } from '@/db/repos/week';
import { serialQueue } from '@/lib/async/serial-queue';
import { groupBy } from '@/lib/collections';
import { holdsText } from '@/lib/kinds';
import { clipped } from '@/lib/text/letters';
import { Problem } from '@/lib/text/problem';
import { calendarNow } from '@/lib/time/calendar';
import { noonOf } from '@/lib/time/days';
import { cellName, describeCellValue } from '@/lib/week/cells';
import type { CellText } from '@/lib/week/copy';
import {
  adding,
  clearing,
  planTexts,
  replacing,
  skipping,
  ticking,
  type CellChange,
  type PlannedCell,
} from '@/lib/week/plans';
import { readingWarnings } from '@/lib/week/readings';
import { entryCount, type CellRef, type StoredCell } from '@/lib/week/rows';
import { describeTyped, readCell, splitPlus, type SheetFormat, type TypedLog } from '@/lib/week/typing';

import { confirmMeterReading } from './confirm-entry';
import { commit } from './perform';
import { showRefusal } from './refusals';

const LONGEST_QUOTE = 40;

type Step = 'type' | 'tick' | 'skip' | 'clear' | 'fill' | 'paste';

/** Each change is planned from what the one before it left, however fast the keys come. */
const inTurn = perApp(() => serialQueue());

/** Gives undefined if the work was refused, which is then said in the notice bar. */
function withStoredCells<Result>(
  app: App,
  refs: readonly CellRef[],
  work: (cells: StoredCell[], format: SheetFormat) => Result | Promise<Result>,
): Promise<Result | undefined> {
  const { store } = app;
  return inTurn(app)(async () => {
    const format = formatContextOf(store.catalog);
    const calendar = calendarNow(store.catalog, store.clock, format.locale);
    return work(await store.read((reader) => loadStoredCells(reader, refs, calendar)), {
      ...format,
      today: calendar.today,
    });
  }).catch((error: unknown) => void showRefusal(error));
}

/** One step to undo. A single new entry shows in its cell, and anything more is told in a notice. */
function write(app: App, step: Step, changes: readonly CellChange[], told?: string): Promise<void> {
  const isQuiet = changes.length === 1 && !changes[0].edits && !changes[0].removeIds?.length;
  const notice = (): string => told ?? translate('week.done.changed', { count: changes.length });
  return commit(app, {
    name: { key: `week.steps.${step}` },
    write: (tx) => changeCells(tx, changes),
    // A touch screen has no key for Undo.
    notice: isQuiet && useLayout.getState().dense ? undefined : notice,
  });
}

/** "Water, Wed, Oct 28: 6 cups", for a change to one cell. */
const tell = (format: SheetFormat, cells: readonly CellRef[], what: string): string | undefined =>
  cells.length === 1 ? `${cellName(format, cells[0], format.today)}: ${what}` : undefined;

function clear(app: App, cells: readonly StoredCell[], format: SheetFormat): Promise<void> {
  const filled = cells.filter(({ entries, judgement }) => entries.length > 0 || judgement.dayOff === 'skipped');
  const count = sum(filled, ({ entries, bucket }) => (entries.length > 0 ? entryCount(bucket) : 0));
  return write(app, 'clear', filled.map(clearing), count > 0 ? format.t('entries.deleted', { count }) : undefined);
}

function skip(app: App, cells: readonly StoredCell[], format: SheetFormat): Promise<void> {
  const changes = skipping(cells);
  return write(
    app,
    'skip',
    changes,
    tell(format, changes, format.t(changes[0]?.skips ? 'week.cell.skipped' : 'week.cell.empty')),
  );
}

export const clearCells = (app: App, refs: readonly CellRef[]): Promise<void> =>
  withStoredCells(app, refs, (cells, format) => clear(app, cells, format));

export const skipCells = (app: App, refs: readonly CellRef[]): Promise<void> =>
  withStoredCells(app, refs, (cells, format) => skip(app, cells, format));

export const tickCells = (app: App, refs: readonly CellRef[]): Promise<void> =>
  withStoredCells(app, refs, (cells, format) => {
    const changes = ticking(cells);
    return write(
      app,
      'tick',
      changes,
      tell(format, changes, format.t(changes[0]?.removeIds ? 'week.cell.empty' : 'common.yes')),
    );
  });

async function logToCell(
  app: App,
  format: SheetFormat,
  cell: StoredCell,
  typed: TypedLog,
  way: 'add' | 'replace' | 'ask',
): Promise<boolean> {
  const { t, today } = format;
  const { row, day } = cell;
  const [name, count] = [cellName(format, cell, today), entryCount(cell.bucket)];
  const [before, after] = [describeCellValue(format, row, cell), describeTyped(format, row, typed)].map((value) =>
    clipped(value, LONGEST_QUOTE),
  );
  const chosen =
    way === 'ask'
      ? await ask({
          title: t('week.several.title', { count }),
          message: `${name}: ${before}`,
          answers: [
            { value: 'add', label: t('week.several.add', { value: after }) },
            { value: 'replace', label: t('week.several.replace', { count }) },
          ],
        })
      : way;
  if (!chosen) return false;

  const change = (chosen === 'add' ? adding : replacing)(cell, typed);
  const moment = change.edits ? cell.entries[0] : day === today ? undefined : noonOf(day, app.store.clock);
  const reading = { ...typed.values[0], trackerId: row.tracker.id, moment };
  if (!(await confirmMeterReading(app, reading, change.edits?.[0].id))) return false;
  const told = chosen === 'add' ? tell(format, [cell], after) : t('week.done.replaced', { cell: name, before, after });
  await write(app, 'type', [change], told);
  return true;
}

/**
 * Saves what was typed in a cell that then showed `seen` entries. Only a lone entry that the user saw is corrected without
 * a question, and never a note. Gives undefined if it failed, and false if the user thought better of it.
 */
export const typeInCell = (app: App, ref: CellRef, typedText: string, seen: number): Promise<boolean | undefined> =>
  withStoredCells(app, [ref], async ([cell], format) => {
    const { text, adds } = splitPlus(typedText);
    const typed = readCell(format, cell, text);
    if (typed.action === 'refuse') throw new Problem(typed.problem.key, typed.problem.params);
    if (typed.action !== 'log') return (typed.action === 'skip' ? skip : clear)(app, [cell], format).then(() => true);
    const isCorrection = seen === 1 && entryCount(cell.bucket) === 1 && !holdsText(cell.row.tracker);
    return logToCell(
      app,
      format,
      cell,
      typed,
      adds || cell.entries.length === 0 ? 'add' : isCorrection ? 'replace' : 'ask',
    );
  });

async function withMeterWarnings({ store }: App, format: SheetFormat, plan: PlannedCell[]): Promise<PlannedCell[]> {
  const readings = plan.filter(({ cell, change }) => change && cell.row.tracker.meter);
  const warnings = new Map<PlannedCell, string>();
  for (const [meter, planned] of groupBy(readings, ({ cell }) => cell.row.tracker)) {
    const days = planned.map(({ cell }) => cell.day);
    const span = { from: Math.min(...days), to: Math.max(...days) };
    const stored = await store.read((reader) => loadReadingsAround(reader, meter, span));
    for (const [one, warning] of readingWarnings(format, meter, planned, stored)) warnings.set(one, warning);
  }
  return plan.map((one) => ({ ...one, warning: warnings.get(one) }));
}

export const planCells = (app: App, texts: readonly CellText[]): Promise<PlannedCell[] | undefined> =>
  withStoredCells(app, texts, (cells, format) => withMeterWarnings(app, format, planTexts(format, texts, cells)));

export const applyPlan = (app: App, step: 'fill' | 'paste', plan: readonly PlannedCell[]): Promise<void> =>
  withStoredCells(app, [], () =>
    write(
      app,
      step,
      plan.flatMap(({ change }) => change ?? []),
    ),
  );
