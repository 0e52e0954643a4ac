import type { Tracker } from '@/lib/catalog';
import { asMeant, entryValue, meantUnitId, optionOf } from '@/lib/catalog/values';
import { kindOf } from '@/lib/kinds';
import { editableNumber } from '@/lib/numbers/format';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import type { Translate } from '@/lib/text/problem';
import { escapeSpreadsheetText } from '@/lib/text/spreadsheet';
import { wallTime } from '@/lib/time/days';
import { unitLabel } from '@/lib/units/format';

import { describeEntry } from './describe';

/** An entry's value as files hold it: in the unit that it was logged in, and with an option's label for its id. */
export function exportedValue(tracker: Tracker, entry: Entry): number | boolean | string | null {
  if (entry.value !== null) return kindOf(tracker).exported(entry.value);
  return optionOf(tracker, entry.optionId)?.label ?? entry.color ?? entry.text;
}

/** The headings of `entryCells` and of the tracker's name after them, by which an import knows copied entries. */
export const entryHeadings = (t: Translate): string[] =>
  (['date', 'time', 'value', 'unit', 'note', 'tracker'] as const).map((column) => t(`table.columns.${column}`));

/** Date, time, value, unit and note, written so that a spreadsheet of this region reads each as what it is. */
export function entryCells(format: FormatContext, tracker: Tracker, entry: Entry): string[] {
  const { catalog, locale } = format;
  const [date, time] = new Date(wallTime(entry)).toISOString().split('T');
  const inTrackerUnit = entryValue(catalog, tracker, entry);
  const unit = catalog.units.get(inTrackerUnit === null ? meantUnitId(catalog, entry) : tracker.unitId);
  const exported = exportedValue(tracker, asMeant(catalog, entry));
  const value =
    typeof exported === 'number'
      ? editableNumber(inTrackerUnit ?? exported, locale)
      : escapeSpreadsheetText(describeEntry(format, tracker, entry));
  return [
    date,
    time.slice(0, 5),
    value,
    unit ? escapeSpreadsheetText(unitLabel(unit, locale)) : '',
    escapeSpreadsheetText(entry.note ?? ''),
  ];
}
