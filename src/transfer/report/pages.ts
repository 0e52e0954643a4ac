import { markup, type Markup } from './markup';
import { CELL, TEXT } from './style';
import { wrap } from './wrap';

export interface Column {
  title: string;
  width: number;
  look: 'when' | 'value' | 'words';
}

const rowHeight = (lines: number): number => lines * TEXT.line + 2 * CELL.down;

const stacked = (lines: readonly string[]): Markup[] => lines.map((line) => markup`<div>${line}</div>`);

/** A row of more lines than this may be split between pages. */
const LINES_KEPT_TOGETHER = 6;

/** What a table needs in order to start on a page. */
export const TABLE_START = rowHeight(3) + rowHeight(LINES_KEPT_TOGETHER);

/** Paginates blocks of known height, since WebKit can't number the pages that it breaks itself. */
export class Pages {
  readonly all: Markup[][] = [[]];
  private used = 0;

  constructor(
    readonly width: number,
    private readonly height: number,
  ) {}

  /** Starts a new page unless `height` fits on the current one. */
  need(height: number): void {
    if (this.used > 0 && this.used + height > this.height) this.newPage();
  }

  add(height: number, content?: Markup): void {
    this.need(height);
    this.all[this.all.length - 1].push(markup`<div style="height: ${height}px">${content}</div>`);
    this.used += height;
  }

  skip(height: number): void {
    if (this.used > 0) this.add(Math.min(height, this.height - this.used));
  }

  /** Its titles are repeated on each page that it reaches. */
  addTable(columns: readonly Column[], rows: readonly string[][]): void {
    const [titles, ...waiting] = [columns.map(({ title }) => title), ...rows].map((row) =>
      row.map((text, index) => wrap(text, columns[index].width - CELL.across, TEXT.size)),
    );
    const head = titles.map(
      (lines, index) => markup`<th scope="col" style="width: ${columns[index].width}px">${stacked(lines)}</th>`,
    );
    const headHeight = rowHeight(Math.max(...titles.map((lines) => lines.length)));
    const cellOf = (lines: string[], index: number): Markup =>
      markup`<td class="${columns[index].look}">${stacked(lines)}</td>`;

    while (waiting.length > 0) {
      this.need(
        headHeight +
          rowHeight(
            Math.min(LINES_KEPT_TOGETHER, waiting.length * Math.max(...waiting[0].map(({ length }) => length))),
          ),
      );
      const body: Markup[] = [];
      let height = headHeight;
      while (waiting.length > 0) {
        const lines = Math.max(...waiting[0].map((cell) => cell.length));
        const fitting = Math.min(lines, Math.floor((this.height - this.used - height - rowHeight(0)) / TEXT.line));
        if (fitting < Math.min(lines, LINES_KEPT_TOGETHER)) break;
        body.push(markup`<tr>${waiting[0].map((cell, index) => cellOf(cell.splice(0, fitting), index))}</tr>`);
        height += rowHeight(fitting);
        if (fitting === lines) waiting.shift();
      }
      this.add(height, markup`<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`);
    }
  }

  private newPage(): void {
    this.all.push([]);
    this.used = 0;
  }
}
