import type { Tracker } from '@/lib/catalog';
import { planAdoption, plannedCatalog, type Adoption, type Plan } from '@/lib/checkins/adoption';
import type { CheckinDefinition } from '@/lib/checkins/definition';
import { AS_NEEDED, isAsNeeded } from '@/lib/goals/schedule';
import { describePairLimit, describeSchedule } from '@/lib/goals/words';
import { namesAWorkout, readLiftLine } from '@/lib/phrases/lift-line';
import { readPressureLine, type PressureLine } from '@/lib/phrases/pressure-line';
import { readTrackerLine, type TrackerLine } from '@/lib/phrases/tracker-line';
import { freeTrackerSlots } from '@/lib/purchases';
import type { Goal } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import { firstFew } from '@/lib/text/letters';
import { fold } from '@/lib/text/names';

import { definitionFor } from './definitions';
import { choice, level, total, type Template, type Words } from './define';
import { inLanguage, TEMPLATES } from './index';

/** A check-in with its trackers, as one reading of a new tracker's name. */
export interface SetOffer {
  adoption: Adoption;
  plan: Plan;
  title: string;
  icon: string;
  /** Enter takes it, since no single tracker could hold what the name means. */
  leads: boolean;
}

/** Words of templates' names that are too common to ask for one. */
const SMALL_WORDS = ['and', 'del', 'una', 'one', 'day', 'dia', 'last', 'well', 'bien', 'check', 'care'];
const MOST_TEMPLATES = 2;
const LONGEST_LINE = 120;

function offerOf({ catalog }: FormatContext, adoption: Adoption, title: string, leads: boolean): SetOffer {
  return { adoption, plan: planAdoption(catalog, adoption), title, icon: adoption.definition.checkin.icon, leads };
}

const withPair = (definition: CheckinDefinition, pair: CheckinDefinition['checkin']['pair']): CheckinDefinition => ({
  ...definition,
  checkin: { ...definition.checkin, pair },
});

function bloodPressure(format: FormatContext, { name, schedule, limits }: PressureLine): SetOffer {
  const template = TEMPLATES.find(({ id }) => id === 'blood-pressure')!;
  const [first, second] = (limits ?? []).map((value): Goal => ({
    direction: 'atMost',
    per: 'day',
    value,
    unitId: 'mmhg',
  }));
  const { pulse } = template.trackers;
  // The first of a pair stands for both on Today. A limit alone doesn't ask for a reading every day.
  const systolic = { ...template.trackers.systolic, goal: first, schedule: schedule ?? (limits && AS_NEEDED) };
  const diastolic = { ...template.trackers.diastolic, goal: second };
  const offerWith = (trackers: Template['trackers']): SetOffer => {
    const pair = { notation: 'over' as const, trackerIds: ['systolic', 'diastolic'] };
    const definition = withPair(definitionFor({ ...template, trackers }, format.locale), pair);
    return offerOf(format, { definition, templateId: template.id, name }, format.t('sets.create.bothNumbers'), true);
  };
  const whole = offerWith({ systolic, diastolic, pulse });
  return whole.plan.excess > 0 ? offerWith({ systolic, diastolic }) : whole;
}

function lift(format: FormatContext, name: string, unitId: string | undefined): SetOffer {
  const { t, locale } = format;
  const same = (words: string): Words => [words, words];
  const isWorkout = namesAWorkout(name);
  const weightName = isWorkout ? t('sets.create.weight', { name }) : name;
  const trackers = {
    ...(isWorkout && {
      exercise: choice(same(t('sets.create.exercise')), 'list', 'violet', {
        options: same(t('sets.create.exercises')),
      }),
    }),
    weight: level(same(weightName), 'barbell', 'orange', {
      units: 'weight',
      unitId,
      step: 2.5,
      captureStyle: 'stepper',
    }),
    reps: total(same(t('sets.create.reps', { name })), 'barbell', 'blue', { unitId: 'rep', step: 1 }),
  };
  const template: Template = {
    id: '',
    icon: 'barbell',
    name: same(name),
    about: same(''),
    keywords: same(''),
    trackers,
  };
  const definition = withPair(definitionFor(template, locale), { notation: 'times', trackerIds: ['weight', 'reps'] });
  return offerOf(format, { definition, name, reuses: true }, t('sets.create.weightAndReps'), true);
}

function templatesNamed(format: FormatContext, typed: string): SetOffer[] {
  const { t, locale } = format;
  const wanted = fold(typed);
  if (wanted.length < 3 || SMALL_WORDS.includes(wanted)) return [];
  const named = TEMPLATES.filter(({ name }) => name.some((words) => ` ${fold(words)} `.includes(` ${wanted} `)));
  return named.slice(0, MOST_TEMPLATES).map((template) => {
    const title = t('sets.create.fromLibrary', { name: inLanguage(template.name, locale.language) });
    return offerOf(format, { definition: definitionFor(template, locale), templateId: template.id }, title, false);
  });
}

/** The sets that a new tracker's line may mean: a blood pressure, a lift with its reps, or templates of that name. */
export function setOffersFor(line: string, format: FormatContext, alreadyRead?: TrackerLine): SetOffer[] {
  if (line.length > LONGEST_LINE) return [];
  const lifted = readLiftLine(line, format);
  if (lifted) return [lift(format, lifted.name, lifted.unitId)];
  const read = alreadyRead ?? readTrackerLine(line, format);
  const pressure = readPressureLine(line, format, read);
  return pressure ? [bloodPressure(format, pressure)] : templatesNamed(format, read.name);
}

/** The set that a single tracker grows into when it is given two numbers. */
export function setOfferFor(tracker: Tracker, format: FormatContext): SetOffer | undefined {
  const isWeight = tracker.unitId !== null && format.catalog.units.conversion(tracker.unitId, 'kg') !== null;
  return isWeight
    ? lift(format, tracker.name, tracker.unitId === 'lb' ? 'lb' : 'kg')
    : setOffersFor(tracker.name, format).find(({ leads }) => leads);
}

/** "Takes 3 of your 10 free places". */
function describePlaces({ t, catalog }: FormatContext, { added, excess }: Plan): string {
  const room = freeTrackerSlots(catalog);
  if (added === 0) return t('checkins.adopt.addsNone');
  if (room === Infinity) return t('checkins.adopt.adds', { count: added });
  return excess > 0
    ? t('sets.create.tooMany', { taken: added, room })
    : t('sets.create.places', { taken: added, count: room });
}

function describeLimit(format: FormatContext, { adoption: { definition }, plan }: SetOffer): string | null {
  const { pair } = definition.checkin;
  if (!pair || !definition.trackers.some(({ goal }) => goal)) return null;
  const catalog = plannedCatalog(definition, plan);
  const [first, second] = pair.trackerIds.map((id) => catalog.trackerById.get(id)!);
  return describePairLimit({ ...format, catalog }, { ...pair, first, second });
}

/** "Systolic, Diastolic, Pulse · twice a day · Takes 3 of your 10 free places". */
export function describeSetOffer(format: FormatContext, offer: SetOffer): string {
  const { plan } = offer;
  const names = plan.rows.map(({ name }) => name);
  const schedule = plan.rows.at(0)?.tracker.schedule;
  const days = schedule && !isAsNeeded(schedule) && describeSchedule(format, schedule);
  return [firstFew(names, 3), describeLimit(format, offer), days, describePlaces(format, plan)]
    .filter(Boolean)
    .join(' · ');
}
