import { range as countTo } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { isChore } from '@/lib/goals/schedule';
import { describeAsked } from '@/lib/goals/words';
import { hasFormula } from '@/lib/kinds';
import { clamp } from '@/lib/numbers/clamp';
import { formatNumber } from '@/lib/numbers/format';
import { markOn, tallyOf, type Run, type Streak } from '@/lib/stats/streaks';
import type { MessageKey } from '@/lib/text/problem';
import { daysIn, type DayRange } from '@/lib/time/days';

import { LABEL_ROW, tickLabels } from './labels';
import type { Box, ChartContext, ChartModel, Drawing, Paint, Position, Size } from './model';
import { daysName } from './period-words';
import { drawRows, ROW_HEIGHT } from './row-plot';
import { fadedPaint } from './shades';
import { brokenLine, dot, joinMarks, roundedBox } from './shapes';
import { timeTicks } from './timeline';

export interface StreakData {
  streak: Streak;
  range: DayRange;
}

const STRIP_HEIGHT = 32;
const LEAST_DOT_PITCH = 8;
const LEAST_TICKED_RADIUS = 9;
const MOST_ROWS = 6;

const tick = ({ x, y }: Position, size: number): string =>
  brokenLine([
    { x: x - size, y },
    { x: x - size * 0.3, y: y + size * 0.7 },
    { x: x + size, y: y - size * 0.7 },
  ]);

/** The period from left to right: a chain of dots where there is room for them, and otherwise a bar for each run. */
function drawStrip(
  context: ChartContext,
  { streak, range }: StreakData,
  runs: readonly Run[],
  color: string,
  width: number,
): Pick<Drawing, 'marks'> & { boxes: Box[] } {
  const { theme, calendar } = context;
  const pitch = width / daysIn(range);
  const boxes = runs.map((run) => {
    const shown = { from: Math.max(run.from, range.from), to: Math.min(run.to, range.to, calendar.today) };
    return { x: (shown.from - range.from) * pitch, y: 0, width: daysIn(shown) * pitch, height: STRIP_HEIGHT };
  });
  if (streak.span !== 'day' || pitch < LEAST_DOT_PITCH) {
    const track = { fill: theme.inset, d: roundedBox({ x: 0, y: 0, width, height: STRIP_HEIGHT }, 4) };
    return { boxes, marks: [track, ...joinMarks(boxes.map((box) => [{ fill: color }, roundedBox(box, 4)]))] };
  }

  const radius = Math.min(pitch * 0.4, STRIP_HEIGHT / 2 - 1);
  const links = boxes.map(({ x, width: length }): [Paint, string] => [
    fadedPaint(theme, color),
    roundedBox({ x: x + pitch / 2, y: (STRIP_HEIGHT - radius / 2) / 2, width: length - pitch, height: radius / 2 }, 0),
  ]);
  const days = countTo(range.from, range.to + 1).flatMap((day): [Paint, string][] => {
    const middle = { x: (day - range.from + 0.5) * pitch, y: STRIP_HEIGHT / 2 };
    if (day > calendar.today) return [[{ stroke: theme.line }, dot(middle, radius - 0.5)]];
    const mark = markOn(streak, day);
    if (mark !== 'kept') return [[{ fill: theme.line }, dot(middle, mark === 'off' ? radius / 3 : radius)]];
    return [
      [{ fill: color }, dot(middle, radius)],
      [{ stroke: theme.card, strokeWidth: 2 }, radius >= LEAST_TICKED_RADIUS ? tick(middle, radius * 0.38) : ''],
    ];
  });
  return { boxes, marks: joinMarks([...links, ...days]) };
}

/** The strip, and under it the longest runs that fit. */
function drawRuns(context: ChartContext, data: StreakData, runs: readonly Run[], { width, height }: Size): Drawing {
  const { t, theme, locale, trackers } = context;
  const color = (trackers[0] ? theme.accent(trackers[0].color) : theme.tint).graphic;
  const strip = drawStrip(context, data, runs, color, width);
  const top = STRIP_HEIGHT + LABEL_ROW + 10;
  const room = clamp(Math.floor((height - top) / ROW_HEIGHT.least), 0, MOST_ROWS);
  const longest = [...runs].sort((a, b) => b.length - a.length || b.from - a.from).slice(0, room);
  const rows = drawRows(
    context,
    longest.map((run) => ({
      label: daysName(context, run),
      value: run.length,
      text: t(`charts.streak.length.${data.streak.unit}`, { count: run.length }),
      color,
    })),
    data.streak.best,
    { x: 0, y: top, width, height: height - top },
  );
  return {
    height: rows.height,
    timeAxis: { x: 0, y: -2, width, height: STRIP_HEIGHT + 4 },
    marks: [...strip.marks, ...rows.marks],
    labels: [
      ...tickLabels(timeTicks([data.range], locale), 0, width, STRIP_HEIGHT + LABEL_ROW / 2 + 2),
      ...rows.labels,
    ],
    spots: strip.boxes.map((box, index) => ({
      x: box.x + box.width / 2,
      y: box.y,
      boxes: [box, ...(rows.spots[longest.indexOf(runs[index])]?.boxes ?? [])],
    })),
  };
}

/** What to call the spans that were kept, and the note that says what keeps the streak going. */
function wordsFor({ unit, basis }: Streak, trackers: readonly Tracker[]): [MessageKey, MessageKey?] {
  if (unit === 'free') return ['trackers.figures.freeDays'];
  if (basis === 'logged' && trackers.some(hasFormula)) return ['formulas.chart.kept', 'formulas.chart.streak'];
  if (basis !== 'goal' && trackers[0] && isChore(trackers[0].schedule))
    return ['trackers.figures.timesDone', 'charts.streak.basis.chore'];
  return [basis === 'yes' ? 'trackers.figures.yesDays' : `charts.streak.kept.${basis}`, `charts.streak.basis.${basis}`];
}

export function streakModel(context: ChartContext, data: StreakData): ChartModel | null {
  const { streak, range } = data;
  if (streak.runs.length === 0) return null;
  const { t, locale, calendar } = context;
  const { span, unit: told, current, best } = streak;
  const elapsed = { from: range.from, to: Math.min(range.to, calendar.today) };
  const runs = streak.runs
    .filter(({ from, to }) => to >= elapsed.from && from <= elapsed.to)
    .map((run) => ({ ...run, to: Math.min(run.to, calendar.today) }));
  const tally = tallyOf(streak, elapsed, calendar.weekStart);
  const length = (count: number): string => t(`charts.streak.length.${told}`, { count });
  const figure = (label: string, count: number, unit = t(`charts.streak.unit.${told}`, { count })) => ({
    label,
    parts: { figure: formatNumber(count, locale), unit },
  });
  const goingFrom = current > 0 ? streak.runs[streak.runs.length - 1].from : null;

  const [tracker] = context.trackers;
  const [keptLabel, note] = wordsFor(streak, context.trackers);
  return {
    gist: t('charts.streak.gist', { current: length(current), best: length(best) }),
    figures: [
      figure(t('charts.streak.current'), current),
      figure(t('charts.streak.best'), best),
      figure(t(keptLabel), tally.kept, t('charts.streak.outOf', { length: describeAsked(t, tracker, span, tally.of) })),
    ],
    notes: [...(note ? [t(note)] : []), t('charts.streak.runs', { count: runs.length })],
    legend: [],
    columns: [t('charts.streak.run'), t('charts.streak.runLength')],
    readingCount: runs.length,
    reading(index) {
      const { length: count, ...days } = runs[index];
      const remark = days.from === goingFrom ? t('charts.soFar') : undefined;
      return { label: daysName(context, days), values: [length(count)], remark, range: tracker && days };
    },
    draw: (size) => drawRuns(context, data, runs, size),
  };
}
