import { oneTapValue } from '@/lib/entries/rules';
import type { FormatContext } from '@/lib/text/format-context';
import { MINUTE, type Moment } from '@/lib/time/days';
import type { Reminder } from '@/platform/reminders/types';

import type { ActiveRule, Rule } from './rules';
import { describeValue } from './words';

/** One firing of a rule. */
export interface Occurrence extends ActiveRule {
  moment: Moment;
}

const GRACE = 2 * MINUTE;

/** Whether the time is past the grace period, which means that the app wasn't running when it came due. */
export const isMissed = (moment: Moment, now: number): boolean => now - moment.at > GRACE;

const reminderIdOf = ({ rule, moment }: Occurrence): string => `${rule.id} ${moment.at} ${moment.utcOffset}`;

export function readReminderId(id: string): { ruleId: string; moment: Moment } {
  const [ruleId, at, utcOffset] = id.split(' ');
  return { ruleId, moment: { at: Number(at), utcOffset: Number(utcOffset) } };
}

function causeOf({ t, catalog }: FormatContext, { trigger, place, sourceTrackerId }: Rule): string {
  const source = catalog.trackerById.get(sourceTrackerId ?? '');
  const cause = source?.hidden ? 'schedule' : trigger;
  return t(`automations.reminder.${cause}`, { place: place?.name ?? '', tracker: source?.name ?? '' });
}

/** Notifications reach lock screens and watches, so they name no hidden tracker. */
export function reminderFor(format: FormatContext, occurrence: Occurrence): Reminder {
  const { t } = format;
  const { rule, target, moment } = occurrence;
  const usual = target.hidden ? null : oneTapValue(target);
  return {
    id: reminderIdOf(occurrence),
    at: moment.at,
    title: target.hidden ? t('automations.reminder.hidden') : t('automations.reminder.title', { tracker: target.name }),
    body: causeOf(format, rule),
    logLabel: usual && t('automations.reminder.log', { value: describeValue(format, target, usual) }),
    group: t('automations.reminder.group'),
  };
}
