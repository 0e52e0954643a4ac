import { aggregateParts, describeWhen, NO_NUMBER, numberParts, type Wording } from '@/lib/describe';
import type { Message } from '@/lib/problem';
import type { Calendar } from '@/lib/time/periods';
import { amountParts, type ValueParts } from '@/lib/units/format';

import type { Headline, InputReading } from './headline';
import { countsDays } from './tree';

/** Whether logging more cannot help. */
export const isFault = ({ key }: Message): boolean => key.startsWith('formulas.problem.');

/** When a result is from, or in a few words why there is none. It names no input, since one may be hidden. */
export function describeState(wording: Wording, { result, moment }: Headline, calendar: Calendar): string {
  const { t } = wording;
  if (typeof result === 'number') return moment ? describeWhen(wording, moment, calendar) : '';
  if (result.key === 'formulas.reason.zero') return t('formulas.state.zero');
  if (result.key === 'formulas.problem.elsewhere') return t('formulas.state.elsewhere');
  return t(isFault(result) ? 'formulas.state.fault' : 'formulas.state.none');
}

/** An input's name, the number that the formula took from it, and when that is from. */
export function describeInput(
  wording: Wording,
  { reference, use, value, unitId, moment }: InputReading,
  calendar: Calendar,
): { name: string; value: ValueParts; when: string } {
  const { t, catalog, locale } = wording;
  const tracker = catalog.trackerById.get(reference.trackerId);
  const name = tracker?.name ?? t(`formulas.unknownInput.${reference.connected ? 'connected' : 'other'}`);
  if (tracker?.deletedAt !== null)
    return { name, value: NO_NUMBER, when: t(tracker ? 'formulas.deletedInput' : 'formulas.notHere') };
  if (!moment)
    return {
      name,
      value: NO_NUMBER,
      when: t(tracker.kind === 'calculated' ? 'formulas.state.none' : 'trackers.noEntries'),
    };

  const logged = describeWhen(wording, moment, calendar);
  const when = countsDays(use) ? t(`formulas.since.${use}`, { when: logged }) : logged;
  if (value === null) return { name, value: NO_NUMBER, when };
  if (countsDays(use)) return { name, value: amountParts(value, catalog.units.get(unitId), locale), when };
  const parts = tracker.kind === 'number' ? numberParts : aggregateParts;
  return { name, value: parts(wording, { ...tracker, unitId }, value), when };
}
