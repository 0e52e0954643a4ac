import type { Catalog, Tracker } from '@/lib/catalog';
import { CONCEALED_VALUE, isConcealed } from '@/lib/catalog/concealment';
import { weekStartOf } from '@/lib/catalog/settings';
import { listedName } from '@/lib/checkins/pairs';
import { describeEntry, NO_NUMBER, unsaved } from '@/lib/entries/describe';
import type { EntryValue } from '@/lib/entries/rules';
import { weekFrom } from '@/lib/goals/schedule';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised, clipped } from '@/lib/text/letters';
import { dayOf, MINUTE, wallTime, type Moment } from '@/lib/time/days';
import { formatDay, formatDayNear, formatTime, formatWeekday } from '@/lib/time/format';

import { comparedValue } from './conditions';
import { ruleValue, type RuleFields } from './rules';
import { fromCron, type Schedule } from './schedule';

/** The placeholder for a field that isn't filled in yet. */
const BLANK = '…';
const LONGEST_QUOTE = 40;
const NAMED_DAYS = { '0123456': 'daily', '12345': 'weekdays', '06': 'weekends' } as const;

function listed({ t }: FormatContext, items: readonly string[]): string {
  const [first, last] = [items.slice(0, -1).join(', '), items[items.length - 1]];
  return first ? t('automations.words.and', { first, last }) : last;
}

function describeDays(format: FormatContext, { weekdays, monthDay, interval }: Schedule): string {
  const { t, locale, catalog } = format;
  if (interval) return capitalised(t('goals.schedule.every.day', { count: interval.days }));
  if (monthDay === 'last') return t('automations.words.lastOfMonth');
  if (monthDay !== null) return t('automations.words.dayOfMonth', { day: monthDay });
  const named = Object.entries(NAMED_DAYS).find(([days]) => days === weekdays.join(''));
  if (named) return t(`automations.words.${named[1]}`);
  const names = weekFrom(weekStartOf(catalog.records, locale))
    .filter((day) => weekdays.includes(day))
    .map((day) => formatWeekday(day, 'weekday', locale));
  return t('automations.words.every', { days: listed(format, names) });
}

/** Spanish says "a la 1:00" but "a las 2:00", so the first time's hour selects the plural form. */
function atTimes(format: FormatContext, days: string, moments: readonly Moment[]): string {
  const { t, locale } = format;
  const count = new Date(wallTime(moments[0])).getUTCHours() % (locale.hour12 ? 12 : 24);
  // A line never breaks before "AM".
  const times = moments.map((moment) => formatTime(moment, locale).replace(/\s/g, '\u00a0'));
  return t('automations.words.at', { days, count, times: listed(format, times) });
}

/** "tomorrow at 9:00 AM", by the calendar. */
export function describeDayAndTime(format: FormatContext, moment: Moment, now: Moment): string {
  const { t, locale } = format;
  const [day, today] = [dayOf(moment, 0), dayOf(now, 0)];
  const near = (['yesterday', 'today', 'tomorrow'] as const)[day - today + 1];
  const far =
    Math.abs(day - today) < 7 ? formatDay(day, 'weekday', locale) : formatDayNear(day, today, 'short', locale);
  return atTimes(format, near ? t(`automations.words.${near}`) : t('automations.words.onDay', { day: far }), [moment]);
}

const orBlank = (said: string): string => (said === NO_NUMBER.figure ? BLANK : said);

/** A value that is not an entry yet, in the tracker's present unit. */
export function describeValue(format: FormatContext, tracker: Tracker, value: EntryValue): string {
  if (isConcealed(tracker)) return CONCEALED_VALUE.figure;
  const said = describeEntry(format, tracker, unsaved(tracker, value));
  if (value.text === null) return orBlank(said);
  return format.t('automations.words.quoted', { text: clipped(said, LONGEST_QUOTE) });
}

/** What a reminder asks for: a whole pair, since that is the form that it opens. */
export const askedName = (catalog: Catalog, target: Tracker): string =>
  target.hidden ? target.name : listedName(catalog, target);

function nameOf({ t, catalog }: FormatContext, id: string | null): string {
  return id
    ? (catalog.trackerById.get(id)?.name ?? t('automations.words.missingTracker'))
    : t('automations.words.aTracker');
}

/** "When Pain is 7 or more". Undefined where any entry will do. */
export function describeCondition(format: FormatContext, rule: RuleFields): string | undefined {
  const source = format.catalog.trackerById.get(rule.sourceTrackerId ?? '');
  const compared = source && comparedValue(source, rule);
  if (!source || !compared) return undefined;
  const value = orBlank(describeEntry(format, source, compared.value));
  return format.t(`sets.rules.when.${compared.test}`, { tracker: source.name, value });
}

function describeTrigger(format: FormatContext, rule: RuleFields): string {
  const { trigger, cron, place, sourceTrackerId } = rule;
  const { t } = format;
  if (trigger === 'onEntry')
    return (
      describeCondition(format, rule) ?? t('automations.words.onEntry', { tracker: nameOf(format, sourceTrackerId) })
    );
  if (trigger !== 'schedule')
    return t(`automations.words.${trigger}`, { place: place?.name || t('automations.words.aPlace') });
  const schedule = fromCron(cron);
  if (!schedule) return BLANK;
  const times = schedule.times.map((time) => ({ at: time * MINUTE, utcOffset: 0 }));
  return atTimes(format, describeDays(format, schedule), times);
}

/** "Weekdays at 9:00 AM, remind me to log Water". */
export function describeRule(format: FormatContext, rule: RuleFields): string {
  const { t, catalog } = format;
  const target = catalog.trackerById.get(rule.targetTrackerId);
  const tracker =
    target && rule.action === 'remind' ? askedName(catalog, target) : nameOf(format, rule.targetTrackerId);
  const parts = { when: describeTrigger(format, rule), tracker };
  if (rule.action === 'remind') return t(`automations.words.${rule.onlyIfUnlogged ? 'remindUnless' : 'remind'}`, parts);
  const value = target ? describeValue(format, target, ruleValue(target, rule)) : BLANK;
  return t('automations.words.log', { ...parts, value });
}
