import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { recordOwnership } from '@/actions/purchases';
import type { Reader } from '@/db/reader';
import { loadExtent } from '@/db/repos/day-totals';
import { loadSeries } from '@/db/repos/series';
import { Store } from '@/db/store';
import type { Tracker } from '@/lib/catalog';
import { checkinsOf, trackersOf } from '@/lib/checkins/checkins';
import { withoutNoise } from '@/lib/numbers/precision';
import { sumOf } from '@/lib/stats/totals';
import type { Locale } from '@/lib/text/locale';
import { Problem } from '@/lib/text/problem';
import { ALL_DAYS, isoDate } from '@/lib/time/days';
import { clock } from '@/platform/clock';
import { describeBadRow, describeLeftOut } from '@/transfer/import/describe';

import { importInto } from '../../test/support/importing';
import { act, openStore } from '../../test/support/store';
import { translatorFor } from '../../test/support/translator';
import type { Subcommand } from './types';

async function summarise(reader: Reader, tracker: Tracker): Promise<object> {
  const [{ totals }] = await loadSeries(reader, tracker, [ALL_DAYS]);
  const days = (await loadExtent(reader, [tracker]))!;
  const [sum, min, max] = [sumOf(totals), totals.min, totals.max].map((value) => value && withoutNoise(value));
  const [firstDay, lastDay] = [days.from, days.to].map(isoDate);
  return { name: tracker.name, count: totals.entries, sum, min, max, firstDay, lastDay };
}

/** Imports a file into an empty database with no tracker limit, as the preview would with nothing changed. */
export async function importFresh(
  path: string,
  locale: Locale,
): Promise<{ store: Store } & Awaited<ReturnType<typeof importInto>>> {
  // npm runs scripts from the project's root, wherever it was called.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', path));
  const store = await openStore({ clock });
  await act(store, recordOwnership, 'inspect', ['unlimited']);
  return { ...(await importInto(store, bytes, { locale, name: basename(path) })), store };
}

export const importFile: Subcommand = {
  usage: '<file>',
  async run(path, { locale }) {
    const t = translatorFor(locale);
    try {
      const { plan, store } = await importFresh(path, locale);
      const leftOut = describeLeftOut(plan, t);
      const checkins = checkinsOf(store.catalog).map((checkin) => ({
        name: checkin.name,
        trackers: trackersOf(store.catalog, checkin).map(({ name }) => name),
      }));
      return {
        trackers: await Promise.all(
          store.catalog.trackers.map((one) => store.read((reader) => summarise(reader, one))),
        ),
        errors: plan.badRows.listed.map((row) => ({ line: row.line, reason: describeBadRow(row, t) })),
        questions: plan.questions.map(({ text, answers, assumed }) => ({
          question: text,
          answers: answers.map(({ label }) => label),
          assumed: answers.find(({ value }) => value === assumed)?.label,
        })),
        ...(leftOut.length > 0 && { leftOut }),
        ...(checkins.length > 0 && { checkins }),
      };
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      return { trackers: [], errors: [{ line: 1, reason: t(error.key, error.params) }], questions: [] };
    }
  },
};
