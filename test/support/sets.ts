import { expect } from 'vitest';

import { adopt } from '@/actions/adopt';
import { logEntry } from '@/actions/entries';
import { logSet } from '@/actions/sessions';
import { loadChart } from '@/db/repos/charts';
import { loadSeries } from '@/db/repos/series';
import { chartModel } from '@/lib/charts';
import { completeRequest } from '@/lib/charts/request';
import { readingText } from '@/lib/charts/words';
import { describeSet } from '@/lib/checkins/logged';
import { describeAggregate } from '@/lib/entries/describe';
import { TEMPLATES } from '@/lib/library';
import { definitionFor } from '@/lib/library/definitions';
import { setOffersFor } from '@/lib/library/set-offers';
import { readDate } from '@/lib/phrases/log-dates';
import { describeLogReading, readLogLine } from '@/lib/phrases/log-line';
import { readSetLine } from '@/lib/phrases/set-line';
import { bucketParts } from '@/lib/stats/bucket-parts';
import { DAY, dayOf, momentNow } from '@/lib/time/days';
import { joinParts } from '@/lib/units/format';

import { SIZE, theme } from './charts';
import { openNotebook } from './formulas';
import { act } from './store';

/** A notebook whose check-ins are made and logged by typing lines. Its clock stands at noon on 28 October 2026. */
export async function openSets({ tag = 'en-US', owned = true } = {}) {
  const book = await openNotebook({ owned });
  const { store, clock, named } = book;
  const format = () => book.format(tag);
  const calendar = () => ({ today: dayOf(momentNow(clock), 0), dayStart: 0, weekStart: 1 });
  const read = (line) => {
    const context = { ...format(), clock, dates: readDate };
    const readings = readLogLine(line, context);
    return { readings, sets: readSetLine(line, context, readings) };
  };
  const say = ({ key, params }) => format().t(key, params);

  async function chart(type, names, more = {}) {
    const asked = { type, trackers: names.map(named), period: 'month', shift: 0, compact: false, calendar: calendar() };
    const request = completeRequest(store.catalog, { ...asked, ...more });
    const model = chartModel(
      { ...request, ...format(), theme },
      await store.read((reader) => loadChart(reader, request)),
    );
    expect(JSON.stringify(model.draw(SIZE))).not.toMatch(/NaN|null/);
    const rows = Array.from({ length: model.readingCount }, (_, index) => readingText(model.reading(index)));
    return { ...model, rows: rows.filter((row) => !row.includes('No entry')) };
  }

  return {
    ...book,
    format,
    calendar,
    chart,
    make: (line) => act(store, adopt, setOffersFor(line, format())[0].adoption),
    use(templateId, more = {}) {
      const definition = definitionFor(
        TEMPLATES.find(({ id }) => id === templateId),
        format().locale,
      );
      return act(store, adopt, { definition, templateId, ...more });
    },
    /** What the palette would say of a line. */
    preview(line) {
      const {
        sets: [set],
        readings: [reading],
      } = read(line);
      const { problem } = set ?? reading ?? {};
      if (problem || !(set ?? reading)) return problem && say(problem);
      const facts = set
        ? [`${set.checkin.name}: ${describeSet(format(), set)}`, set.note]
        : [`${reading.tracker.name}: ${describeLogReading(format(), reading, calendar()).value}`, reading.entry.note];
      return facts.filter(Boolean).join(' | ');
    },
    /** Logs each line as the palette would, and gives what the last one wrote. */
    async type(...lines) {
      let written;
      for (const line of lines) {
        const {
          sets: [set],
          readings: [reading],
        } = read(line);
        expect([line, (set ?? reading).problem, set?.note ?? null]).toEqual([line, undefined, null]);
        written = await (set ? act(store, logSet, set) : act(store, logEntry, reading.entry));
      }
      return written;
    },
    /** A tracker's figure from one date to another, or for October. */
    async figure(name, from = '2026-10-01', to = '2026-10-31') {
      const range = { from: Date.parse(from) / DAY, to: Date.parse(to) / DAY };
      const [bucket] = await store.read((reader) => loadSeries(reader, named(name), [range]));
      return joinParts(bucketParts(format(), named(name), bucket));
    },
    async latest(name) {
      const result = await book.result(name);
      return typeof result === 'number' ? describeAggregate(format(), named(name), result) : result;
    },
    split: async (amount, by, type = 'distribution', only?) =>
      (await chart(type, [amount], { split: { amount: named(amount), by: named(by), only } })).rows,
  };
}
