import { strToU8 } from 'fflate';

import { loadNotes } from '@/db/repos/exports';
import type { Tracker } from '@/lib/catalog';
import { amountIn, asMeant } from '@/lib/catalog/values';
import { exportedValue } from '@/lib/entries/facts';
import { hasSetting, hasSource, scaleTopOf, stylesFor } from '@/lib/kinds';
import { editableNumber } from '@/lib/numbers/format';
import { withoutNoise } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import type { Region } from '@/lib/text/locale';
import { escapeSpreadsheetText } from '@/lib/text/spreadsheet';
import { unitLabel } from '@/lib/units/format';
import type { Unit } from '@/lib/units/types';
import type { Write } from '@/platform/files/types';

import { isoOffset, isoWallTime, visitEntries, type ExportJob } from './entries';

const COLUMNS = [
  'tracker',
  'timestamp',
  'value',
  'unit',
  'note',
  'utc_offset',
  'kind',
  'aggregation',
  'unit_id',
  'stars',
  'style',
  'blank_days',
  'overnight',
] as const;

type Row = Record<(typeof COLUMNS)[number], string>;

/** Without it, Excel reads UTF-8 as the region's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const POINT_REGIONS_WITH_SEMICOLONS = ['CH', 'LI'];

/** What Excel splits a line at, in a region. */
const separatorIn = ({ decimalMark, region }: Region): string =>
  decimalMark === ',' || POINT_REGIONS_WITH_SEMICOLONS.includes(region) ? ';' : ',';

function textCell(text: string): string {
  // Escape text that already looks escaped too, so that importing can always strip one apostrophe.
  const bare = text.replace(/^'+/, '');
  const inert = escapeSpreadsheetText(bare) === bare ? text : `'${text}`;
  return /[",;\t\r\n]|^\s|\s$/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

function valueCell({ t, locale }: FormatContext, tracker: Tracker, entry: Entry): string {
  const value = exportedValue(tracker, entry);
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no').toLowerCase();
  return typeof value === 'number' ? editableNumber(value, locale) : textCell(value ?? '');
}

/** A preset's id. A custom unit's id means nothing elsewhere, so its size is written instead: "30 g scoops". */
function unitIdCell({ catalog, locale }: FormatContext, unit: Unit): string {
  if (!unit.custom) return unit.id;
  const preset = [catalog.units.get(unit.size?.unitId ?? null), ...catalog.units.offered].find(
    (other) => other && !other.custom && other.dimension === unit.dimension,
  );
  const size = preset && amountIn(catalog, { value: 1, unitId: unit.id }, preset.id);
  return size ? textCell(`${withoutNoise(size)} ${preset.id} ${unitLabel(unit, locale)}`) : '';
}

function rowOf(formatContext: FormatContext, tracker: Tracker, entry: Entry, note: string): Row {
  const { catalog, locale } = formatContext;
  const meant = asMeant(catalog, entry);
  const unit = catalog.units.get(meant.unitId);
  // Without its source, it is imported as plain numbers.
  const kind = hasSource(tracker) ? 'number' : tracker.kind;
  return {
    tracker: textCell(tracker.name),
    // With a "T", an offset or milliseconds, Excel would not show it as a date.
    timestamp: isoWallTime(entry).replace('T', ' ').slice(0, -'.000'.length),
    value: valueCell(formatContext, tracker, meant),
    unit: unit ? textCell(unitLabel(unit, locale)) : '',
    note: textCell(note),
    utc_offset: `UTC${isoOffset(entry)}`,
    kind,
    aggregation: !hasSetting({ kind }, 'aggregation') ? '' : tracker.meter ? 'meter' : tracker.aggregation,
    unit_id: unit ? unitIdCell(formatContext, unit) : '',
    stars: String(scaleTopOf(tracker) ?? ''),
    style: stylesFor(tracker).length > 1 ? tracker.captureStyle : '',
    blank_days: tracker.blankDays ?? '',
    overnight: String(tracker.overnight ?? ''),
  };
}

/** One row for each entry, in the value and unit that it was logged in. */
export async function writeCsv(job: ExportJob, write: Write): Promise<void> {
  const separator = separatorIn(job.formatContext.locale);
  const line = (cells: readonly string[]): string => `${cells.join(separator)}\r\n`;
  await write(strToU8(BYTE_ORDER_MARK + line(COLUMNS)));
  await visitEntries(job, async (tracker, entries) => {
    const notes = await job.store.read((reader) => loadNotes(reader, entries));
    const rows = entries.map((entry, index) => rowOf(job.formatContext, tracker, entry, notes[index]));
    await write(strToU8(rows.map((row) => line(COLUMNS.map((column) => row[column]))).join('')));
  });
}
