import type { Saved } from '@/db/repos/imports';
import type { Catalog } from '@/lib/catalog';
import { meantUnitId } from '@/lib/catalog/values';
import { cleanText } from '@/lib/entries/rules';

import { looseKey } from '../cells/cells';
import type { FileEntry } from '../cells/entries';
import { digest } from '../digest';
import type { Earlier } from './earlier';
import { keyUnitOf, textLengthIn, type ImportKey } from './keys';

/** Who made a row and its entry differ. An edit in the file is imported, and one made here is kept. */
export type Editor = 'nobody' | 'file' | 'user' | 'unknown';

/** An entry that matches a row. One that was logged by hand has no key. */
export type Match = Saved & Partial<ImportKey & Pick<Earlier, 'edited'>>;

/** A key holds only a text's length. If neither length has changed and the entry was never edited, the file was. */
function textEditor(inFile: string, here: string, length: number | undefined, { edited = 1 }: Match): Editor {
  if ((cleanText(inFile) ?? '') === here) return 'nobody';
  if (length !== undefined && inFile.length !== length) return 'file';
  if (length !== undefined && here.length !== length) return 'user';
  return edited ? 'unknown' : 'file';
}

export function valueEditor(row: FileEntry, old: Earlier): Editor {
  if (row.token === old.token) return 'nobody';
  if (old.text === null) return 'file';
  const length = textLengthIn(old);
  if (length !== undefined) return textEditor(row.token, old.text, length, old);
  return digest(looseKey(row.token)) === old.keyValue ? 'user' : 'file';
}

export function noteEditor({ note }: FileEntry, match: Match): Editor {
  const editor = textEditor(note, match.note, match.noteLength, match);
  if (note || editor === 'nobody') return editor;
  // The file may only have been saved without its notes.
  return match.noteLength ? 'unknown' : 'user';
}

export function unitEditor(row: FileEntry, match: Match, catalog: Catalog): Editor {
  const { unitId } = row.unit;
  const isStated = unitId !== null && (!row.bare || row.target.statesUnit);
  if (!isStated || unitId === match.unitId || unitId === meantUnitId(catalog, match)) return 'nobody';
  // Our export names an earlier size of a custom unit as if it were a new one.
  if (row.unit.newUnit) return 'nobody';
  if (match.keyUnit !== undefined) return match.keyUnit === keyUnitOf(row) ? 'user' : 'file';
  return (match.edited ?? 1) ? 'unknown' : 'file';
}
