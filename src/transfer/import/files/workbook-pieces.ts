import { sum } from 'd3-array';
import { strToU8, zipSync } from 'fflate';

import type { Pace } from '@/lib/async/pacer';

import { unitsAsText } from './number-formats';
import { attribute, CELL, piecesEndingWith, textOf } from './xml';
import type { ZipParts } from './zip';

// The library parses a workbook in one go, which holds a phone's thread for seconds. So it is given many small
// workbooks, each with some rows of one sheet and the strings that those use.

/** About 20 ms of parsing on a phone. */
const PIECE_BYTES = 24 * 1024;
const RELATIONS = 'xl/_rels/workbook.xml.rels';
const SHARED_STRING = /<(?:\w+:)?si(?:\s*\/>|\b[^]*?<\/(?:\w+:)?si\s*>)/g;
const ADDRESS = /(<(?:\w+:)?(?:row|c)(?:\s[^<>]*?)?\sr=["'])([A-Z]*)(\d+)/g;
const ROWS_START = /^[^]*?<(?:\w+:)?sheetData\s*>/;
const ROWS_END = /<\/(?:\w+:)?sheetData\s*>|<(?:\w+:)?sheetData\s*\/>/;

export interface Piece {
  /** The same for all pieces of one sheet. */
  part: string;
  /** The rows' XML, with their numbers in the whole sheet. */
  rows: string;
  /** How many of the sheet's rows come before its first. */
  rowsBefore: number;
  workbook(): Uint8Array;
}

function partsOfKind(parts: ZipParts, kind: string): string[] {
  const tags = textOf(parts[RELATIONS]).match(/<(?:\w+:)?Relationship\s[^>]*/g) ?? [];
  const targets = tags.flatMap(
    (tag) => (attribute(tag, 'Type')?.endsWith(`/${kind}`) && attribute(tag, 'Target')) || [],
  );
  return [...new Set(targets.map((target) => (target.startsWith('/') ? target.slice(1) : `xl/${target}`)))];
}

async function sharedStrings(bytes: Uint8Array | undefined, pace: Pace): Promise<string[]> {
  const strings: string[] = [];
  for (const piece of bytes ? piecesEndingWith('si', bytes, PIECE_BYTES) : []) {
    for (const string of piece.match(SHARED_STRING) ?? []) strings.push(string);
    await pace();
  }
  return strings;
}

/** The XML of a sheet's rows, some at a time. */
function* rowsOf(sheet: Uint8Array, size: number): Generator<string> {
  let isFirst = true;
  for (const piece of piecesEndingWith('row', sheet, size)) {
    const [rows, ...after] = (isFirst ? piece.replace(ROWS_START, '') : piece).split(ROWS_END);
    if (after.length === 0 || rows.endsWith('row>')) yield rows;
    if (after.length > 0) return;
    isFirst = false;
  }
  throw new Error('The sheet is cut short.');
}

/** Hands `visit` each piece in turn. The first has no rows, so that a workbook without any still names its sheets. */
export async function visitPieces(parts: ZipParts, pace: Pace, visit: (piece: Piece) => Promise<void>): Promise<void> {
  const sheets = partsOfKind(parts, 'worksheet');
  const [stylesPart = 'xl/styles.xml'] = partsOfKind(parts, 'styles');
  const [stringsPart = 'xl/sharedStrings.xml'] = partsOfKind(parts, 'sharedStrings');
  const common = ['xl/workbook.xml', RELATIONS, stylesPart].filter((name) => name in parts);
  const strings = await sharedStrings(parts[stringsPart], pace);
  const withUnits = unitsAsText(textOf(parts[stylesPart]));
  const sheetOf = (rows: string): Uint8Array => strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`, true);

  function workbookOf(part: string, rows: string, rowsBefore: number): Uint8Array {
    const used: string[] = [];
    const own = withUnits(rows)
      .replace(ADDRESS, (_, start, letters, row) => start + letters + (row - rowsBefore))
      .replace(CELL, (cell, tag, attributes, formula, value) =>
        attribute(attributes, 't') === 's'
          ? tag + attributes + formula + (value in strings ? used.push(strings[value]) - 1 : -1)
          : cell,
      );
    const members = [
      ...common.map((name) => [name, parts[name]]),
      ...sheets.map((name) => [name, sheetOf(name === part ? own : '')]),
      [stringsPart, strToU8(`<sst>${used.join('')}</sst>`, true)],
    ];
    // The library inflates large parts in a worker, which phones don't have. It copies parts that aren't compressed.
    return zipSync(Object.fromEntries(members), { level: 0 });
  }

  // The common parts are parsed with every piece, so they must not outweigh it.
  const size = Math.max(
    PIECE_BYTES,
    sum(common, (name) => parts[name].length),
  );
  await visit({ part: '', rows: '', rowsBefore: 0, workbook: () => workbookOf('', '', 0) });
  for (const part of sheets) {
    for (const rows of rowsOf(parts[part], size)) {
      const [first] = rows.matchAll(ADDRESS);
      const rowsBefore = first ? Number(first[3]) - 1 : 0;
      await pace();
      await visit({ part, rows, rowsBefore, workbook: () => workbookOf(part, rows, rowsBefore) });
    }
  }
}
