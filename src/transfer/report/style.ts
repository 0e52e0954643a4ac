import type { Region } from '@/lib/text/locale';
import type { Theme } from '@/lib/theme/palette';
import type { Paper } from '@/platform/printer/types';

import { markup, type Markup } from './markup';

const LETTER_REGIONS = 'US CA MX PR CL CO CR DO GT NI PA PH SV VE 419'.split(' ');

export const paperIn = ({ region }: Region): Paper =>
  LETTER_REGIONS.includes(region) ? { width: 612, height: 792 } : { width: 595, height: 842 };

/** In CSS pixels, as every length below. It is a little short, so that rounding never spills onto a blank page. */
export const pageOn = (paper: Paper): Paper => ({
  width: Math.floor((paper.width * 96) / 72),
  height: Math.floor((paper.height * 96) / 72) - 4,
});

/** The gap between pages in the on-screen preview. */
export const PAGE_GAP = 12;
export const MARGIN = { side: 56, top: 52, bottom: 76 };
export const TEXT = { size: 12, line: 17 };
export const TITLE = { size: 26, line: 32 };
export const HEADING = { size: 18, line: 24 };
export const FIGURE = { size: 19, line: 24 };
/** Cell padding, which includes the row's border. */
export const CELL = { across: 8, down: 4 };
export const TILE = { padding: 12, gap: 10 };

export const styleSheet = (paper: Paper, theme: Theme, font: string): Markup => markup`
  @font-face { font-family: Inter; font-weight: 100 900; src: url(${font}); }
  @page { size: ${paper.width}pt ${paper.height}pt; margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font: ${TEXT.size}px/${TEXT.line}px Inter, system-ui, sans-serif; color: ${theme.text}; white-space: nowrap; }
  .page {
    position: relative; overflow: hidden; background: white;
    width: ${pageOn(paper).width}px; height: ${pageOn(paper).height}px; padding: ${MARGIN.top}px ${MARGIN.side}px 0;
  }
  .page + .page { break-before: page; }
  @media screen { .page + .page { margin-top: ${PAGE_GAP}px; } body { background: ${theme.strongLine}; overflow: hidden; } }

  h1 { font-size: ${TITLE.size}px; line-height: ${TITLE.line}px; letter-spacing: -0.4px; }
  h2 { font-size: ${HEADING.size}px; line-height: ${HEADING.line}px; letter-spacing: -0.2px; }
  h1, h2, dd { unicode-bidi: plaintext; text-align: left; }
  p, dt, th, footer, small, .when, .legend { color: ${theme.supporting}; }
  small { font-size: ${TEXT.size}px; font-weight: 500; line-height: 1; letter-spacing: 0; }
  footer {
    position: absolute; left: ${MARGIN.side}px; right: ${MARGIN.side}px; bottom: 36px;
    display: flex; justify-content: space-between;
  }

  dl { display: flex; gap: ${TILE.gap}px; }
  dl div { min-width: 0; padding: ${TILE.padding}px; border-radius: 12px; background: ${theme.inset}; }
  dd { font-size: ${FIGURE.size}px; line-height: ${FIGURE.line}px; font-weight: 700; letter-spacing: -0.3px; }

  .chart { display: block; overflow: visible; font-weight: 500; }
  path { stroke-linecap: round; stroke-linejoin: round; }
  text { dominant-baseline: central; }
  .legend { display: flex; gap: 16px; }
  .legend span { overflow: hidden; text-overflow: ellipsis; }

  table { width: 100%; table-layout: fixed; border-spacing: 0; font-variant-numeric: tabular-nums; }
  th, td {
    padding: ${CELL.down}px ${CELL.across}px ${CELL.down - 1}px 0; border-bottom: 1px solid ${theme.line};
    text-align: left; vertical-align: top;
  }
  th { font-weight: 600; border-color: ${theme.faint}; vertical-align: bottom; }
  table div { height: ${TEXT.line}px; unicode-bidi: plaintext; }
  .value { font-weight: 600; }
  .words { font-variant-numeric: normal; }
`;
