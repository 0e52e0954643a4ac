import type { Catalog, Tracker } from '@/lib/catalog';
import { valueProblem } from '@/lib/entries/rules';
import type { Locale } from '@/lib/text/locale';
import { nameProblem } from '@/lib/text/names';
import type { FieldMessages, Message } from '@/lib/text/problem';

import { RADII } from './places';
import { allRules, openTrackerOf, ruleValue, type Place, type Rule, type RuleFields } from './rules';
import { fromCron } from './schedule';

/** The chain of trackers through which these rules lead from `from` to `to`, if there is one. */
function pathBetween(catalog: Catalog, rules: readonly Rule[], from: Tracker, to: Tracker): Tracker[] | undefined {
  const paths = new Map([[from, [from]]]);
  for (const [tracker, path] of paths) {
    for (const { sourceTrackerId, targetTrackerId } of rules) {
      const next = tracker.memberIds.includes(sourceTrackerId ?? '') && catalog.trackerById.get(targetTrackerId);
      if (next && !paths.has(next)) paths.set(next, [...path, next]);
    }
  }
  return paths.get(to);
}

function sourceProblem(catalog: Catalog, fields: RuleFields, ownId: string | undefined): Message | undefined {
  const source = openTrackerOf(catalog, fields.sourceTrackerId);
  const target = openTrackerOf(catalog, fields.targetTrackerId);
  if (!source) return { key: 'automations.problem.tracker' };
  if (source === target) return { key: 'automations.problem.same' };
  if (!target || fields.action !== 'log') return undefined;
  // Rules that are off count too, so that turning one on can never close a loop.
  const others = allRules(catalog).filter(({ id, action }) => id !== ownId && action === 'log');
  const back = pathBetween(catalog, others, target, source);
  const path = back && [source, ...back].map(({ name }) => name).join(' → ');
  return path ? { key: 'automations.problem.loop', params: { path } } : undefined;
}

function placeProblems(place: Place | null): FieldMessages {
  if (!place) return { place: { key: 'automations.problem.place' } };
  const [min, max] = [Math.min(...RADII), Math.max(...RADII)];
  const fits = place.radiusM >= min && place.radiusM <= max;
  return {
    placeName: nameProblem(place.name, []),
    radius: fits ? undefined : { key: 'automations.problem.radius', params: { min, max } },
  };
}

function triggerProblems(catalog: Catalog, fields: RuleFields, ownId: string | undefined): FieldMessages {
  if (fields.trigger === 'onEntry') return { source: sourceProblem(catalog, fields, ownId) };
  if (fields.trigger !== 'schedule') return placeProblems(fields.place);
  return fromCron(fields.cron) ? {} : { days: { key: 'automations.problem.days' } };
}

export function ruleProblems(catalog: Catalog, fields: RuleFields, locale: Locale, ownId?: string): FieldMessages {
  const target = openTrackerOf(catalog, fields.targetTrackerId);
  const logs = target && fields.action === 'log';
  return {
    ...triggerProblems(catalog, fields, ownId),
    target: target ? undefined : { key: 'automations.problem.tracker' },
    value: logs ? valueProblem(catalog, target, ruleValue(target, fields), locale) : undefined,
  };
}
