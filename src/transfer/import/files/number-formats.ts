import { strFromU8, strToU8 } from 'fflate';

import { withoutNoise } from '@/lib/numbers/precision';

import { attribute, CELL } from './xml';

/** Excel's own percentage formats, which a workbook uses without listing them. */
const BUILT_IN_FORMATS = { 9: '0%', 10: '0.00%' };
/** Quoted or escaped text, a currency with its locale as in "[$€-407]", and what only pads, colours or tests. */
const LITERAL = /"([^"]*)"|\\(.)|\[\$([^\]-]*)[^\]]*\]|[_*].|\[[^\]]*\]|(\p{Sc})/gu;
/** Digits and their marks, with no date in them and no closing comma, which would show thousands. */
const PLAIN_NUMBER = /^[ +(]*(?:[#0?,.]*[#0?]|General)[ )]*%? *$/;
const LABEL = /^(?:[a-z]{0,3}\p{Sc}|%|[\p{L}°][\p{L}/]{0,11})$/iu;

interface NumberFormat {
  /** What a stored number is multiplied by. A quoted percent sign is only a label. */
  scale: number;
  /** "%", "€" or "kg". */
  label: string;
}

const unescaped = (xml: string): string =>
  strFromU8(strToU8(xml, true))
    .replaceAll('&quot;', '"')
    .replace(/&#(\d{1,5});/g, (_, code) => String.fromCharCode(code));

/** Undefined unless the format shows a positive number with its unit. */
function readFormat(code: string): NumberFormat | undefined {
  const [positive] = unescaped(code).split(';');
  const digits = positive.replace(LITERAL, '');
  if (digits.includes('%')) return { scale: 100, label: '%' };
  const shown = Array.from(positive.matchAll(LITERAL), (literal) => literal.slice(1).join(''));
  const label = shown.join('').trim();
  // Words before a number are a caption, as in "Week 12", unless they are a currency's.
  const isCaption = /^"\p{L}[^"]*"/u.test(positive) && !/\p{Sc}|^[A-Z]{3}$/u.test(label);
  return PLAIN_NUMBER.test(digits) && LABEL.test(label) && !isCaption ? { scale: 1, label } : undefined;
}

function formatsByStyle(styles: string): (NumberFormat | undefined)[] {
  const codes = new Map<string | undefined, string | undefined>(Object.entries(BUILT_IN_FORMATS));
  const [beforeCellStyles, cellStyles = ''] = styles.split(/<\/?(?:\w+:)?cellXfs\b/);
  for (const [tag] of beforeCellStyles.matchAll(/<(?:\w+:)?numFmt [^<]*/g))
    codes.set(attribute(tag, 'numFmtId'), attribute(tag, 'formatCode'));
  return Array.from(cellStyles.matchAll(/<(?:\w+:)?xf\b[^<]*/g), ([tag]) =>
    readFormat(codes.get(attribute(tag, 'numFmtId')) ?? ''),
  );
}

/** A stored number as text with a decimal point. "1.399" could be in the thousands, and so is written "1.3990". */
export const storedNumberText = (number: number): string =>
  String(Number.isInteger(number) ? number : withoutNoise(number)).replace(/^-?[1-9]\d{0,2}\.\d{3}$/, '$&0');

/**
 * A workbook stores 25% as 0.25 and €4 as 4, and the library doesn't give a cell's format. So this returns a function
 * that makes those cells text first, with their unit.
 */
export function unitsAsText(styles: string): (rows: string) => string {
  const formats = formatsByStyle(styles);
  const asText = (cell: string, tag: string, attributes: string, formula: string, value: string): string => {
    const format = formats[Number(attribute(attributes, 's') ?? 0)];
    if (!format || (attribute(attributes, 't') ?? 'n') !== 'n') return cell;
    const text = `${storedNumberText(Number(value) * format.scale)}${format.label === '%' ? '' : ' '}${format.label}`;
    return `${tag}${attributes.replace(/\st=.n./, '')} t="str"${formula}${strFromU8(strToU8(text), true)}`;
  };
  return (rows) => (formats.some(Boolean) ? rows.replace(CELL, asText) : rows);
}
