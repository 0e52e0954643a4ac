import type { FormatContext } from '@/lib/text/format-context';
import type { Message } from '@/lib/text/problem';
import { describeWhen } from '@/lib/time/describe';
import type { Calendar } from '@/lib/time/periods';

import type { Headline } from './headline';

/** Whether the formula itself is broken, as opposed to lacking data. */
export const isFault = ({ key }: Message): boolean => key.startsWith('formulas.problem.');

/** When a result is from, or in a few words why there is none. It names no input, since one may be hidden. */
export function describeState(format: FormatContext, { result, moment }: Headline, calendar: Calendar): string {
  const { t } = format;
  if (typeof result === 'number') return moment ? describeWhen(format, moment, calendar) : '';
  if (result.key === 'formulas.reason.zero') return t('formulas.state.zero');
  if (result.key === 'formulas.problem.elsewhere') return t('formulas.state.elsewhere');
  return t(isFault(result) ? 'formulas.state.fault' : 'formulas.state.none');
}
