import { strFromU8 } from 'fflate';

// A workbook's XML is only cut and patched here, and its library does the parsing. Each byte is held as one character,
// so the text can be cut anywhere.

/** A cell's tag, its attributes, any formula up to its value, and the value. */
export const CELL = /(<(?:\w+:)?c)(\s[^<>]*)(>(?:\s*<(?:\w+:)?f\b[^<]*(?:<\/(?:\w+:)?f>\s*)?|\s*)<(?:\w+:)?v>)([^<]+)/g;

export const textOf = (bytes: Uint8Array | undefined): string => (bytes ? strFromU8(bytes, true) : '');

export function attribute(tag: string, name: string): string | undefined {
  for (const [, key, , value] of tag.matchAll(/\s([\w:]+)\s*=\s*(["'])([^]*?)\2/g)) if (key === name) return value;
  return undefined;
}

/** Yields the text in pieces of about `size` that each end with a closing `tag`, and then the rest. */
export function* piecesEndingWith(tag: string, bytes: Uint8Array, size: number): Generator<string> {
  const closing = new RegExp(`</(?:\\w+:)?${tag}\\s*>`, 'g');
  let rest = '';
  for (let start = 0; start < bytes.length; start += size) {
    const more = textOf(bytes.subarray(start, start + size));
    const last = [...more.matchAll(closing)].at(-1);
    const end = last ? last.index + last[0].length : 0;
    if (last) yield rest + more.slice(0, end);
    rest = (last ? '' : rest) + more.slice(end);
  }
  yield rest;
}
