import type { Region } from '@/lib/text/locale';

export type DecimalMark = Region['decimalMark'];

/** An unsigned number with any marks in it, for building larger patterns. */
export const NUMBER_PATTERN = String.raw`(?:\d{1,3}(?:[\s'\u2019]\d{3}(?![\d/]))+|\d+|[.,]\d+)(?:[.,]\d+)*(?:e[+-]?\d+)?`;

const shapeWith = (decimal: string, group: string): RegExp =>
  new RegExp(
    String.raw`^(\d*|[1-9]\d{0,2}(?:[${group}\s'\u2019]\d{2,3})*[${group}\s'\u2019]\d{3})(?:[${decimal}](\d*))?(e[+-]?\d+)?$`,
    'i',
  );
const SHAPES: Record<DecimalMark, RegExp> = { '.': shapeWith('.', ','), ',': shapeWith(',', '.') };

/** Reads an unsigned number whose decimal mark is known. Null where it cannot be written that way. */
export function readNumberWith(text: string, decimalMark: DecimalMark): number | null {
  const [, whole, fraction = '', exponent = ''] = SHAPES[decimalMark].exec(text) ?? [];
  return whole || fraction ? Number(`${whole.replace(/\D/g, '')}.${fraction}0${exponent}`) : null;
}

interface NumberReading {
  value: number;
  /** It could be read two ways, like "1.459", or "5 400" where thousands aren't set apart with spaces. */
  ambiguous: boolean;
}

const SPACED_FIGURES = /(?<![\d.,:/])(\d{1,3}) ([1-9]\d\d)(?![\d/])/;

/** Figures that a reader of this region may take for two numbers: "5 400", but never "10 000". */
export function spacedFigures(text: string, { groupMark }: Region): { first: string; second: string } | null {
  const [, first, second] = SPACED_FIGURES.exec(text) ?? [];
  return first && !/\s/.test(groupMark) ? { first, second } : null;
}

/** Reads an unsigned number. A mark that can only be a decimal mark is one, in every region. */
export function readNumber(text: string, region: Region): NumberReading | null {
  const otherMark = region.decimalMark === '.' ? ',' : '.';
  const local = readNumberWith(text, region.decimalMark);
  const foreign = readNumberWith(text, otherMark);
  if (local === null) return foreign === null ? null : { value: foreign, ambiguous: false };
  if (foreign === null || foreign === local) return { value: local, ambiguous: spacedFigures(text, region) !== null };
  // A region that groups with spaces never groups with the other mark.
  return { value: text.includes(otherMark) && region.groupMark !== otherMark ? foreign : local, ambiguous: true };
}

const OUT_OF = /^(\d+(?:[.,]\d+)?) ?(?:\/|out of|of|de|sobre) ?(\d+)$/i;

/** "7/10" is 7 on a scale that ends at 10, and not a fraction. */
export function withoutScale(text: string, top: number | undefined): string {
  const [, score, outOf] = OUT_OF.exec(text) ?? [];
  return Number(outOf) === top ? score : text;
}
