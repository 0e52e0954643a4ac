import type { Tracker } from '@/lib/catalog/types';
import type { DecimalMark } from '@/lib/numbers/read';
import type { Goal } from '@/lib/records';
import type { Message } from '@/lib/text/problem';

export const IMPORT_KINDS = ['number', 'yesno', 'rating', 'choice', 'time', 'color', 'note'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export type Format = 'long' | 'wide' | 'notchbook' | 'trackAndGraph' | 'loop' | 'daylio';

/** What a column holds. `series` is the values of one tracker, which its header names. */
export const ROLES = ['series', 'date', 'time', 'tracker', 'value', 'unit', 'note', 'offset', 'ignored'] as const;
export type Role = (typeof ROLES)[number];

export interface Column {
  header: string;
  /** From a row of units under the header. */
  unit: string;
  example: string;
  role: Role;
}

/** What a file says about one of its trackers. */
export interface Series {
  /** The same however the file is saved, and in every language. */
  id: string;
  name: string;
  /** The name may hold a unit or a kind, as in "Weight (kg)". */
  describes?: boolean;
  /** The column that holds its values, in a sheet with one for each tracker. */
  place?: number;
  kind?: ImportKind;
  aggregation?: 'sum' | 'avg';
  meter?: boolean;
  stars?: number;
  goal?: Omit<Goal, 'unitId'>;
  hidden?: boolean;
  /** Settings that only our own export has. */
  settings?: Partial<Pick<Tracker, 'captureStyle' | 'blankDays' | 'overnight'>>;
}

/** One entry as the file spells it. Whatever the file lacks is empty. */
export interface Item {
  line: number;
  series: Series;
  date: string;
  time: string;
  offset: string;
  value: string;
  unit: string;
  unitId: string;
  note: string;
}

export interface BadRow {
  line: number;
  reason: Message;
  /** Set where the fault is in one tracker's value, and not in the whole row. */
  tracker?: string;
}

export interface Chunk {
  items: (Item | BadRow)[];
  /** How much of the file has been read, from 0 to 1. */
  share: number;
}

/** An opened file, which can be read any number of times. */
export interface ImportFile {
  format: Format;
  /** Empty where the format fixes what each column means. */
  columns: Column[];
  /** The decimal mark that goes with the file's separator. */
  likelyMark?: DecimalMark;
  read(columns: readonly Column[]): Iterable<Chunk>;
}
