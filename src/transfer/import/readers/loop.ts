import { unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';

import type { Goal } from '@/lib/records';
import { freeName, nameKey } from '@/lib/text/names';
import { Problem } from '@/lib/text/problem';

import { headerKey } from '../columns';
import { MAX_UNPACKED_MEGABYTES, MEGABYTE } from '../limits';
import { readRows, type Parser, type Row } from '../rows';
import { decodeText } from '../text';
import type { ImportFile, Series } from '../types';
import { itemMaker } from './table';

const HABITS = /(?:^|\/)Habits\.csv$/;
/** A folder's name loses whatever isn't ASCII, so only its number tells the habit. */
const CHECKMARKS = /(?:^|\/)(\d{3})(?: [^/]*)?\/Checkmarks\.csv$/;

// Before version 2.3.1 these words were written as numbers.
const LOGGED = new Map([
  ['YES_MANUAL', '2'],
  ['NO', '0'],
]);
const NOT_LOGGED = ['YES_AUTO', '1', 'SKIP', '3', 'UNKNOWN', '-1'];
const GOAL_PERIODS = new Map<number, Goal['per']>([
  [1, 'day'],
  [7, 'week'],
  [30, 'month'],
  [31, 'month'],
]);

function unpack(bytes: Uint8Array): Unzipped {
  let unpacked = 0;
  const filter = ({ name, size, originalSize }: UnzipFileInfo): boolean => {
    if (/^(?:xl\/|content\.xml$|Index\/)/.test(name)) throw new Problem('importing.problem.workbook');
    if (!HABITS.test(name) && !CHECKMARKS.test(name)) return false;
    unpacked += Math.max(size, originalSize);
    if (unpacked > MAX_UNPACKED_MEGABYTES * MEGABYTE)
      throw new Problem('importing.problem.unpacksTooLarge', { max: MAX_UNPACKED_MEGABYTES });
    return true;
  };
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw cause instanceof Problem ? cause : new Problem('importing.problem.damagedZip', undefined, { cause });
  }
}

function goalOf(field: (key: string) => string, measured: boolean): Series['goal'] {
  const per = GOAL_PERIODS.get(Number(field('frequencydenominator') || field('interval')));
  const value = Number(measured ? field('targetvalue') : field('frequencynumerator') || field('numrepetitions'));
  const direction = field('targettype') === 'AT_MOST' ? 'atMost' : 'atLeast';
  return per && value > 0 && Number.isFinite(value) ? { value, direction, per } : undefined;
}

function valueOf(written: string, measured: boolean): string {
  const code = LOGGED.get(written) ?? written;
  if (measured) return /^\d+$/.test(code) ? String(Number(code) / 1000) : code;
  return code === '2' ? 'yes' : code;
}

export async function openLoop(bytes: Uint8Array, parser: Parser): Promise<ImportFile> {
  const files = await Promise.all(
    Object.entries(unpack(bytes)).map(async ([name, content]) => [name, await decodeText(content)]),
  );
  const list = files.find(([name]) => HABITS.test(name));
  if (!list) throw new Problem('importing.problem.otherZip');
  const [header, ...listed] = [...readRows(parser, list[1], ',')].flat();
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
      goal: goalOf(field, measured),
      hidden: field('archived') === 'true',
    };
    return { series, text, measured, unit: field('unit') };
  });

  const makeItem = itemMaker([]);
  const isEntry = ({ cells }: Row): boolean => cells[0] !== 'Date' && !NOT_LOGGED.includes(cells[1]);
  return {
    format: 'loop',
    columns: [],
    *read() {
      for (const [place, { series, text, measured, unit }] of habits.entries()) {
        for (const rows of readRows(parser, text, ',')) {
          const items = rows.filter(isEntry).map((row) => {
            const [date, value = '', ...note] = row.cells;
            return { ...makeItem(row, series, valueOf(value, measured)), date, unit, note: note.join(', ') };
          });
          yield { items, share: (place + 1) / habits.length };
        }
      }
    },
  };
}
