import { StyleSheet, type ViewStyle } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import type { SortColumn } from '@/db/repos/entries-order';
import type { Tracker } from '@/lib/catalog';
import { hasSetting, isLoggable, kindOf, setsOwnTime } from '@/lib/kinds';

export const EDITABLE_COLUMNS = ['date', 'time', 'value', 'note'] as const;
export type EditableColumn = (typeof EDITABLE_COLUMNS)[number];
export type ColumnName = SortColumn | 'rise';

export const isEditable = (name: ColumnName): name is EditableColumn =>
  EDITABLE_COLUMNS.some((known) => known === name);

export interface TableColumn {
  name: ColumnName;
  style: ViewStyle[];
  /** Right-aligns the column. */
  numeric?: boolean;
}

/** A tight table shortens dates and shows meter rises beside notes. Only a roomy one has the origin column. */
export type Room = 'tight' | 'enough' | 'roomy';

const COLUMN_WIDTHS = { date: 164, shortDate: 120, time: 100, amount: 136, rise: 124, origin: 112 };

export function roomIn(width: number, tracker: Tracker, hasTicks: boolean): Room {
  const room = width - (tracker.meter ? COLUMN_WIDTHS.rise : 0) - (hasTicks ? TOUCH_TARGET : 0);
  return room < 580 ? 'tight' : room < 720 ? 'enough' : 'roomy';
}

export function columnsOf(tracker: Tracker, room: Room): TableColumn[] {
  const { textScale } = useLayout.getState();
  const { cell, number, words, option, text } = columnStyles;
  const sized = (name: keyof typeof COLUMN_WIDTHS): ViewStyle => ({ width: COLUMN_WIDTHS[name] * textScale });
  const amount = { ...sized('amount'), flexShrink: 0 };
  const numeric = hasSetting(tracker, 'unit');
  const value = numeric
    ? [amount, number]
    : [{ value: amount, color: amount, optionId: option, text }[kindOf(tracker).field]];
  const logged = isLoggable(tracker);
  const columns: (TableColumn | false)[] = [
    { name: 'date', style: [cell, sized(room === 'tight' ? 'shortDate' : 'date')] },
    !setsOwnTime(tracker) && { name: 'time', style: [cell, logged ? sized('time') : words] },
    { name: 'value', style: [cell, ...value], numeric },
    tracker.meter && room !== 'tight' && { name: 'rise', style: [cell, sized('rise'), number], numeric },
    logged && { name: 'note', style: [cell, words] },
    logged && room === 'roomy' && { name: 'origin', style: [cell, sized('origin')] },
  ];
  return columns.filter((column) => column !== false);
}

export const columnStyles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, flexShrink: 1, paddingHorizontal: SPACE.md - 2 },
  tick: { width: TOUCH_TARGET, justifyContent: 'center' },
  number: { justifyContent: 'flex-end' },
  words: { flex: 1, minWidth: 64 },
  option: { flex: 1.5, minWidth: 64 },
  text: { flex: 3, minWidth: 120 },
});
