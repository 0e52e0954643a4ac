import { type EntryDraft } from '@/actions/entries';
import type { App } from '@/context/app';
import { formatContextOf, translate } from '@/context/language';
import { notifyFailure } from '@/context/notices';
import { confirmed } from '@/context/questions';
import { loadEntry } from '@/db/repos/entry';
import { loadReadingAfter, loadReadingBefore } from '@/db/repos/meters';
import { numberParts } from '@/lib/entries/describe';
import { numberIn, valueForKind, valueProblem } from '@/lib/entries/rules';
import { compareValues } from '@/lib/numbers/precision';
import type { MessageKey } from '@/lib/text/problem';
import { dayOf, type Moment } from '@/lib/time/days';
import { formatDateAndTime, formatDay } from '@/lib/time/format';
import { isFuture } from '@/lib/time/future';
import { joinParts } from '@/lib/units/format';

/** Whether to go on saving. A meter reading that is below the one before it, or above a later one, asks first. */
export async function confirmMeterReading(app: App, draft: EntryDraft, entryId?: string): Promise<boolean> {
  const format = formatContextOf(app.store.catalog);
  const tracker = format.catalog.trackerById.get(draft.trackerId);
  if (!tracker?.meter) return true;
  const given = valueForKind(tracker, draft);
  // The save itself refuses these, with the reason.
  if (valueProblem(format.catalog, tracker, given, format.locale)) return true;
  const reading = numberIn(format.catalog, given, tracker.unitId);
  const at = draft.moment?.at ?? app.store.clock.now();
  const neighbours = await app.store
    .read((reader) =>
      Promise.all([loadReadingBefore(reader, tracker, at, entryId), loadReadingAfter(reader, tracker, at, entryId)]),
    )
    .catch(notifyFailure);
  if (!neighbours) return false;
  if (reading === null) return true;

  const [before, after] = neighbours;
  const shown = (value: number): string => joinParts(numberParts(format, tracker, value));
  const agrees = (title: MessageKey, message: string, answer: MessageKey): Promise<boolean> =>
    confirmed({
      title: translate(title),
      message,
      label: translate(answer),
      cancelLabel: translate('capture.meter.correct'),
    });
  if (before !== null && compareValues(reading, before) < 0) {
    const message = translate('capture.meter.explanation', { reading: shown(reading), before: shown(before) });
    return agrees('capture.meter.question', message, 'capture.meter.wasReset');
  }
  // A later reading that is below the earlier one too was a reset already.
  if (!after || compareValues(reading, after.reading) <= 0 || after.reading < (before ?? -Infinity)) return true;
  const day = formatDay(dayOf(after, 0), 'short', format.locale);
  const message = translate('sets.meter.explanation', { reading: shown(reading), after: shown(after.reading), day });
  return agrees('sets.meter.question', message, 'sets.meter.keep');
}

/** Whether to go on saving. A time in the future is more often a slip than a plan, so it asks. */
export async function confirmTime({ store }: App, moment: Moment | undefined): Promise<boolean> {
  if (!moment || !isFuture(moment.at, store.clock)) return true;
  const when = formatDateAndTime(moment, formatContextOf(store.catalog).locale);
  return confirmed({
    title: translate('common.future.question'),
    message: translate('common.future.explanation', { when }),
    label: translate('common.future.save'),
    cancelLabel: translate('common.future.correct'),
  });
}

/** Asks about whatever is doubtful in a new entry, or in an edit of the entry `entryId`. */
export async function confirmEntry(app: App, draft: EntryDraft, entryId?: string): Promise<boolean> {
  const saved = entryId ? await app.store.read((reader) => loadEntry(reader, entryId)) : null;
  const keepsTime = draft.moment?.at === saved?.at;
  return (keepsTime || (await confirmTime(app, draft.moment))) && confirmMeterReading(app, draft, entryId);
}
