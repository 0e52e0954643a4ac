import type { Store } from '@/db/store';
import { eachPaced } from '@/lib/async/pacer';
import { groupBy, idsOf } from '@/lib/collections';

import type { FileEntry } from '../cells/entries';
import { describeCorrection } from '../describe';
import { THIS_FILE_ONLY } from '../questions';
import type { Target } from '../trackers/targets';
import type { ImportContext } from '../types';
import { matchCopied } from './copied';
import { editsIn, findCorrections, type Correction } from './corrections';
import type { Match } from './differences';
import { compareHistories, isOwnHistory, loadEarlierImports, type Agreement, type History } from './earlier';
import { matchLogged } from './logged';
import { cellsOf, pairEdited, pairUnchanged, type OldEntry, type Pair, type Unpaired } from './pairing';

export interface Matching {
  /** The entry that the user already has for a row. */
  matches: Map<FileEntry, Match>;
  corrections: Correction[];
  /** The earlier imports, under other names or on other trackers, that a tracker's rows mostly agree with. */
  agreements: Map<Target, Agreement[]>;
}

/** The earlier entries of each of the file's trackers: those of its name, and those of the name that it had before. */
async function oldEntriesOf(
  targets: readonly Target[],
  histories: readonly History[],
  agreements: Matching['agreements'],
): Promise<OldEntry[]> {
  const wasReworded = (target: Target, history: History): boolean =>
    target.tracker.id === history.tracker.id &&
    !targets.some(({ source }) => source === history.source) &&
    (agreements.get(target) ?? []).some((agreement) => agreement.history === history);
  const olds: OldEntry[] = [];
  for (const history of histories) {
    const target = targets.find((one) => one.included && (isOwnHistory(one, history) || wasReworded(one, history)));
    if (target) await eachPaced(history.entries, (entry) => olds.push(Object.assign(entry, { target })));
  }
  return olds;
}

const matchedCells = (pair: Pair): [FileEntry, OldEntry][] =>
  cellsOf(pair).filter((cell): cell is [FileEntry, OldEntry] => cell[1] !== undefined);

/** Asks whether rows that fall on the times of other values correct those, and returns the pairs that stand. */
async function askAboutDoubtful(store: Store, doubtful: readonly Pair[], context: ImportContext): Promise<Pair[]> {
  const { t, questions } = context;
  const edits = await editsIn(store, doubtful.flatMap(matchedCells));
  const edited = new Set(edits.map(({ row }) => row));
  const alreadyMade = doubtful.filter(({ row }) => !row.some((cell) => edited.has(cell)));
  if (edits.length === 0) return alreadyMade;
  const answer = questions.ask({
    id: `${THIS_FILE_ONLY}edited`,
    text: t('importing.ask.edited.text', { count: doubtful.length - alreadyMade.length }),
    hint: describeCorrection(edits[0], context),
    answers: (['correct', 'add'] as const).map((value) => ({
      value,
      label: t(`importing.ask.edited.${value}`),
      detail: t(`importing.ask.edited.${value}Detail`),
    })),
    assumed: 'add',
  });
  return answer === 'correct' ? [...doubtful] : alreadyMade;
}

/** Finds the rows that the trackers they go to already have, and those of them that were edited in the file. */
export async function matchRows(
  store: Store,
  entries: readonly FileEntry[],
  targets: readonly Target[],
  context: ImportContext,
): Promise<Matching> {
  const matches = new Map<FileEntry, Match>();
  const accept = (pairs: readonly Pair[]): Promise<void> =>
    eachPaced(pairs, (pair) => matchedCells(pair).forEach(([row, old]) => matches.set(row, old)));
  const histories = await loadEarlierImports(store, entries);
  const rowsByTarget = groupBy(histories.length > 0 ? entries : [], ({ target }) => target);
  const agreements = await compareHistories(rowsByTarget, histories);
  if (context.format === 'copied') await matchCopied(store, entries, context, matches);
  const copiedIds = new Set(idsOf([...matches.values()]));
  const olds = (await oldEntriesOf(targets, histories, agreements)).filter(({ id }) => !copiedIds.has(id));

  const groups: { unpaired: Unpaired; unchanged: Pair[] }[] = [];
  async function pairGroup(unpaired: Unpaired): Promise<void> {
    const unchanged = await pairUnchanged(unpaired);
    groups.push({ unpaired, unchanged });
    await accept(unchanged);
  }
  const pastCheckins = new Set(olds.length > 0 ? entries.flatMap(({ pastCheckin }) => pastCheckin ?? []) : []);
  const inCheckins = new Set(
    [...new Set([...pastCheckins].map(({ checkin }) => checkin))].flatMap((checkin) => checkin.targets),
  );
  const isInPastCheckin = (old: OldEntry): boolean => old.sessionId !== null && inCheckins.has(old.target);
  await pairGroup({
    rows: [...pastCheckins]
      .map((pastCheckin) => pastCheckin.entries)
      .filter((row) => !row.some((cell) => matches.has(cell))),
    olds: [...groupBy(olds.filter(isInPastCheckin), ({ sessionId }) => sessionId).values()],
  });
  for (const [target, single] of groupBy(
    olds.filter((old) => !isInPastCheckin(old)),
    (old) => old.target,
  )) {
    const rows = (rowsByTarget.get(target) ?? []).filter((row) => !matches.has(row));
    await pairGroup({ rows: rows.map((row) => [row]), olds: single.map((old) => [old]) });
  }
  await matchLogged(store, entries, context.format, matches);

  const doubtful: Pair[][] = [];
  for (const { unpaired, unchanged } of groups) {
    if (unpaired.olds.length === 0 || unpaired.rows.length === 0) continue;
    const matchedIds = new Set(context.format === 'notchbook' ? [...matches.values()].map(({ id }) => id) : []);
    const rows = unpaired.rows.filter((row) => !row.some((cell) => matches.has(cell)));
    const edited = await pairEdited(
      { rows, olds: unpaired.olds.filter((old) => !matchedIds.has(old[0].id)) },
      unchanged,
    );
    await accept(edited.sure);
    doubtful.push(edited.doubtful);
  }
  await accept(await askAboutDoubtful(store, doubtful.flat(), context));
  return { matches, agreements, corrections: await findCorrections(store, matches, context) };
}
