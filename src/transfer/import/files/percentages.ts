import { strFromU8, strToU8, type Unzipped } from 'fflate';

import { withoutNoise } from '@/lib/numbers/precision';

/** Excel's own percentage formats, which a workbook uses without listing them. */
const BUILT_IN_FORMATS = { 9: '0%', 10: '0.00%' };
const LITERAL_TEXT = /&quot;.*?&quot;|\\./g;
/** A cell's tag, its attributes, any formula up to its value, and the value. */
const CELL = /(<(?:\w+:)?c)( [^<>]*)(>(?:\s*<(?:\w+:)?f\b[^<]*(?:<\/(?:\w+:)?f>\s*)?|\s*)<(?:\w+:)?v>)([^<]+)/g;

const attribute = (tag: string, name: string): string | undefined => tag.split(` ${name}="`)[1]?.split('"')[0];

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

/** A workbook stores 25% as 0.25, and the library doesn't give a cell's format. So those cells are made text first. */
export function withPercentagesAsText(parts: Unzipped): Unzipped {
  const scales = percentScales(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array(), true));
  if (!scales.some(Boolean)) return parts;
  const asText = (cell: string, tag: string, attributes: string, formula: string, value: string): string => {
    const scale = scales[Number(attribute(attributes, 's') ?? 0)];
    if (!scale || (attribute(attributes, 't') ?? 'n') !== 'n') return cell;
    return `${tag}${attributes.replace(' t="n"', '')} t="str"${formula}${withoutNoise(Number(value) * scale)}%`;
  };
  const sheets = Object.entries(parts)
    .filter(([name]) => name.includes('sheets/'))
    .map(([name, xml]) => [name, strToU8(strFromU8(xml, true).replace(CELL, asText), true)]);
  return { ...parts, ...Object.fromEntries(sheets) };
}
