import type { Tracker } from '@/lib/catalog/types';
import type { DecimalMark } from '@/lib/numbers/read';
import type { FormatContext } from '@/lib/text/format-context';
import type { Message } from '@/lib/text/problem';
import type { CARRIED_FIELDS, CsvSettings } from '@/transfer/export/csv-format';

import type { Questions } from './questions';

export const IMPORT_KINDS = ['number', 'yesno', 'rating', 'choice', 'time', 'color', 'note'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const SHEET_FORMATS = ['long', 'wide', 'across', 'copied'] as const;
export type Format = (typeof SHEET_FORMATS)[number] | 'notchbook' | 'trackAndGraph' | 'loop' | 'daylio' | 'strong';

/** Whether a person may have typed it. Apps keep to one way of writing. */
export const isSheet = (format: Format): boolean => SHEET_FORMATS.some((known) => known === format);

/** What a column holds. `series` is the values of one tracker, which its header names. */
export const ROLES = [
  'series',
  'date',
  'time',
  'tracker',
  'value',
  'unit',
  'note',
  'month',
  'year',
  'offset',
  'ignored',
] as const;
export type Role = (typeof ROLES)[number];

export interface Column {
  /** The id of the answer that changes its role. */
  id: string;
  header: string;
  /** From a row of units under the header. */
  unit: string;
  /** The first of its cells that aren't blank. */
  samples: string[];
  role: Role;
  /** Another role that its cells would fit. The user is asked which is meant. */
  rival?: Role;
}

export type ClockUnitId = 'h' | 'min';

export interface WrittenUnit {
  unit: string;
  /** Only our own export has ids. */
  unitId: string;
}

type CarriedSetting = 'captureStyle' | 'blankDays' | 'overnight' | (typeof CARRIED_FIELDS)[number];

/** What a file says about one of its trackers. */
export interface Series {
  /** The same however the file is saved, and in every language. Import keys are made from it, so it must not change. */
  id: string;
  name: string;
  /** The name may hold a unit or a kind, as in "Weight (kg)". */
  describes?: boolean;
  /** The column that holds its values, in a sheet with one for each tracker. */
  place?: number;
  /** What the first part of "25:30" counts, where the header says so. */
  clock?: ClockUnitId;
  /** It comes from a list of habits, where 1 and 0 mean done and not done. */
  isHabit?: boolean;
  /** It is one of two numbers that read as one, like those of a blood pressure. */
  half?: CsvSettings['half'];
  kind?: ImportKind;
  aggregation?: 'sum' | 'avg';
  meter?: boolean;
  stars?: number;
  /** For a rating that is written in words: the stars of each word that is known. */
  levels?: ReadonlyMap<string, number>;
  /** The tracker's own unit, which its entries need not be in. */
  unit?: WrittenUnit;
  options?: string[];
  /** Its limits and goal name its unit as `OWN_UNIT`. */
  settings?: Partial<Pick<Tracker, CarriedSetting>>;
}

/** Trackers whose values a file gives together, and which can become a check-in. */
export interface SeriesSet {
  id: string;
  /** Empty where the file suggests none. */
  name: string;
  /** The file leaves no doubt that they belong together. */
  certain?: boolean;
}

/** One entry's value as the file spells it. */
export interface Item extends WrittenUnit {
  series: Series;
  value: string;
  set?: SeriesSet;
  /** It is no entry, but a day that the user took off. */
  isSkip?: boolean;
}

/** What a file says about one moment. Whatever it lacks is empty. */
export interface FileRow {
  line: number;
  date: string;
  /** From a column of its own. */
  year: string;
  time: string;
  offset: string;
  note: string;
  items: Item[];
  /** Shared by rows that are parts of one run of a check-in. */
  pastCheckinId?: string;
}

export interface BadRow {
  line: number;
  reason: Message;
  /** Set where the fault is in one tracker's value, and not in the whole row. */
  tracker?: string;
  /** Set where several sheets are imported at once. */
  sheet?: string;
}

export interface Chunk {
  rows: (FileRow | BadRow)[];
  sheet?: string;
  /** How much of the file has been read, from 0 to 1. */
  share: number;
}

/** A file as the user's answers have it read. It can be read any number of times. */
export interface Contents {
  format: Format;
  /** The columns of each different table whose roles the user can change. */
  tables: { title: string; columns: Column[] }[];
  /** What holds data and isn't read. Tables are given by their lines. */
  leftOut?: Record<'sheets' | 'tables' | 'columns', string[]>;
  /** The titles, sheet names and file name, which may give the year. */
  captions: string[];
  /** The decimal mark that goes with the file's separator. */
  likelyMark?: DecimalMark;
  read(): Iterable<Chunk>;
}

export interface AskingContext extends FormatContext {
  questions: Questions;
}

export interface ImportContext extends AskingContext {
  format: Format;
}

export interface ImportFile {
  /** The same for files with the same headers. The user's answers are remembered under it. */
  shape: string;
  contents(context: AskingContext): Contents;
}
