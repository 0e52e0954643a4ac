import { LABEL_SIZE } from '@/lib/charts/labels';
import type { Drawing, Label, LegendItem, Mark } from '@/lib/charts/model';
import { across, roundedBox } from '@/lib/charts/shapes';
import { isolated } from '@/lib/text/direction';
import type { Theme } from '@/lib/theme/palette';

import { markup, type Markup } from './markup';

const SWATCH = 10;

const pathOf = ({ d, fill, stroke, strokeWidth, strokeDasharray, opacity }: Mark): Markup =>
  markup`<path d="${d}" fill="${fill ?? 'none'}" stroke="${stroke ?? 'none'}" stroke-width="${strokeWidth ?? 1}"
    stroke-dasharray="${strokeDasharray ?? 'none'}" opacity="${opacity ?? 1}"/>`;

const textOf = (theme: Theme, { text, x, y, anchor, color, strong }: Label): Markup =>
  markup`<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="${LABEL_SIZE[strong ? 'strong' : 'axis']}"
    fill="${color ?? (strong ? theme.text : theme.faint)}">${isolated(text)}</text>`;

export function chartPicture({ marks, labels, height }: Drawing, gist: string, theme: Theme, width: number): Markup {
  return markup`<svg class="chart" role="img" aria-label="${gist}" width="${width}" height="${height}">
    ${marks.map(pathOf)}${labels.map((label) => textOf(theme, label))}</svg>`;
}

export function legendKey({ label, paint, round }: LegendItem): Markup {
  const box = { x: 1, y: 1, width: SWATCH - 2, height: SWATCH - 2 };
  const d = paint.strokeDasharray ? across(0, SWATCH, SWATCH / 2) : roundedBox(box, round ? box.width / 2 : 2);
  return markup`<span><svg aria-hidden="true" width="${SWATCH}" height="${SWATCH}">${pathOf({ ...paint, d })}</svg>
    <bdi>${label}</bdi></span>`;
}
