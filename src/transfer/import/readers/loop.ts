import type { Goal } from '@/lib/records';
import { LONGEST_INTERVAL } from '@/lib/records/goals';
import { freeName, nameKey } from '@/lib/text/names';
import { Problem } from '@/lib/text/problem';
import { OWN_UNIT } from '@/transfer/export/csv-format';

import { readRows } from '../files/rows';
import { decodeText } from '../files/text';
import type { ZipParts } from '../files/zip';
import { headerKey } from '../tables/headers';
import type { Chunk, ImportFile, Series } from '../types';
import { loopItem } from './loop-codes';
import { rowOf } from './table';

const HABITS = /(?:^|\/)Habits\.csv$/;
/** A folder's name loses whatever isn't ASCII, so only its number tells the habit. */
const CHECKMARKS = /(?:^|\/)(\d{3})(?: [^/]*)?\/Checkmarks\.csv$/;

export const isLoopPart = (name: string): boolean => HABITS.test(name) || CHECKMARKS.test(name);

const GOAL_PERIODS = new Map<number, Goal['per']>([
  [1, 'day'],
  [7, 'week'],
  [30, 'month'],
  [31, 'month'],
  [365, 'year'],
]);

/** Loop has a habit done so many times in so many days. Where those make no calendar period, they are spaced evenly. */
function planOf(field: (key: string) => string, measured: boolean): Series['settings'] {
  const times = Number(field('frequencynumerator') || field('numrepetitions'));
  const days = Number(field('frequencydenominator') || field('interval'));
  const [per, every] = [GOAL_PERIODS.get(days), Math.round(days / times)];
  if (!per) return every > 1 && every <= LONGEST_INTERVAL ? { schedule: { every, unit: 'day' } } : {};
  const value = measured ? Number(field('targetvalue')) : times;
  const direction = field('targettype') === 'AT_MOST' ? 'atMost' : 'atLeast';
  // A yes/no is due every day as it is.
  const hasGoal = value > 0 && Number.isFinite(value) && (measured || days > times);
  return hasGoal ? { goal: { value, unitId: OWN_UNIT, direction, per } } : {};
}

export async function openLoop(parts: ZipParts): Promise<ImportFile> {
  const { Papa } = await import('../files/libraries');
  const files = await Promise.all(
    Object.entries(parts).map(async ([name, content]) => [name, await decodeText(content)]),
  );
  const list = files.find(([name]) => HABITS.test(name));
  if (!list) throw new Problem('importing.problem.otherZip');
  const [header, ...listed] = [...readRows(Papa, list[1], ',')].flat();
  const keys = header?.cells.map(headerKey) ?? [];
  const byPosition = new Map(files.map(([name, content]) => [Number(CHECKMARKS.exec(name)?.[1] ?? -1), content]));
  const ids = new Set<string>();

  const habits = listed.flatMap(({ cells }) => {
    const field = (key: string): string => cells[keys.indexOf(key)] ?? '';
    const position = Number(field('position'));
    const text = byPosition.get(position);
    if (text === undefined) return [];
    byPosition.delete(position);
    const measured = field('type') ? ['NUMERICAL', '1'].includes(field('type')) : /^[\d-]+,\d{2,}/m.test(text);
    // Loop lets two habits share a name.
    const name = freeName(field('name') || field('position'), (key) => ids.has(key));
    ids.add(nameKey(name));
    const series: Series = {
      id: nameKey(name),
      name,
      kind: measured ? 'number' : 'yesno',
      aggregation: 'sum',
      settings: { ...planOf(field, measured), hidden: field('archived') === 'true' },
    };
    return { series, text, measured, unit: field('unit') };
  });

  function* read(): Generator<Chunk> {
    for (const [place, { series, text, measured, unit }] of habits.entries()) {
      for (const some of readRows(Papa, text, ',')) {
        const rows = some.flatMap(({ line, cells: [date, cell = '', ...words] }): Chunk['rows'] => {
          if (date === 'Date') return [];
          const [item, note] = [loopItem(series, cell, measured, unit), words.join(', ')];
          const losesNote = note !== '' && (!item || item.isSkip);
          return [
            ...(item ? [rowOf(line, date, [item], note)] : []),
            ...(losesNote ? [{ line, tracker: series.name, reason: { key: 'importing.row.onlyNote' } } as const] : []),
          ];
        });
        yield { rows, share: (place + 1) / habits.length };
      }
    }
  }
  return { shape: 'loop', contents: () => ({ format: 'loop', tables: [], captions: [], read }) };
}
