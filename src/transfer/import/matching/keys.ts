import { holdsText } from '@/lib/kinds';

import type { FileEntry } from '../cells/entries';

/** What an entry remembers of the row that made it. Keys written by release 1.0 lack the last two. */
export interface ImportKey {
  keyTime: number;
  /** Stands for the name of the file's tracker. */
  source: string;
  keyValue: string;
  noteLength?: number;
  keyUnit?: string;
}

const TEXT_MARK = 't';
/** Enough of a custom unit's id to tell it from the user's others. */
const UNIT_LETTERS = 8;

/** A key holds only the length of a text, because hashing each one is slow on a phone. */
export const keyValueOf = ({ target, token }: FileEntry): string =>
  holdsText(target.tracker) ? TEXT_MARK + token.length : token;

/** The length that an entry's text had in the file. Release 1.0 kept its digest instead. */
export const textLengthIn = ({ keyValue }: ImportKey): number | undefined =>
  keyValue.startsWith(TEXT_MARK) ? Number(keyValue.slice(1)) : undefined;

export const keyUnitOf = ({ unit }: FileEntry): string => unit.unitId?.slice(-UNIT_LETTERS) ?? '';

/** The time comes first, so that the index grows at its end. */
export const importKey = (row: FileEntry): string =>
  `${row.keyTime}:${row.target.source}:${keyValueOf(row)}:${row.note.length}:${keyUnitOf(row)}`;

export function parseImportKey(key: string): ImportKey {
  const [time, source, keyValue = '', length, keyUnit] = key.split(':');
  return {
    keyTime: Number(time),
    source,
    keyValue,
    noteLength: keyUnit === undefined ? undefined : Number(length),
    keyUnit,
  };
}
