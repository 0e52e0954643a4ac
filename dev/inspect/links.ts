import { loadHistoryRange } from '@/db/repos/history-range';
import { loadLinks } from '@/db/repos/links';
import { pickName } from '@/lib/charts/picks';
import type { Thing } from '@/lib/links/variables';
import { nameKey } from '@/lib/text/names';
import { calendarNow } from '@/lib/time/calendar';
import { ALL_DAYS } from '@/lib/time/days';

import { translatorFor } from '../../test/support/translator';
import { importFresh } from './import';
import type { Subcommand } from './types';

/** What "What goes with" would list for all of a file's dates, the strongest first. */
export const links: Subcommand = {
  usage: '<file> --tracker <name>',
  async run(path, { locale, tracker: name = '' }) {
    const { store } = await importFresh(path, locale);
    const { trackers } = store.catalog;
    const tracker = trackers.find((one) => nameKey(one.name) === nameKey(name));
    if (!tracker) throw new Error(`Give --tracker one of these: ${trackers.map((one) => one.name).join(', ')}.`);
    const calendar = calendarNow(store.catalog, store.clock, locale);
    const list = await store.read(async (reader) => {
      // A file may run past today, and all of its days are meant.
      const { to } = await loadHistoryRange(reader, trackers, calendar.today);
      return loadLinks(
        reader,
        tracker,
        ALL_DAYS,
        to > calendar.today ? { ...calendar, today: to + 1 } : calendar,
        false,
      );
    });
    const optionOf = (thing: Thing): string | undefined =>
      thing.pick && pickName(translatorFor(locale), thing.tracker, thing.pick);
    return {
      links: list.links.map(({ factor, outcome, lag, correlation }) => ({
        tracker: factor.tracker.name,
        lag,
        direction: correlation > 0 ? 'higher' : 'lower',
        option: optionOf(factor),
        outcome: optionOf(outcome),
      })),
    };
  },
};
