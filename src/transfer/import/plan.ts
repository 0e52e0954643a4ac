import type { Store } from '@/db/store';
import { settingValue } from '@/lib/catalog/settings';
import type { FormatContext } from '@/lib/text/format-context';
import { dateAt } from '@/lib/time/days';
import { between, unwatched, type Progress } from '@/transfer/progress';

import { settleConventions } from './cells/conventions';
import { readEntries, type Setup } from './cells/entries';
import { applyTrackerLimit, keepNew, keepNewSkips } from './filter';
import { followTrackers, followUnits } from './matching/follow';
import { matchRows } from './matching/match';
import { answersFor, recallAnswers } from './matching/recall';
import { Outcome, type Plan } from './outcome';
import { THIS_FILE_ONLY, Questions, type Answers } from './questions';
import { chooseCheckins } from './trackers/checkins';
import { surveyFile, type Survey } from './trackers/survey';
import { chooseTargets, type TargetChoice } from './trackers/targets';
import type { Contents, ImportContext, ImportFile } from './types';

/** What the user changed in the preview. */
export interface Choices {
  answers?: Answers;
  /** By the id of the file's tracker. */
  targets?: ReadonlyMap<string, TargetChoice>;
}

/** A file that has been read through once. */
interface Surveyed {
  store: Store;
  contents: Contents;
  survey: Survey;
  format: FormatContext;
}

const contextWith = ({ contents, format }: Surveyed, answers: Answers): ImportContext => ({
  ...format,
  format: contents.format,
  questions: new Questions(answers),
});

const conventionsOf = ({ store, survey, contents }: Surveyed, context: ImportContext): Setup['conventions'] =>
  settleConventions(survey, contents, dateAt(store.clock.now(), store.clock), context);

async function setUp(file: Surveyed, { answers = {}, targets: choices }: Choices): Promise<Setup> {
  const context = contextWith(file, answers);
  const conventions = conventionsOf(file, context);
  const targets = await chooseTargets(file.survey.profiles, choices, conventions, context);
  return { context, conventions, targets, checkins: chooseCheckins(targets, context), clock: file.store.clock };
}

/** How the file's dates and numbers were read when it was imported before, as far as the user hasn't said now. */
function recallConventions(file: Surveyed, choices: Required<Choices>, given: Answers): Promise<Answers> {
  const context = contextWith(file, choices.answers);
  conventionsOf(file, context);
  const open = context.questions.asked.filter(({ id }) => !given[id]);
  let setup: Setup | undefined;
  return recallAnswers(file.store, open, async (way) => {
    setup ??= await setUp(file, choices);
    const conventions = conventionsOf(file, contextWith(file, { ...choices.answers, ...way }));
    return (await readEntries([{ rows: file.survey.ends, share: 0 }], { ...setup, conventions }, unwatched)).entries;
  });
}

async function planWith(
  file: Surveyed,
  choices: Choices,
  remembered: Plan['remembered'],
  progress: Progress,
): Promise<Plan> {
  const { store, contents } = file;
  const setup = await setUp(file, choices);
  const { context, targets, checkins } = setup;
  const { entries, skips, badRows } = await readEntries(contents.read(), setup, between(progress, 0.3, 0.85));
  const matching = await matchRows(store, entries, targets, context);
  const outcomes = new Map(targets.map((target) => [target, new Outcome()]));
  const { asked: questions } = context.questions;
  const plan: Plan = { contents, questions, outcomes, checkins, additions: [], corrections: [], badRows, remembered };
  await keepNew(plan, entries, matching, context);
  keepNewSkips(plan, skips, context.catalog);
  return plan;
}

export async function planImport(
  store: Store,
  { shape, contents: contentsFor }: ImportFile,
  { answers: given = {}, targets: chosen }: Choices,
  { t, locale }: Omit<FormatContext, 'catalog'>,
  progress: Progress = unwatched,
): Promise<Plan> {
  const format = { t, locale, catalog: store.catalog };
  const known = { ...settingValue(store.catalog.records, answersFor(shape)), ...given };
  const remembered = {
    shape,
    answers: Object.fromEntries(Object.entries(known).filter(([id]) => !id.startsWith(THIS_FILE_ONLY))),
  };
  const questions = new Questions(known);
  const contents = contentsFor({ ...format, questions });
  const file = { store, contents, format, survey: await surveyFile(contents, between(progress, 0, 0.3)) };

  const targets = new Map(chosen);
  const answers = { ...known, ...(await recallConventions(file, { answers: known, targets }, given)) };
  let plan = await planWith(file, { answers, targets }, remembered, progress);
  for (const follow of [followTrackers, followUnits]) {
    const changes = follow(plan, targets, { ...format, format: contents.format, questions });
    for (const [id, change] of changes) targets.set(id, { ...targets.get(id), ...change });
    if (changes.length > 0) plan = await planWith(file, { answers, targets }, remembered, progress);
  }
  // Faults in the file come first, or the limit's many rows would bury them.
  plan.badRows.listed.sort((a, b) => a.line - b.line);
  applyTrackerLimit(plan, store.catalog);
  return { ...plan, questions: [...questions.asked, ...plan.questions] };
}
