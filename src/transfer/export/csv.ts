import { strToU8 } from 'fflate';

import { loadSessionsOf, notesOf } from '@/db/repos/notes';
import type { Tracker } from '@/lib/catalog';
import { amountIn, asMeant, offeredOptions } from '@/lib/catalog/values';
import { findCheckin } from '@/lib/checkins/checkins';
import { exportedValue } from '@/lib/entries/cells';
import { hasSetting, hasSource, scaleTopOf, stylesFor } from '@/lib/kinds';
import { editableNumber } from '@/lib/numbers/format';
import { withoutNoise } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import { picked } from '@/lib/records/merge-rules';
import { withoutDefaults } from '@/lib/records/version';
import type { FormatContext } from '@/lib/text/format-context';
import type { Region } from '@/lib/text/locale';
import { escapeSpreadsheetText } from '@/lib/text/spreadsheet';
import { withUnitsReplaced } from '@/lib/units/change';
import { unitLabel } from '@/lib/units/format';
import type { Unit } from '@/lib/units/types';
import type { Write } from '@/platform/files/types';

import { CARRIED_FIELDS, CSV_COLUMNS, OWN_UNIT, type CsvSettings } from './csv-format';
import { isoOffset, isoWallTime, visitEntries, type ExportJob } from './entries';

type Row = Record<(typeof CSV_COLUMNS)[number], string>;

/** Without it, Excel reads UTF-8 as the region's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Enough of a session's id to tell it from the others of its second. */
const RUN_LETTERS = 8;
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
function portableUnitId({ catalog, locale }: FormatContext, unit: Unit): string {
  if (!unit.custom) return unit.id;
  const preset = [catalog.units.get(unit.size?.unitId ?? null), ...catalog.units.offered].find(
    (other) => other && !other.custom && other.dimension === unit.dimension,
  );
  const size = preset && amountIn(catalog, { value: 1, unitId: unit.id }, preset.id);
  return size ? `${withoutNoise(size)} ${preset.id} ${unitLabel(unit, locale)}` : '';
}

function settingsCell(formatContext: FormatContext, tracker: Tracker): string {
  const portable = {
    ...tracker,
    ...(tracker.unitId && withUnitsReplaced(tracker, new Map([[tracker.unitId, OWN_UNIT]]))),
  };
  const unit = formatContext.catalog.units.get(tracker.unitId);
  const pair = formatContext.catalog.pairs.find(({ first, second }) => [first.id, second.id].includes(tracker.id));
  const settings: CsvSettings = {
    ...(hasSetting(tracker, 'unit') && {
      unit: unit ? unitLabel(unit, formatContext.locale) : '',
      unitId: unit ? portableUnitId(formatContext, unit) : '',
    }),
    ...(hasSetting(tracker, 'options') && { options: offeredOptions(tracker).map(({ label }) => label) }),
    ...(pair && { half: { notation: pair.notation, place: pair.first.id === tracker.id ? 0 : 1 } }),
    ...picked(withoutDefaults('tracker', portable), CARRIED_FIELDS),
  };
  return textCell(JSON.stringify(settings));
}

function rowOf(formatContext: FormatContext, tracker: Tracker, entry: Entry, note: string, checkinId?: string): Row {
  const { catalog, locale } = formatContext;
  const meant = asMeant(catalog, entry);
  const unit = catalog.units.get(meant.unitId);
  const checkin = findCheckin(catalog, checkinId);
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
    unit_id: unit ? textCell(portableUnitId(formatContext, unit)) : '',
    stars: String(scaleTopOf(tracker) ?? ''),
    style: stylesFor(tracker).length > 1 ? tracker.captureStyle : '',
    blank_days: tracker.blankDays ?? '',
    overnight: String(tracker.overnight ?? ''),
    checkin: checkin ? textCell(checkin.name) : '',
    // The sign keeps a spreadsheet from reading it as a number.
    checkin_run: checkin ? `#${entry.sessionId!.replace(/\W/g, '').slice(-RUN_LETTERS)}` : '',
    settings: '',
  };
}

/** One row for each entry, in the value and unit that it was logged in. */
export async function writeCsv(job: ExportJob, write: Write): Promise<void> {
  const separator = separatorIn(job.formatContext.locale);
  const line = (cells: readonly string[]): string => `${cells.join(separator)}\r\n`;
  await write(strToU8(BYTE_ORDER_MARK + line(CSV_COLUMNS)));
  let previous: Tracker | undefined;
  await visitEntries(job, async (tracker, entries) => {
    const sessions = await job.store.read((reader) => loadSessionsOf(reader, entries));
    const rows = entries.map((entry, index) =>
      rowOf(job.formatContext, tracker, entry, notesOf(entry, sessions[index]).join('\n'), sessions[index]?.checkinId),
    );
    if (tracker !== previous) rows[0].settings = settingsCell(job.formatContext, tracker);
    previous = tracker;
    await write(strToU8(rows.map((row) => line(CSV_COLUMNS.map((column) => row[column]))).join('')));
  });
}
