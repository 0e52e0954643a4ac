import { oneTapValue } from '@/lib/entries/rules';
import type { FormatContext } from '@/lib/text/format-context';
import { DAY, MINUTE, momentAt, momentOfWallTime, wallTime, type Moment } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';
import type { Reminder, ReminderAnswer, Repeating } from '@/platform/reminders/types';

import type { ActiveRule, Rule } from './rules';
import { askedName, describeValue } from './words';

/** One firing of a rule. */
export interface Occurrence extends ActiveRule {
  moment: Moment;
  snoozedUntil?: Moment;
}

export const ringsAt = ({ moment, snoozedUntil }: Occurrence): Moment => snoozedUntil ?? moment;

const GRACE = 2 * MINUTE;

/** Whether the time is past the grace period, which means that the app wasn't running when it came due. */
export const isMissed = (moment: Moment, now: number): boolean => now - moment.at > GRACE;

const reminderIdOf = ({ rule, moment, snoozedUntil }: Occurrence): string =>
  [rule.id, moment.at, moment.utcOffset, ...(snoozedUntil ? [snoozedUntil.at] : [])].join(' ');

const REPEATING = 'repeats';

export const repeatingIdOf = (rule: Rule, { minute, ...days }: Repeating): string =>
  [rule.id, REPEATING, minute, ...Object.values(days)].join(' ');

/** Which occurrence a notification was for. One that repeats stands for its time nearest to when it was shown. */
export function readAnswer({ reminderId, shownAt }: ReminderAnswer, clock: Clock): { ruleId: string; moment: Moment } {
  const [ruleId, ...parts] = reminderId.split(' ');
  if (parts[0] !== REPEATING) return { ruleId, moment: { at: Number(parts[0]), utcOffset: Number(parts[1]) } };
  // The alarm may have been late, or shown in another time zone.
  const time = Number(parts[1]) * MINUTE;
  const day = Math.round((wallTime(momentAt(shownAt, clock)) - time) / DAY);
  return { ruleId, moment: momentOfWallTime(day * DAY + time, clock) };
}

function causeOf({ t, catalog }: FormatContext, { trigger, place, sourceTrackerId }: Rule): string {
  const source = catalog.trackerById.get(sourceTrackerId ?? '');
  const cause = source?.hidden ? 'schedule' : trigger;
  return t(`automations.reminder.${cause}`, { place: place?.name ?? '', tracker: source?.name ?? '' });
}

/** Notifications reach lock screens and watches, so they name no hidden tracker, and with `hidesValues` none at all. */
export function reminderFor(format: FormatContext & { hidesValues?: boolean }, occurrence: Occurrence): Reminder {
  const { t, hidesValues } = format;
  const { rule, target } = occurrence;
  const isUnnamed = hidesValues || target.hidden;
  const usual = isUnnamed ? null : oneTapValue(target);
  return {
    id: reminderIdOf(occurrence),
    title: isUnnamed
      ? t('automations.reminder.hidden')
      : t('automations.reminder.title', { tracker: askedName(format.catalog, target) }),
    body: hidesValues ? t('automations.reminder.schedule') : causeOf(format, rule),
    logLabel: usual && t('automations.reminder.log', { value: describeValue(format, target, usual) }),
    snoozeLabel: t('today.reminder.snooze'),
    group: t('automations.reminder.group'),
  };
}
