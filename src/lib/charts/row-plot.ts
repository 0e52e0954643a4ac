import { clamp } from '@/lib/numbers/clamp';

import { LABEL_ROW, LABEL_SIZE, shortened, textWidth } from './labels';
import type { Box, ChartContext, Drawing, Label, Paint, Size } from './model';
import { solidPaint } from './shades';
import { joinMarks, roundedBox } from './shapes';

interface BarRow {
  label: string;
  value: number;
  /** The value in words, shown at the right. */
  text: string;
  color: string;
}

export const ROW_HEIGHT = { least: 34, most: 48 } as const;
const TEXT_ROW = 21;
const MOST_ROWS = 24;

/** Draws horizontal bars below their labels, so that long labels fit. `whole` is the value of a full bar. */
export function drawRows({ theme }: ChartContext, rows: readonly BarRow[], whole: number, area: Box): Drawing {
  const pitch = clamp(area.height / rows.length, ROW_HEIGHT.least, ROW_HEIGHT.most);
  const thickness = Math.round(pitch * 0.4) - 6;

  const tracks = rows.map((_, index) => ({ ...area, y: area.y + index * pitch + TEXT_ROW, height: thickness }));
  const lengthOf = ({ value }: BarRow): number => value && Math.max(2, (value / whole) * area.width);

  return {
    height: area.y + rows.length * pitch,
    marks: joinMarks([
      ...tracks.map((track): [Paint, string] => [{ fill: theme.inset }, roundedBox(track, 4)]),
      ...rows.map((row, index): [Paint, string] => [
        solidPaint(theme, row.color),
        row.value ? roundedBox({ ...tracks[index], width: lengthOf(row) }, 4) : '',
      ]),
    ]),
    labels: rows.flatMap(({ label, text }, index): Label[] => {
      const y = tracks[index].y - TEXT_ROW / 2 - 1;
      const room = area.width - textWidth(text, LABEL_SIZE.strong);
      return [
        { text: shortened(label, room), x: area.x, y, anchor: 'start', strong: true },
        { text, x: area.x + area.width, y, anchor: 'end', strong: true, color: theme.faint },
      ];
    }),
    spots: tracks.map((track) => ({ x: track.x + track.width / 2, y: track.y, boxes: [track] })),
    keySteps: { across: 1, down: 1 },
  };
}

/** As many rows as fit, and then how many more the table has. */
export function drawRowList(
  context: ChartContext,
  rows: readonly BarRow[],
  whole: number,
  { width, height }: Size,
): Drawing {
  const { t, compact, theme } = context;
  const room = compact ? height : MOST_ROWS * ROW_HEIGHT.least;
  if (rows.length * ROW_HEIGHT.least <= room) return drawRows(context, rows, whole, { x: 0, y: 0, width, height });
  const shown = rows.slice(0, Math.floor((room - LABEL_ROW) / ROW_HEIGHT.least));
  const drawing = drawRows(context, shown, whole, { x: 0, y: 0, width, height: height - LABEL_ROW });
  const text = t('charts.distribution.moreInTable', { count: rows.length - shown.length });
  drawing.labels.push({
    text,
    x: 0,
    y: drawing.height + LABEL_ROW / 2,
    anchor: 'start',
    strong: true,
    color: theme.faint,
  });
  return { ...drawing, height: drawing.height + LABEL_ROW };
}
