import { pickName } from '@/lib/charts/picks';
import { numberParts } from '@/lib/entries/describe';
import { isQuitting } from '@/lib/goals';
import { kindOf, measureOf, scaleTopOf } from '@/lib/kinds';
import { isAllOrNothing, typicalDayParts } from '@/lib/stats/typical';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised } from '@/lib/text/letters';
import type { Translate } from '@/lib/text/problem';
import { isClockUnit, joinParts, type ValueParts } from '@/lib/units/format';

import type { Contrast, DayGroup } from './contrast';
import type { JudgedLink } from './index';
import type { Thing } from './variables';

type Link = Omit<JudgedLink, 'pairs'>;

/** "Gym" or "Bike (Commute)". A day with "No smoking" is a day with a slip. */
export function thingName(t: Translate, { tracker, pick }: Thing): string {
  if (pick !== undefined) return t('links.option', { option: pickName(t, tracker, pick), name: tracker.name });
  return isQuitting(tracker) && isAllOrNothing(tracker) ? t('links.slip', { name: tracker.name }) : tracker.name;
}

function effectOf({
  outcome: { tracker },
  correlation,
}: Link): 'higher' | 'lower' | 'later' | 'earlier' | 'likelier' | 'rarer' {
  const rises = correlation > 0;
  if (isAllOrNothing(tracker)) return rises ? 'likelier' : 'rarer';
  if (kindOf(tracker).circular) return rises ? 'later' : 'earlier';
  return rises ? 'higher' : 'lower';
}

function causeOf(
  { catalog }: FormatContext,
  { factor: { tracker } }: Link,
  contrast: Contrast | null,
): 'any' | 'later' | 'more' | 'higher' {
  if (isAllOrNothing(tracker) || contrast?.threshold === null) return 'any';
  if (kindOf(tracker).circular) return 'later';
  return measureOf(tracker) === 'sum' || isClockUnit(catalog.units.get(tracker.unitId)) ? 'more' : 'higher';
}

const dayOf = ({ lag }: Link): 'sameDay' | 'nextDay' => (lag === 0 ? 'sameDay' : 'nextDay');

/** "Higher with more Sleep" or "Lower the day after Wine", under a title that names the outcome. */
export function linkHeadline(format: FormatContext, link: Link, contrast: Contrast | null): string {
  const { t } = format;
  const when = t(`links.brief.${dayOf(link)}.${causeOf(format, link, contrast)}`, { name: thingName(t, link.factor) });
  const headline = `${t(`links.effect.${effectOf(link)}`)} ${when}`;
  const { tracker, pick } = link.outcome;
  return pick === undefined
    ? capitalised(headline)
    : t('links.ofOption', { option: pickName(t, tracker, pick), headline });
}

/** "On days when Sleep is higher, Mood tends to be higher". */
export function linkSentence(format: FormatContext, link: Link, contrast: Contrast | null): string {
  const { t } = format;
  const cause = causeOf(format, link, contrast);
  const when = t(`links.when.${dayOf(link)}.${cause === 'more' ? 'higher' : cause}`, {
    name: thingName(t, link.factor),
  });
  return `${when}, ${t(`links.then.${effectOf(link)}`, { name: thingName(t, link.outcome) })}`;
}

/** "Needs 9 more days with both". */
export function describeLacking(t: Translate, link: Link): string {
  const { days: count, unusual, usual } = link.lacks!;
  if (!unusual) return t('links.needs.days', { count });
  const lack = usual === 0 ? 'any' : isAllOrNothing(link[unusual].tracker) ? 'none' : 'unusual';
  // Nobody should be told that they need another slip.
  if (lack === 'any' && isQuitting(link[unusual].tracker)) return t('links.fewSlips');
  return t(`links.needs.${lack}`, { count, name: thingName(t, link[unusual]) });
}

export interface GroupRow extends DayGroup {
  /** "7 h or more, 176 days". */
  label: string;
  parts: ValueParts;
  /** The length of its bar, from 0 to 1. Null on a scale that doesn't start at zero. */
  share: number | null;
}

/** Bars start at zero, and end at the top of the scale where there is one. */
export function groupRows(
  format: FormatContext,
  { tracker }: Thing,
  groups: readonly (DayGroup & { name: string })[],
): GroupRow[] {
  const averages = groups.map(({ average }) => average);
  const whole = Math.max(...averages, isAllOrNothing(tracker) ? 1 : (scaleTopOf(tracker) ?? 0));
  const hasBars = !kindOf(tracker).circular && Math.min(...averages) >= 0 && whole > 0;
  return groups.map(({ name, days, average }) => ({
    days,
    average,
    label: format.t('links.group', { name, count: days }),
    parts: typicalDayParts(format, tracker, average),
    share: hasBars ? average / whole : null,
  }));
}

export function contrastRows(format: FormatContext, link: Link, { threshold, groups }: Contrast): GroupRow[] {
  const { t } = format;
  const { tracker } = link.factor;
  const context = kindOf(tracker).wording;
  const names =
    threshold === null
      ? [t(`links.groups.${dayOf(link)}.any`), t(`links.groups.${dayOf(link)}.none`)]
      : [
          t('charts.distribution.over', { from: joinParts(numberParts(format, tracker, threshold)), context }),
          t('links.groups.less', { context }),
        ];
  return groupRows(
    format,
    link.outcome,
    groups.map((group, side) => ({ ...group, name: names[side] })),
  );
}
