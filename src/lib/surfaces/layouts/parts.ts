import { ON_FILL, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import type { Tracker } from '@/lib/catalog';
import type { Mark, Size } from '@/lib/charts/model';
import { listedName } from '@/lib/checkins/pairs';
import { isQuitting } from '@/lib/goals/kinds';
import { statusOf } from '@/lib/goals/status';
import { clamp } from '@/lib/numbers/clamp';
import { outline, polylinesOf } from '@/lib/surfaces/outline';
import {
  WIDGET_PADDING,
  WIDGET_SIZES,
  type Box,
  type Drawing,
  type Glyph,
  type WidgetNode,
  type WidgetSize,
  type Words,
} from '@/lib/surfaces/tree';
import type { FormatContext } from '@/lib/text/format-context';
import { capped, graphemesOf, MAX_LABEL_LENGTH } from '@/lib/text/letters';
import type { Accent, Theme } from '@/lib/theme/palette';
import type { Calendar } from '@/lib/time/periods';
import { describeOverview, type Overview } from '@/lib/trackers/overview';
import type { ValueParts } from '@/lib/units/format';

/** All that it takes to lay a widget out, besides its data. */
export interface WidgetContext extends FormatContext {
  theme: Theme;
  calendar: Calendar;
  size: WidgetSize;
  /** The character that an icon's name stands for. */
  glyph(name: string): string;
}

type Layout = Omit<Box, 'type' | 'children'>;
type Children = (WidgetNode | false | null)[];

const box =
  (type: Box['type']) =>
  (layout: Layout, ...children: Children): Box => ({ type, ...layout, children: children.filter((child) => !!child) });

export const row = box('row');
export const column = box('column');
export const SPACER = column({ grow: true });

/** The address of one of the app's screens. */
export const linkTo = (path: string, id = ''): string => `notchbook://${path}${encodeURIComponent(id)}`;

export const innerWidth = ({ size }: WidgetContext): number => WIDGET_SIZES[size].width - 2 * WIDGET_PADDING;

export const strong = (text: string, color: string, size = 14): Words => ({
  type: 'text',
  text,
  color,
  size,
  weight: 600,
});
export const fine = (text: string, color: string, size = 12): Words => ({
  type: 'text',
  text,
  color,
  size,
  weight: 500,
});

export const icon = ({ glyph }: WidgetContext, name: string, color: string, size: number): Glyph => ({
  type: 'icon',
  text: glyph(name),
  color,
  size,
});

export const square = (side: number, layout: Layout, content: WidgetNode | false): Box =>
  row({ width: side, height: side, center: true, ...layout }, content);

export const tile = (context: WidgetContext, name: string, accent: Accent, side = 32): Box =>
  square(
    side,
    { fill: accent.wash, radius: Math.round(side * 0.29) },
    icon(context, name, accent.graphic, side / 2 + 1),
  );

export function heading(
  context: WidgetContext,
  leading: Box,
  title: string,
  detail: Words,
  ...trailing: Children
): Box {
  const words = column({ grow: true }, strong(title, context.theme.text), detail);
  return row({ gap: SPACE.sm }, leading, words, ...trailing);
}

/** A tracker's icon and name above `detail`. While presses are pending, their count replaces `detail`. */
export function trackerHeading(context: WidgetContext, tracker: Tracker, detail: string, ...trailing: Children): Box {
  const { t, theme } = context;
  const waiting = {
    trackerId: tracker.id,
    one: t('widgets.pressedOnce'),
    several: t('widgets.pressedOften', { times: '#' }),
    color: theme.good.text,
  };
  const leading = tile(context, tracker.icon, theme.accent(tracker.color));
  return heading(
    context,
    leading,
    listedName(context.catalog, tracker),
    { ...fine(detail, theme.faint), waiting },
    ...trailing,
  );
}

/** A tracker's value, and under it what Today would say, or else when the value is from. */
export function describeStanding(
  context: Omit<WidgetContext, 'size'>,
  tracker: Tracker,
  overview: Overview,
): { value: ValueParts; when: string } {
  const { value, when } = describeOverview(context, tracker, overview, context.calendar);
  const status = isQuitting(tracker) ? undefined : statusOf(context, tracker, overview.today, context.calendar.today);
  return { value, when: status?.text ?? when };
}

/** A bold letter's usual width, as a share of its size. */
const LETTER_WIDTH = 0.6;
const UNIT_SIZE = 13;
const LEAST_FIGURE = 14;

/** "mmHg" is half as wide again as four usual letters. */
function unitWidth(unit: string): number {
  const wideLetters = unit.match(/[mw%\p{Lu}]/gu)?.length ?? 0;
  return unit === '' ? 0 : SPACE.xs + UNIT_SIZE * (0.55 * unit.length + 0.35 * wideLetters);
}

/** A large number with its small unit, shrunk to fit `room`. Words that still don't fit are cut. */
export function figure({ theme }: WidgetContext, parts: ValueParts, largest: number, room: number): Box {
  const left = Math.max(room / 2, room - unitWidth(parts.unit));
  const letters = graphemesOf(capped(parts.figure, MAX_LABEL_LENGTH).replace(/\s+/g, ' '));
  const size = clamp(Math.floor(left / letters.length / LETTER_WIDTH), LEAST_FIGURE, largest);
  const most = Math.floor(room / LEAST_FIGURE / 0.5);
  const text = letters.length > most ? `${letters.slice(0, most - 1).join('')}…` : letters.join('');
  return row(
    { baseline: true, gap: SPACE.xs },
    { type: 'text', text, size, weight: 700, color: theme.text },
    parts.unit !== '' && fine(parts.unit, theme.supporting, UNIT_SIZE),
  );
}

export function button(title: string, accent: Accent, main: boolean, layout: Layout): Box {
  const look = { height: TOUCH_TARGET, radius: RADIUS.control, center: true, fill: main ? accent.fill : accent.wash };
  return row({ ...look, label: title, ...layout }, strong(title, main ? ON_FILL : accent.text));
}

export const drawing = (size: Size, marks: readonly Mark[]): Drawing => ({
  type: 'drawing',
  ...size,
  shapes: marks.map(({ d, fill, stroke, strokeWidth }) => ({ d: outline(polylinesOf(d)), fill, stroke, strokeWidth })),
  captions: [],
});
