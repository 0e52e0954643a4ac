// Spreadsheets skip leading spaces, and some take the full-width signs too.
const STARTS_A_FORMULA = /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/** A user's text as a cell that no spreadsheet runs as a formula. Not for numbers, whose minus sign must stay. */
export const escapeSpreadsheetText = (text: string): string => (STARTS_A_FORMULA.test(text) ? `'${text}` : text);

/** Not every spreadsheet keeps a quoted tab or line break inside its cell, and what followed one could be a formula. */
export const onOneLine = (cell: string): string => cell.replace(/[\t\n\v\f\r\u0085\u2028\u2029]+/g, ' ');

function pastedCell(cell: string): string {
  const line = onOneLine(cell);
  return line.includes('"') ? `"${line.replaceAll('"', '""')}"` : line;
}

/** Rows of cells, as spreadsheets take them from the clipboard. */
export const tabSeparated = (rows: readonly (readonly string[])[]): string =>
  rows.map((cells) => cells.map(pastedCell).join('\t')).join('\n');

const CELL = /(?:"((?:[^"]|"")*)"(?=[\t\n])|([^\t\n]*))([\t\n])/g;

/** The rows of cells that a spreadsheet put on the clipboard, trimmed, and without the escape of `escapeSpreadsheetText`. */
export function readTabSeparated(text: string): string[][] {
  const rows: string[][] = [[]];
  for (const [, quoted, bare, end] of text.replace(/\r\n?/g, '\n').replace(/\n?$/, '\n').matchAll(CELL)) {
    const cell = (bare ?? quoted.replaceAll('""', '"')).trim();
    rows[rows.length - 1].push(cell.startsWith("'") && STARTS_A_FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell);
    if (end === '\n') rows.push([]);
  }
  return rows.slice(0, -1);
}
