import { logEntry } from '@/actions/entries';
import { createTracker } from '@/actions/trackers';
import { loadChartOrLink } from '@/db/repos/link-charts';
import { viewsFor } from '@/lib/charts/types';
import { chartOrLinkModel } from '@/lib/charts/with-links';
import { readingText, spokenSummary } from '@/lib/charts/words';
import { localeFor } from '@/lib/text/locale';
import { DEFAULT_LOOK } from '@/lib/theme/looks';
import { buildTheme } from '@/lib/theme/palette';
import { dayOf, momentNow, noonOf } from '@/lib/time/days';

import { FakeClock } from '../fakes/clock';
import { act, openStore } from './store';
import { translatorFor } from './translator';

export const theme = buildTheme(DEFAULT_LOOK, false);
export const SIZE = { width: 320, height: 220 };

/** A store on Wednesday, 28 October 2026, with weeks from Monday, and its charts as the app would make them. */
export async function charting(tag = 'en-US') {
  const clock = new FakeClock();
  const store = await openStore({ clock });
  const locale = localeFor(tag);
  const t = translatorFor(locale);
  const calendar = { today: dayOf(momentNow(clock), 0), dayStart: 0, weekStart: 1 };

  /** Each of `days` is a value, an entry, a list of either or null. The last is today's. */
  async function track(draft, days = []) {
    const tracker = await act(store, createTracker, { name: 'It', kind: 'number', ...draft });
    const history = typeof days === 'function' ? days(tracker) : days;
    await store.write(async (tx) => {
      for (const [index, logged] of history.entries()) {
        const moment = noonOf(calendar.today - history.length + 1 + index, clock);
        for (const entry of [logged ?? []].flat()) {
          await logEntry(tx, {
            trackerId: tracker.id,
            moment,
            ...(typeof entry === 'number' ? { value: entry } : entry),
          });
        }
      }
    });
    return tracker;
  }

  async function chart(type, trackers, options = {}) {
    const view = viewsFor(store.catalog, type, trackers[0])[0];
    const request = { type, trackers, view, period: 'month', shift: 0, compact: false, calendar, ...options };
    const context = { ...request, t, locale, theme, catalog: store.catalog };
    const model = chartOrLinkModel(context, await store.read((reader) => loadChartOrLink(reader, request)));
    if (!model) return null;
    const drawing = model.draw(SIZE);
    return {
      ...model,
      drawing,
      summary: spokenSummary(context, model),
      rows: Array.from({ length: model.readingCount }, (_, index) => readingText(model.reading(index))),
      keys: model.legend.map(({ label }) => label),
      axis: drawing.labels.filter(({ anchor, strong }) => anchor === 'end' && !strong).map(({ text }) => text),
    };
  }

  return { store, clock, calendar, track, chart };
}
