import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { groupBy } from '@/lib/collections';
import { fold } from '@/lib/names';
import type { Entry } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';
import { searchWords } from '@/lib/search';

import { VERSION_COLUMNS } from './versions';

/** Latin, Greek and Cyrillic, then Latin and Greek with rarer accents. */
const ALPHABETS = [
  [0x41, 0x52f],
  [0x1e00, 0x1fff],
];

let spellings: Map<string, string[]> | undefined;

/** Every character that folds to this one. */
function spellingsOf(letter: string): string[] {
  spellings ??= groupBy(
    ALPHABETS.flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
    ),
    fold,
  );
  return [...new Set([letter, ...(spellings.get(letter) ?? [letter.toUpperCase()])])];
}

/** A GLOB that finds a folded word under any case and accents, and in which none of its characters is a wildcard. */
function anySpelling(word: string): string {
  const classes = [...word].map((character) => {
    if (/\p{L}/u.test(character)) return `[${spellingsOf(character).join('')}]`;
    return '*?['.includes(character) ? `[${character}]` : character;
  });
  return `*${classes.join('')}*`;
}

const WORDS = "coalesce(note || ' ' || text, note, text)";
// SQLite lowers ASCII alone. The far slower GLOB is kept for text that has more than ASCII in it.
const HOLDS_WORD = `AND (instr(lower(${WORDS}), ?) OR (length(${WORDS}) < octet_length(${WORDS}) AND ${WORDS} GLOB ?))`;

/** The newest entries of these trackers whose note or text holds every word of the query. */
export async function searchEntries(
  { sql }: Reader,
  query: string,
  trackerIds: readonly string[],
  limit: number,
): Promise<Entry[]> {
  const words = searchWords(query);
  if (words.length === 0) return [];
  const found = await sql.all<Version>(
    `SELECT ${VERSION_COLUMNS} FROM entries INDEXED BY entries_with_words
     WHERE deleted_at IS NULL AND (note IS NOT NULL OR text IS NOT NULL)
       ${HOLDS_WORD.repeat(words.length)} AND tracker_id ${IN_LIST}
     ORDER BY at DESC LIMIT ?`,
    [...words.flatMap((word) => [word, anySpelling(word)]), JSON.stringify(trackerIds), limit],
  );
  return found.map((version) => toRecord('entry', version));
}
