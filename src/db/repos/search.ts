import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { groupBy } from '@/lib/collections';
import type { Entry } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';
import { fold } from '@/lib/text/names';
import { searchWords, type Found } from '@/lib/text/search';

import type { Clause } from './entry-sql';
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

/** The test that `text`, an SQL expression, holds every word of the query. Null where the query has none. */
export function holdingWords(text: string, query: string): Clause | null {
  const words = searchWords(query);
  if (words.length === 0) return null;
  // SQLite lowers ASCII alone. The far slower GLOB is kept for text that has more than ASCII in it.
  const holdsWord = `(instr(lower(${text}), ?) OR (length(${text}) < octet_length(${text}) AND ${text} GLOB ?))`;
  return { sql: words.map(() => holdsWord).join(' AND '), params: words.flatMap((word) => [word, anySpelling(word)]) };
}

/** The text attachments and links that hold every word of the query, by the id of their entry or check-in. */
export async function attachedWords({ sql }: Reader, query: string): Promise<Map<string, string>> {
  const holding = holdingWords('words', query);
  if (!holding) return new Map();
  const rows = await sql.all<{ ownerId: string; words: string }>(
    `SELECT owner_id AS ownerId, body ->> '$.text' AS words FROM attachments
     WHERE deleted_at IS NULL AND words IS NOT NULL AND ${holding.sql}`,
    holding.params,
  );
  return new Map(rows.map(({ ownerId, words }) => [ownerId, words]));
}

/** The newest entries of these trackers whose note, text or attachment holds every word of the query. */
export async function searchEntries(
  reader: Reader,
  query: string,
  trackerIds: readonly string[],
  limit: number,
): Promise<Found<Entry>[]> {
  const holding = holdingWords("coalesce(note || ' ' || text, note, text)", query);
  if (!holding) return [];
  const attached = await attachedWords(reader, query);
  const found = await reader.sql.all<Version>(
    `SELECT ${VERSION_COLUMNS} FROM entries WHERE deleted_at IS NULL AND +tracker_id ${IN_LIST} AND rowid IN (
       SELECT rowid FROM entries WHERE id ${IN_LIST}
       UNION ALL SELECT * FROM (
         SELECT rowid FROM entries INDEXED BY entries_with_words
         WHERE deleted_at IS NULL AND (note IS NOT NULL OR text IS NOT NULL)
           AND ${holding.sql} AND tracker_id ${IN_LIST}
         ORDER BY at DESC LIMIT ?))
     ORDER BY at DESC LIMIT ?`,
    [
      JSON.stringify(trackerIds),
      JSON.stringify([...attached.keys()]),
      ...holding.params,
      JSON.stringify(trackerIds),
      limit,
      limit,
    ],
  );
  return found.map((version) => ({ ...toRecord('entry', version), attached: attached.get(version.id) }));
}
