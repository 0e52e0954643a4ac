import { inputFor, readInput, startingDraft, touchedDraft, type CaptureDraft } from '@/lib/capture/draft';
import { NO_VALUE } from '@/lib/entries/rules';
import { EVERY_DAY } from '@/lib/goals/schedule';
import type { FormatContext } from '@/lib/text/format-context';
import { cleanName } from '@/lib/text/names';
import type { FieldMessages } from '@/lib/text/problem';

import { conditionFormOf, readCondition, type ConditionForm } from './conditions';
import { coordinatesText, readCoordinates } from './places';
import { openTrackerOf, ruleValue, type RuleFields } from './rules';
import { fromCron, toCron, type Schedule } from './schedule';

/** What the editor holds. It keeps every trigger's fields, so that trying another loses nothing. */
export interface RuleForm extends Pick<
  RuleFields,
  'trigger' | 'sourceTrackerId' | 'action' | 'targetTrackerId' | 'onlyIfUnlogged'
> {
  /** Undefined stands for the source's usual one. */
  condition: ConditionForm | undefined;
  schedule: Schedule;
  placeName: string;
  coordinates: string;
  radiusM: number;
  /** Undefined stands for the tracker's default. */
  value: CaptureDraft | undefined;
}

const USUAL_SCHEDULE: Schedule = { weekdays: EVERY_DAY, monthDay: null, times: [9 * 60] };
const USUAL_RADIUS = 150;

export function formOf({ catalog, locale }: FormatContext, rule: Partial<RuleFields>): RuleForm {
  const target = catalog.trackerById.get(rule.targetTrackerId ?? '');
  const logged = target && rule.action === 'log' && ruleValue(target, rule as RuleFields);
  const input = logged && inputFor(target, logged, { units: catalog.units, locale });
  return {
    trigger: rule.trigger ?? 'schedule',
    schedule: fromCron(rule.cron ?? null) ?? USUAL_SCHEDULE,
    placeName: rule.place?.name ?? '',
    coordinates: rule.place ? coordinatesText(rule.place, locale) : '',
    radiusM: rule.place?.radiusM ?? USUAL_RADIUS,
    sourceTrackerId: rule.sourceTrackerId ?? null,
    condition: conditionFormOf({ catalog, locale }, rule),
    action: rule.action ?? 'remind',
    targetTrackerId: rule.targetTrackerId ?? '',
    value: input ? touchedDraft(input) : undefined,
    onlyIfUnlogged: rule.onlyIfUnlogged ?? false,
  };
}

/** Converts the form to an enabled rule, with errors for the fields that couldn't be parsed. */
export function readForm(
  { t, locale, catalog }: FormatContext,
  form: RuleForm,
): { fields: RuleFields; unread: FieldMessages } {
  const { trigger, action, targetTrackerId, radiusM } = form;
  const context = { t, locale, units: catalog.units };
  const target = action === 'log' ? openTrackerOf(catalog, targetTrackerId) : undefined;
  const reading = target && readInput(target, (form.value ?? startingDraft(target, context)).input, context);
  const { value, unitId, ...picked } = reading?.value ?? NO_VALUE;
  const typed = trigger === 'arrive' || trigger === 'leave' ? form.coordinates.trim() : '';
  const { condition, problem } = readCondition(
    { t, locale, catalog },
    trigger === 'onEntry' ? form.sourceTrackerId : null,
    form.condition,
  );
  const point = readCoordinates(typed);
  return {
    fields: {
      trigger,
      cron: trigger === 'schedule' ? toCron(form.schedule) : null,
      place: point && { name: cleanName(form.placeName), ...point, radiusM },
      sourceTrackerId: trigger === 'onEntry' ? form.sourceTrackerId : null,
      condition,
      action,
      targetTrackerId,
      amount: value === null ? null : { value, unitId },
      ...picked,
      onlyIfUnlogged: action === 'remind' && form.onlyIfUnlogged,
      enabled: true,
    },
    unread: {
      ...(problem && { condition: problem }),
      ...(reading?.problem && { value: reading.problem }),
      ...(typed !== '' && !point && { place: { key: 'automations.problem.coordinates' } }),
    },
  };
}
