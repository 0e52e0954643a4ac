import { sum } from 'd3-array';

import type { ChartModel } from '@/lib/charts/model';
import { inBatches } from '@/lib/collections';
import { factsInOrder } from '@/lib/text/direction';
import type { PeriodFigure } from '@/lib/trackers/period-figures';
import { joinParts } from '@/lib/units/format';

import { chartPicture, legendKey } from './chart';
import type { ReportJob } from './content';
import { markup, type Markup } from './markup';
import type { Pages } from './pages';
import { FIGURE, HEADING, TEXT, TILE, TITLE } from './style';
import { widthOf, wrap } from './wrap';

const KEYS_A_LINE = 4;
const LETTERS_A_TILE = { fewest: 8, most: 26 };
/** A legend key's swatch and the gap after it. */
const KEY_WIDTH = 32;
export const GAP = { small: 6, medium: 14, large: 22 };

const broken = (lines: readonly string[]): Markup[] =>
  lines.map((line, index) => markup`${index > 0 && markup` <br>`}${line}`);

export function addParagraph(pages: Pages, text: string): void {
  const lines = wrap(text, pages.width, TEXT.size);
  pages.add(lines.length * TEXT.line, markup`<p>${broken(lines)}</p>`);
}

export function addTitle(pages: Pages, title: string, subtitle: string): void {
  const lines = wrap(title, pages.width, TITLE.size);
  pages.add(lines.length * TITLE.line + GAP.small, markup`<h1>${broken(lines)}</h1>`);
  addParagraph(pages, subtitle);
}

/** Keeps the heading on the same page as the next `keptWith` pixels of content. */
export function addHeading(pages: Pages, text: string, keptWith: number): void {
  const lines = wrap(text, pages.width, HEADING.size);
  pages.skip(GAP.large);
  pages.need(lines.length * HEADING.line + keptWith);
  pages.add(lines.length * HEADING.line, markup`<h2>${broken(lines)}</h2>`);
}

export function addFigures(pages: Pages, figures: readonly PeriodFigure[]): void {
  const shares = figures.map(({ parts }) =>
    Math.max(LETTERS_A_TILE.fewest, Math.min(LETTERS_A_TILE.most, joinParts(parts).length)),
  );
  const allRoom = pages.width + TILE.gap - figures.length * (TILE.gap + 2 * TILE.padding);
  const tiles = figures.map(({ label, parts: { figure, unit } }, index) => {
    const room = (allRoom * shares[index]) / sum(shares);
    // The unit uses a smaller font, so shorten it in proportion before measuring at the figure's size.
    const measured = `${figure} ${unit.slice(0, Math.ceil((unit.length * TEXT.size) / FIGURE.size))}`;
    const lines = wrap(figure, room, FIGURE.size);
    const below = wrap(measured, room, FIGURE.size).length > lines.length ? wrap(unit, room, TEXT.size) : [];
    const small = below.length > 0 ? markup`<br>${broken(below)}` : unit;
    return {
      lines: lines.length + below.length,
      content: markup`<div style="flex: ${shares[index]}"><dt>${label}</dt><dd>${broken(lines)} <small>${small}</small></dd></div>`,
    };
  });
  const height = 2 * TILE.padding + TEXT.line + Math.max(...tiles.map(({ lines }) => lines)) * FIGURE.line;
  pages.skip(GAP.medium);
  pages.add(height, markup`<dl>${tiles.map(({ content }) => content)}</dl>`);
}

/** The legend and the small print share a line where they fit on one. */
export function addChart(pages: Pages, job: ReportJob, chart: ChartModel, height: number): void {
  const drawing = chart.draw({ width: pages.width, height });
  const notes = chart.notes.join(' · ');
  const words = [notes, ...chart.legend.map(({ label }) => label)].join('');
  const isOneLine = widthOf(words) * TEXT.size + chart.legend.length * KEY_WIDTH <= pages.width;
  pages.skip(GAP.small);
  pages.add(drawing.height, chartPicture(drawing, chart.gist, job.theme, pages.width));
  if (isOneLine)
    return pages.add(
      TEXT.line,
      markup`<div class="legend">${chart.legend.map(legendKey)} <span>${factsInOrder(notes)}</span></div>`,
    );
  for (const keys of inBatches(chart.legend, KEYS_A_LINE))
    pages.add(TEXT.line, markup`<div class="legend">${keys.map(legendKey)}</div>`);
  addParagraph(pages, notes);
}
