import { mostly } from '../cells/cells';
import type { Column, Role } from '../types';
import { bareKey } from './headers';

export const isNamed = ({ header }: Column, ...names: RegExp[]): boolean =>
  names.some((name) => name.test(bareKey(header)));

export const holds = ({ samples }: Column, test: (cell: string) => unknown): boolean =>
  mostly(samples, (cell) => test(cell));

/** The columns that have been given no other role yet. */
export const unassigned = (columns: readonly Column[]): Column[] => columns.filter(({ role }) => role === 'series');

export function assign(role: Role, ...columns: (Column | undefined)[]): void {
  for (const column of columns) if (column) column.role = role;
}
