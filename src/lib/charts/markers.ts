import { groupBy } from '@/lib/collections';
import { markersOf, type DayMarker } from '@/lib/markers';
import { isolated } from '@/lib/text/direction';
import { firstFew } from '@/lib/text/letters';
import { daysIn, inRange, type DayRange } from '@/lib/time/days';
import { formatDayNear } from '@/lib/time/format';

import { LABEL_SIZE, shortened, textWidth } from './labels';
import type { ChartContext, ChartModel, Drawing, Label, Paint } from './model';
import { brokenLine, roundedBox } from './shapes';

const HEADROOM = 18;
const LABEL_GAP = 5;
const LEAST_LABEL_WIDTH = 40;
const MOST_NAMED = 3;

const labelsOf = (markers: readonly DayMarker[]): string => markers.map(({ label }) => isolated(label)).join(', ');

/** Each label goes to the right of its line, or to the left where only that has room. */
function placeLabels(lines: readonly { x: number; text: string }[], width: number, color: string): Label[] {
  let taken = 0;
  return lines.flatMap(({ x, text: whole }, index): Label[] => {
    const [left, right] = [x - taken, (lines[index + 1]?.x ?? width + LABEL_GAP) - x].map(
      (room) => room - 2 * LABEL_GAP,
    );
    const onRight = right >= Math.min(textWidth(whole, LABEL_SIZE.strong), left);
    const room = onRight ? right : left;
    const text = shortened(whole, room);
    taken = onRight ? x + LABEL_GAP + textWidth(text, LABEL_SIZE.strong) : x;
    if (room < LEAST_LABEL_WIDTH) return [];
    return [
      {
        text,
        color,
        x: x + (onRight ? LABEL_GAP : -LABEL_GAP),
        y: HEADROOM / 2,
        anchor: onRight ? 'start' : 'end',
        strong: true,
      },
    ];
  });
}

/** Adds the markers that fall in a chart's days. `ranges` are its slots in order of time, or its calendar's cells. */
export function withMarkers(context: ChartContext, model: ChartModel, ranges: readonly DayRange[]): ChartModel {
  const { t, theme, catalog, calendar, locale, trackers } = context;
  const slotOf = ({ day }: DayMarker): number => ranges.findIndex((range) => inRange(day, range));
  const markers = (context.markers ?? markersOf(catalog, trackers)).filter((marker) => slotOf(marker) >= 0);
  if (markers.length === 0) return model;

  const paint: Paint = { stroke: theme.text, strokeWidth: 1.25, strokeDasharray: '2 3' };
  const dated = markers.map(({ label, day }) =>
    t('markers.dated', { label, date: formatDayNear(day, calendar.today, 'short', locale) }),
  );
  const days = [...groupBy(markers, ({ day }) => day).values()];
  const hasColumns = context.type === 'trend' || context.type === 'comparison';
  const keys = dated.length > MOST_NAMED ? [t('markers.count', { count: dated.length })] : dated;

  function drawOn(drawing: Drawing): Drawing {
    const { timeAxis, spots, marks, labels } = drawing;
    if (!timeAxis) {
      const cells = days.flatMap(([marker]) => spots[slotOf(marker)]?.boxes ?? []);
      return {
        ...drawing,
        marks: [...marks, ...cells.map((cell) => ({ ...paint, d: roundedBox(cell, Math.min(cell.height / 4, 8)) }))],
      };
    }
    const lines = days.map((same) => {
      const slot = slotOf(same[0]);
      const place = slot + (same[0].day - ranges[slot].from) / daysIn(ranges[slot]);
      return { x: timeAxis.x + (place * timeAxis.width) / ranges.length, text: labelsOf(same) };
    });
    const d = lines.map(({ x }) =>
      brokenLine([
        { x, y: timeAxis.y + 2 },
        { x, y: timeAxis.y + timeAxis.height },
      ]),
    );
    const names = hasColumns ? placeLabels(lines, timeAxis.x + timeAxis.width, theme.supporting) : [];
    return { ...drawing, marks: [...marks, { ...paint, d: d.join('') }], labels: [...labels, ...names] };
  }

  return {
    ...model,
    gist: `${model.gist}. ${t('markers.spoken', { count: dated.length, markers: firstFew(dated, MOST_NAMED) })}`,
    // One or two always have room for their labels above the columns.
    legend:
      hasColumns && days.length <= 2 ? model.legend : [...model.legend, ...keys.map((label) => ({ label, paint }))],
    reading(index) {
      const reading = model.reading(index);
      const range = context.type === 'streak' ? reading.range : ranges[index];
      const here = markers.filter(({ day }) => range && inRange(day, range));
      return here.length === 0
        ? reading
        : { ...reading, remark: [reading.remark, labelsOf(here)].filter(Boolean).join(' · ') };
    },
    draw: (size) => drawOn(model.draw({ ...size, headroom: HEADROOM })),
  };
}
