import { inputFor } from '@/lib/capture/draft';
import { entryValue } from '@/lib/catalog/values';
import { valueForKind } from '@/lib/entries/rules';
import { kindOf, measureOf, setsOwnTime, takesAmounts } from '@/lib/kinds';
import { editableNumber } from '@/lib/numbers/format';
import type { FormatContext } from '@/lib/text/format-context';
import { escapeSpreadsheetText, tabSeparated } from '@/lib/text/spreadsheet';
import { isoDate } from '@/lib/time/days';
import { joinParts, shownAmount } from '@/lib/units/format';

import { cellParts } from './cells';
import { unitOfRow, type CellRef, type DayCell, type Sheet, type SheetRow } from './rows';
import { cellAt, cellCount, placesIn, type CellRange, type Way } from './selection';

/** A text that is to go into a cell. It is never blank. */
export interface CellText extends CellRef {
  text: string;
}

const holdsWords = ({ tracker }: SheetRow): boolean => kindOf(tracker).field !== 'value';

/** A cell as a spreadsheet of this region takes it, and as `readCell` reads it back. */
export function cellText(format: FormatContext, row: SheetRow, cell: DayCell): string {
  const { tracker, pair } = row;
  const parts = cellParts(format, row, cell);
  if (!parts) return cell.judgement.dayOff === 'skipped' ? format.t('week.cell.skipped') : '';
  if (measureOf(tracker) === 'yes') return format.t(cell.judgement.isDone ? 'common.yes' : 'common.no');
  if (pair || holdsWords(row)) return parts.figure;
  const amount = cell.last ? entryValue(format.catalog, tracker, cell.last) : cell.bucket.value;
  // A bare "07:15" could be read back as the evening, and a number in a stray unit as one in the row's.
  if (amount === null || setsOwnTime(tracker)) return joinParts(parts);
  return editableNumber(amount, format.locale, 'typed');
}

/** What a cell opens with for editing. A duration is "6:15", where a spreadsheet gets 6.25. */
export function editedText(format: FormatContext, row: SheetRow, cell: DayCell): string {
  const {
    catalog: { units },
    locale,
  } = format;
  const { tracker, pair } = row;
  if (pair || cell.last || !takesAmounts(tracker) || cell.bucket.value === null) return cellText(format, row, cell);
  const value = shownAmount(cell.bucket.value, units.get(tracker.unitId));
  return inputFor(tracker, valueForKind(tracker, { value }), { units, locale });
}

/** "Weight (kg)". */
function headingOf(format: FormatContext, row: SheetRow): string {
  const unit = unitOfRow(format, row);
  return escapeSpreadsheetText(unit ? `${row.name} (${unit})` : row.name);
}

/** A range for the clipboard. The whole sheet takes its names and dates along. */
export function copiedText(format: FormatContext, { rows, days }: Sheet, cells: CellRange): string {
  const lines = rows.slice(cells.top, cells.bottom + 1).map((row) =>
    row.cells.slice(cells.left, cells.right + 1).map((cell) => {
      const text = cellText(format, row, cell);
      return /^-[\d.,]+$/.test(text) ? text : escapeSpreadsheetText(text);
    }),
  );
  if (rows.length === 1 || cellCount(cells) < rows.length * days.length) return tabSeparated(lines);
  const named = lines.map((line, index) => [headingOf(format, rows[index]), ...line]);
  return tabSeparated([[format.t('week.tracker'), ...days.map(isoDate)], ...named]);
}

/** The range's first column carried across it as far as today, or its first row carried down. */
export function filledTexts(format: FormatContext, sheet: Sheet, cells: CellRange, way: Way): CellText[] {
  const rest = way === 'across' ? { ...cells, left: cells.left + 1 } : { ...cells, top: cells.top + 1 };
  return placesIn(rest).flatMap((place) => {
    const source = sheet.rows[way === 'across' ? place.row : cells.top];
    const text = cellText(format, source, source.cells[way === 'across' ? cells.left : place.column]);
    const cell = cellAt(sheet, place);
    return text && cell.day <= sheet.today ? { ...cell, text } : [];
  });
}
