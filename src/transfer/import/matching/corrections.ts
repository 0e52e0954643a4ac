import { readInSteps } from '@/db/batches';
import { readRecords } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import { eachPaced } from '@/lib/async/pacer';
import { optionOf } from '@/lib/catalog/values';
import { idsOf } from '@/lib/collections';
import type { Entry } from '@/lib/records';

import type { FileEntry } from '../cells/entries';
import { describeCorrection } from '../describe';
import { THIS_FILE_ONLY } from '../questions';
import type { AskingContext } from '../types';
import { noteEditor, unitEditor, valueEditor, type Editor, type Match } from './differences';
import type { Earlier } from './earlier';

const PARTS = ['value', 'time', 'unit', 'note'] as const;
export type Part = (typeof PARTS)[number];

/** A row that was edited in the file after this entry was imported from it. */
export interface Correction {
  row: FileEntry;
  entry: Entry;
  of: Part[];
  /** The note of the entry and of its check-in. */
  oldNote: string;
}

interface Difference {
  row: FileEntry;
  match: Match;
  editors: Record<Part, Editor>;
}

const hasKey = (match: Match): match is Earlier => match.keyTime !== undefined;

/** The user may have made the same correction here. */
function stillDiffers(part: Part, row: FileEntry, entry: Entry): boolean {
  const value = optionOf(row.target.tracker, entry.optionId)?.label ?? entry.value ?? entry.color ?? entry.text;
  return part === 'time' ? entry.at !== row.at : part !== 'value' || value !== row.value;
}

/** The corrections that the differences made by any of `editors` call for. */
async function correctionsBy(
  store: Store,
  differences: readonly Difference[],
  ...editors: Editor[]
): Promise<Correction[]> {
  const partsOf = (one: Difference): Part[] => PARTS.filter((part) => editors.includes(one.editors[part]));
  const corrections: Correction[] = [];
  const wanted: Difference[] = [];
  await eachPaced(differences, (one) => partsOf(one).length > 0 && wanted.push(one));
  await readInSteps(store, wanted, async ({ sql }, some) => {
    const entries = await readRecords(sql, 'entry', idsOf(some.map(({ match }) => match)));
    const byId = new Map(entries.map((entry) => [entry.id, entry]));
    for (const one of some) {
      const entry = byId.get(one.match.id);
      const of = entry ? partsOf(one).filter((part) => stillDiffers(part, one.row, entry)) : [];
      if (entry && of.length > 0) corrections.push({ row: one.row, entry, of, oldNote: one.match.note });
    }
  });
  return corrections.sort((a, b) => a.row.line - b.row.line);
}

async function findDifferences(store: Store, matches: Iterable<[FileEntry, Match]>): Promise<Difference[]> {
  const differences: Difference[] = [];
  const notedSessions = new Set<string | null>();
  await eachPaced(matches, ([row, match]) => {
    if (hasKey(match) && match.deleted) return;
    const editors: Difference['editors'] = {
      value: hasKey(match) ? valueEditor(row, match) : 'nobody',
      time: hasKey(match) && match.keyTime !== row.keyTime ? 'file' : 'nobody',
      unit: unitEditor(row, match, store.catalog),
      // A check-in's note is corrected once.
      note: notedSessions.has(match.sessionId) ? 'nobody' : noteEditor(row, match),
    };
    if (match.sessionId && editors.note !== 'nobody') notedSessions.add(match.sessionId);
    if (PARTS.some((part) => editors[part] !== 'nobody')) differences.push({ row, match, editors });
  });
  return differences;
}

/** The edits that the file makes to the entries that its rows match. */
export const editsIn = async (store: Store, matches: Iterable<[FileEntry, Match]>): Promise<Correction[]> =>
  correctionsBy(store, await findDifferences(store, matches), 'file');

/** The same, after asking about the differences that could have been made on either side. */
export async function findCorrections(
  store: Store,
  matches: ReadonlyMap<FileEntry, Match>,
  context: AskingContext,
): Promise<Correction[]> {
  const { t, questions } = context;
  const differences = await findDifferences(store, matches);
  const unexplained = await correctionsBy(store, differences, 'unknown');
  const answer =
    unexplained.length > 0 &&
    questions.ask({
      id: `${THIS_FILE_ONLY}differences`,
      text: t('importing.ask.differences.text', { count: unexplained.length }),
      hint: describeCorrection(unexplained[0], context),
      answers: (['mine', 'file'] as const).map((value) => ({ value, label: t(`importing.ask.differences.${value}`) })),
      assumed: 'mine',
    });
  return answer === 'file'
    ? correctionsBy(store, differences, 'file', 'unknown')
    : correctionsBy(store, differences, 'file');
}
