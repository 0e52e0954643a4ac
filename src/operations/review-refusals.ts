import { forgetRefusals } from '@/actions/outside-logs';
import type { App } from '@/context/app';
import { formatContextOf, say, translate as t } from '@/context/language';
import type { LogPrefill } from '@/context/log-prefills';
import { ask } from '@/context/questions';
import { loadRefusedLogs } from '@/db/repos/refused-logs';
import type { Catalog } from '@/lib/catalog/types';
import { findCheckin } from '@/lib/checkins/checkins';
import { idsOf } from '@/lib/collections';
import { formInputsOf } from '@/lib/incoming/set-link';
import { readWholeSet } from '@/lib/phrases/set-values';
import type { OutsideLog } from '@/lib/surfaces/outside-log';
import { describeRefused } from '@/lib/surfaces/refused';

import { startPrefilledCheckin } from './open-checkin';
import { openPrefilledLog } from './open-log';

function correct(catalog: Catalog, { trackerId, text }: OutsideLog, prefill: LogPrefill): void {
  const checkin = findCheckin(catalog, trackerId);
  if (!checkin) return openPrefilledLog(prefill);
  const format = formatContextOf(catalog);
  startPrefilledCheckin(checkin.id, {
    ...prefill,
    inputs: formInputsOf(format, readWholeSet(checkin, text ?? '', format)),
  });
}

/** Shows each outside log that couldn't be accepted. One that is put off comes back the next time. */
export async function reviewRefusals({ store }: App): Promise<void> {
  const waiting = await store.read(loadRefusedLogs);
  for (const [index, { id, log, reason }] of waiting.entries()) {
    const told = log && describeRefused(formatContextOf(store.catalog), store.clock, log);
    const left = waiting.slice(index);
    const answer = await ask({
      title: t('widgets.refused.title'),
      message: told ? `${told.facts}\n\n${say(reason)}` : say(reason),
      answers: [
        ...(told ? [{ value: 'correct', label: t('widgets.refused.correct') }] : []),
        { value: 'discard', label: t('widgets.refused.discard'), destructive: true },
        ...(left.length > 1
          ? [{ value: 'discardAll', label: t('widgets.refused.discardAll', { count: left.length }), destructive: true }]
          : []),
      ],
      cancelLabel: t('widgets.refused.later'),
    });
    if (!answer) return;
    await store.write((tx) => forgetRefusals(tx, answer === 'discardAll' ? idsOf(left) : [id]));
    if (log && told && answer === 'correct') correct(store.catalog, log, told.prefill);
    if (answer !== 'discard') return;
  }
}
