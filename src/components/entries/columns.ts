import { StyleSheet, type ViewStyle } from 'react-native';

import { SPACE, THUMB } from '@/constants/tokens';
import type { SortColumn } from '@/db/repos/entries-order';
import type { Tracker } from '@/lib/catalog';

export const EDITABLE_COLUMNS = ['date', 'time', 'value', 'note'] as const;
export type EditableColumn = (typeof EDITABLE_COLUMNS)[number];
export type ColumnName = SortColumn | 'rise';

export const isEditable = (name: ColumnName): name is EditableColumn =>
  EDITABLE_COLUMNS.some((known) => known === name);

export interface TableColumn {
  name: ColumnName;
  style: ViewStyle[];
  /** Numbers line up by their ends. */
  numeric?: boolean;
}

/** A narrower table leaves out where entries came from. */
export const ROOM_FOR_ORIGIN = 680;

export function columnsOf(tracker: Tracker, roomy: boolean): TableColumn[] {
  const { cell, date, time, amount, number, words, origin } = columnStyles;
  const numeric = tracker.kind === 'number' || tracker.kind === 'connected';
  const value = numeric ? [amount, number] : [tracker.kind === 'note' ? words : amount];
  const columns: (TableColumn | false)[] = [
    { name: 'date', style: [cell, date] },
    { name: 'time', style: [cell, time] },
    { name: 'value', style: [cell, ...value], numeric },
    tracker.meter && { name: 'rise', style: [cell, amount, number], numeric },
    { name: 'note', style: [cell, words] },
    roomy && { name: 'origin', style: [cell, origin] },
  ];
  return columns.filter((column) => column !== false);
}

export const columnStyles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, flexShrink: 1, paddingHorizontal: SPACE.md - 2 },
  tick: { width: THUMB, justifyContent: 'center' },
  date: { width: 164 },
  time: { width: 104 },
  amount: { width: 132 },
  number: { justifyContent: 'flex-end' },
  words: { flex: 1, minWidth: 96 },
  origin: { width: 112 },
});
