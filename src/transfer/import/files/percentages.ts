import { withoutNoise } from '@/lib/numbers/precision';

import { attribute, CELL } from './xml';

/** Excel's own percentage formats, which a workbook uses without listing them. */
const BUILT_IN_FORMATS = { 9: '0%', 10: '0.00%' };
const LITERAL_TEXT = /&quot;.*?&quot;|\\./g;

/** For each style that shows a percent sign, what it multiplies a number by. A quoted sign is only a label. */
function percentScales(styles: string): (number | undefined)[] {
  const codes = new Map<string | undefined, string | undefined>(Object.entries(BUILT_IN_FORMATS));
  const [beforeCellStyles, cellStyles = ''] = styles.split(/<\/?(?:\w+:)?cellXfs\b/);
  for (const [tag] of beforeCellStyles.matchAll(/<(?:\w+:)?numFmt [^<]*/g))
    codes.set(attribute(tag, 'numFmtId'), attribute(tag, 'formatCode'));
  return Array.from(cellStyles.matchAll(/<(?:\w+:)?xf\b[^<]*/g), ([tag]) => {
    const code = codes.get(attribute(tag, 'numFmtId'));
    if (!code?.includes('%')) return undefined;
    return code.replace(LITERAL_TEXT, '').includes('%') ? 100 : 1;
  });
}

/**
 * A workbook stores 25% as 0.25, and the library doesn't give a cell's format. So this returns a function that makes
 * those cells text first.
 */
export function percentagesAsText(styles: string): (rows: string) => string {
  const scales = percentScales(styles);
  const asText = (cell: string, tag: string, attributes: string, formula: string, value: string): string => {
    const scale = scales[Number(attribute(attributes, 's') ?? 0)];
    if (!scale || (attribute(attributes, 't') ?? 'n') !== 'n') return cell;
    return `${tag}${attributes.replace(/\st=.n./, '')} t="str"${formula}${withoutNoise(Number(value) * scale)}%`;
  };
  return (rows) => (scales.some(Boolean) ? rows.replace(CELL, asText) : rows);
}
