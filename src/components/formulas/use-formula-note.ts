import { useCalendar, useFormatContext, useOverview } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { describeAggregate } from '@/lib/entries/describe';
import { describeState } from '@/lib/formulas/describe';

/** For a card, under its period's figure: "Latest: 4.00 $/gal", or why there is no result. Only a formula has one. */
export function useFormulaNote(tracker: Tracker): string | undefined {
  const format = useFormatContext();
  const calendar = useCalendar();
  const headline = useOverview(tracker)?.headline;
  if (typeof headline?.result !== 'number') return headline && describeState(format, headline, calendar);
  return format.t('formulas.latest', { value: describeAggregate(format, tracker, headline.result) });
}
