import { meantUnitId } from '@/lib/catalog/values';
import { describeEntry, unsaved } from '@/lib/entries/describe';
import { NO_VALUE } from '@/lib/entries/rules';
import { kindOf, takesAmounts } from '@/lib/kinds';
import { isolated } from '@/lib/text/direction';
import type { FormatContext } from '@/lib/text/format-context';
import { firstFew } from '@/lib/text/letters';
import type { Translate } from '@/lib/text/problem';
import { dayOf, type Moment } from '@/lib/time/days';
import { formatDay, formatTime } from '@/lib/time/format';
import { unitsWith } from '@/lib/units/custom';

import { shortened } from './cells/cells';
import type { FileEntry } from './cells/entries';
import type { Correction } from './matching/corrections';
import type { Plan } from './outcome';
import type { BadRow } from './types';

const MOST_NAMED = 12;

export const describeBadRow = ({ sheet, tracker, reason }: BadRow, t: Translate): string =>
  [sheet, tracker, t(reason.key, reason.params)].filter((part) => part !== undefined).join(': ');

/** A cell as its tracker will show it, or as it reads in another unit. */
export function describeValue(row: FileEntry, format: FormatContext, unitId = row.target.tracker.unitId): string {
  const { target, value, unit } = row;
  const { field } = kindOf(target.tracker);
  if (field === 'optionId' || field === 'text') return shortened(String(value));
  const catalog = { ...format.catalog, units: unitsWith(format.catalog, unit.newUnit ?? target.draft.newUnit) };
  const tracker = { ...target.tracker, unitId };
  return describeEntry(
    { ...format, catalog },
    tracker,
    unsaved(tracker, { ...NO_VALUE, [field]: value, unitId: unit.unitId }),
  );
}

/** "Fuel, Jan 8, 2025: 42 L → 24 L", or "Fuel, 42 L: Jan 8, 2025 → Jan 9, 2025". */
export function describeCorrection({ row, entry, of, oldNote }: Correction, format: FormatContext): string {
  const { t, locale, catalog } = format;
  // Both numbers read as the file has them.
  const tracker = { ...row.target.tracker, unitId: meantUnitId(catalog, entry) };
  const sameTime = formatTime(entry, locale) === formatTime(row, locale);
  const when = (moment: Moment): string =>
    formatDay(dayOf(moment, 0), 'shortWithYear', locale) + (sameTime ? '' : ` ${formatTime(moment, locale)}`);
  const note = (text: string): string =>
    text ? t('importing.corrected.note', { text: shortened(text) }) : t('importing.corrected.noNote');
  const was = shortened(describeEntry(format, tracker, entry));
  const now = describeValue(row, format, row.bare && !of.includes('unit') ? tracker.unitId : row.unit.unitId);
  const changes = [
    of.includes('time') && `${when(entry)} → ${when(row)}`,
    (of.includes('value') || of.includes('unit')) && `${was} → ${now}`,
    of.includes('note') && `${note(oldNote)} → ${note(row.note)}`,
  ];
  return `${isolated(tracker.name)}, ${of.includes('time') ? isolated(was) : when(entry)}: ${changes.filter(Boolean).join('; ')}`;
}

/** A sentence for each sort of thing in the file that holds data and is not imported. */
export function describeLeftOut({ contents, outcomes, badRows }: Plan, t: Translate): string[] {
  const targets = [...outcomes.keys()];
  const dropsUnit = targets.filter(
    ({ included, isNew, tracker, profile, statesUnit }) =>
      included &&
      !isNew &&
      takesAmounts(tracker) &&
      !tracker.unitId &&
      contents.format !== 'notchbook' &&
      (statesUnit || profile.units.size === 1),
  );
  const lists = {
    ...contents.leftOut,
    trackers: targets
      .filter((one) => !one.included || outcomes.get(one)!.refused > 0)
      .map(({ profile }) => profile.series.name),
    units: dropsUnit.map(({ tracker }) => tracker.name),
    totals: badRows.totals.map(String),
  };
  return [
    ...(['sheets', 'tables', 'columns', 'trackers', 'units', 'totals'] as const).flatMap((kind) => {
      const names = [...new Set(lists[kind])];
      return names.length > 0
        ? t(`importing.leftOut.${kind}`, { count: names.length, names: firstFew(names, MOST_NAMED) })
        : [];
    }),
    ...(badRows.count > 0 ? [t('importing.leftOut.skipped', { count: badRows.count })] : []),
  ];
}
