import { greatest, range } from 'd3-array';

import { groupBy } from '@/lib/collections';
import { dateOfMonth, DAY, isoDate, type Day } from '@/lib/time/days';
import { formatDay, formatWeekday } from '@/lib/time/format';
import { rangeOf } from '@/lib/time/periods';

import { LABEL_ROW, LABEL_SIZE, textWidth } from './labels';
import type { Box, ChartContext, Drawing, Label, Paint, Size } from './model';
import { inkOn } from './shades';
import { joinMarks, roundedBox } from './shapes';

export interface Cell {
  day: Day;
  paint: Paint;
  /** The day's value in words, for cells with room for it. */
  text?(): string;
}

interface Layout extends Pick<Drawing, 'height' | 'labels' | 'keySteps'> {
  boxes: Box[];
}

const MOST_DAYS_AS_PAGE = 42;
const PAGE = { gap: 4, tallestRow: 72 };
const VALUE_ROOM: Size = { width: 64, height: 38 };
const STRIP = { gutter: 16, roomyPitch: 7.5, goodPitch: 10, widestPitch: 26, gap: 8 };
const FOLDS = [1, 2, 3];
const LEAST_MONTH_GAP = 3;

/** Weeks as rows, like a wall calendar. */
function pageLayout(
  { calendar, locale, theme }: ChartContext,
  cells: readonly Cell[],
  { width, height }: Size,
): Layout {
  const start = rangeOf('week', cells[0].day, calendar.weekStart).from;
  const rows = Math.floor((cells[cells.length - 1].day - start) / 7) + 1;
  const across = (width + PAGE.gap) / 7;
  const down = Math.min((height - LABEL_ROW + PAGE.gap) / rows, PAGE.tallestRow, across);
  const size = { width: across - PAGE.gap, height: down - PAGE.gap };
  const boxes = cells.map(({ day }) => ({
    ...size,
    x: ((day - start) % 7) * across,
    y: LABEL_ROW + Math.floor((day - start) / 7) * down,
  }));
  const texts = cells.map((cell) => cell.text?.() ?? '');
  const showsValues =
    size.height >= VALUE_ROOM.height &&
    size.width >= VALUE_ROOM.width &&
    texts.every((text) => textWidth(text, LABEL_SIZE.strong) < size.width - 12);

  const weekdays = range(7).map((column): Label => ({
    text: formatWeekday(calendar.weekStart + column, 'weekdayShort', locale),
    x: column * across + size.width / 2,
    y: LABEL_ROW / 2 - 2,
    anchor: 'middle',
  }));
  const dates = cells.flatMap(({ day, paint }, index): Label[] => {
    const { x, y } = boxes[index];
    const color = texts[index] && paint.fill ? inkOn(paint.fill) : theme.faint;
    const date = { text: String(dateOfMonth(day)), color };
    if (!showsValues) return [{ ...date, x: x + size.width / 2, y: y + size.height / 2, anchor: 'middle' }];
    return [
      { ...date, x: x + 8, y: y + 13, anchor: 'start' },
      { text: texts[index], color, x: x + size.width - 8, y: y + size.height - 13, anchor: 'end', strong: true },
    ];
  });
  return {
    boxes,
    labels: [...weekdays, ...dates],
    height: LABEL_ROW + rows * down - PAGE.gap,
    keySteps: { across: 1, down: 7 },
  };
}

/** Drops month labels that overflow, or that overlap the next label or the year label before them. */
function monthsWithRoom(months: readonly Label[], width: number): Label[] {
  const endOf = ({ text, x, strong }: Label): number => x + textWidth(text, strong ? LABEL_SIZE.strong : undefined);
  const touch = (a?: Label, b?: Label): boolean => !!a && a.y === b?.y && endOf(a) + LEAST_MONTH_GAP > b.x;
  return months.filter((month, index) => {
    const [before, after] = [months[index - 1], months[index + 1]];
    return month.strong || (endOf(month) <= width && !touch(month, after) && !(touch(before, month) && before.strong));
  });
}

/** Lays weeks out as columns. One year wraps into bands if its cells would be tiny; several get a band each. */
function stripLayout(
  { calendar, locale, compact }: ChartContext,
  cells: readonly Cell[],
  { width, height }: Size,
): Layout {
  const weekOf = (day: Day, first: Day): number =>
    Math.floor((day - rangeOf('week', first, calendar.weekStart).from) / 7);
  const weeks = weekOf(cells[cells.length - 1].day, cells[0].day) + 1;
  const byYear = weeks > 54 && !compact;
  const columnWith = (bands: number): number => (width - STRIP.gutter) / Math.ceil(weeks / bands);
  const rowWith = (bands: number): number => ((height + STRIP.gap) / bands - LABEL_ROW - STRIP.gap) / 7;
  const pitchWith = (bands: number): number => Math.min(columnWith(bands), rowWith(bands), STRIP.widestPitch);
  const folds = FOLDS.find((bands) => pitchWith(bands) >= STRIP.goodPitch) ?? greatest(FOLDS, pitchWith) ?? 1;
  // A card keeps its size, so its cells stretch to fill it.
  const pitch = byYear
    ? (width - STRIP.gutter) / 54
    : compact
      ? Math.min(columnWith(folds), 2 * pitchWith(folds))
      : pitchWith(folds);
  const down = compact ? Math.min(rowWith(folds), 2 * pitch) : pitch;
  const seam = Math.max(1, Math.round(pitch / 7));
  const bands = groupBy(cells, ({ day }) =>
    byYear ? isoDate(day).slice(0, 4) : Math.floor(weekOf(day, cells[0].day) / Math.ceil(weeks / folds)),
  );
  const bandHeight = LABEL_ROW + 7 * down + STRIP.gap;

  const monthStride = pitch >= STRIP.roomyPitch ? 1 : 3;
  const weekdays: Label[] = [];
  const months: Label[] = [];
  const boxes = [...bands.values()].flatMap((band, place) => {
    const top = place * bandHeight + LABEL_ROW;
    const start = rangeOf('week', byYear ? rangeOf('year', band[0].day, 0).from : band[0].day, calendar.weekStart).from;
    for (const row of down >= STRIP.roomyPitch ? [1, 3, 5] : []) {
      const text = formatWeekday(calendar.weekStart + row, 'weekdayLetter', locale);
      weekdays.push({ text, x: 5.5, y: top + row * down + (down - seam) / 2, anchor: 'middle' });
    }

    return band.map(({ day }, index) => {
      const x = STRIP.gutter + Math.floor((day - start) / 7) * pitch;
      const opensMonth = dateOfMonth(day) <= (index === 0 && place > 0 ? 7 : 1);
      const namesYear = byYear && index === 0;
      if (namesYear || (opensMonth && new Date(day * DAY).getUTCMonth() % monthStride === 0)) {
        const text = formatDay(day, namesYear ? 'year' : 'monthShort', locale);
        months.push({
          text,
          x: namesYear ? STRIP.gutter : x,
          y: top - LABEL_ROW / 2,
          anchor: 'start',
          strong: namesYear,
        });
      }
      return { x, y: top + ((day - start) % 7) * down, width: pitch - seam, height: down - seam };
    });
  });
  const labels = [...weekdays, ...monthsWithRoom(months, width)];
  return { boxes, labels, height: bands.size * bandHeight - STRIP.gap, keySteps: { across: 7, down: 1 } };
}

/** A cell for each day, in order. The cursor visits the first `stops` of them. */
export function drawCalendar(context: ChartContext, cells: readonly Cell[], stops: number, size: Size): Drawing {
  const { boxes, ...layout } = (cells.length <= MOST_DAYS_AS_PAGE ? pageLayout : stripLayout)(context, cells, size);
  const radius = Math.min(boxes[0].width / 4, boxes[0].height / 4, 8);
  const shapes = cells.map(({ paint }, index): [Paint, string] => {
    const { x, y, width, height } = boxes[index];
    const edge = paint.strokeWidth ?? 0;
    return [
      paint,
      roundedBox({ x: x + edge / 2, y: y + edge / 2, width: width - edge, height: height - edge }, radius),
    ];
  });
  return {
    ...layout,
    marks: joinMarks(shapes),
    spots: boxes.slice(0, stops).map((box) => ({ x: box.x + box.width / 2, y: box.y, boxes: [box] })),
  };
}
