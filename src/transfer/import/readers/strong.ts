import type { BadRow, FileRow } from '../types';
import { cellNamed, type TableReader } from './table';
import { readWide } from './wide';

/** A row for each set. Strong writes 0 for what an exercise doesn't measure, and a row for each rest. */
export const readStrong: TableReader = (table, context) => {
  const read = readWide({ ...table, subject: { name: context.t('importing.workout'), isKnown: true } }, context);
  const order = cellNamed(table.columns, 'setorder');
  return (row) => {
    if (order(row) === 'Rest Timer') return [{ line: row.line, reason: { key: 'importing.row.rest' } }];
    return read(row).flatMap((one): (FileRow | BadRow)[] => {
      if ('reason' in one) return [one];
      const items = one.items.filter(({ value }) => !/^0(?:[.,]0+)?$/.test(value));
      return items.length > 0 ? [{ ...one, items }] : [];
    });
  };
};
