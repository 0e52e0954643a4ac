import { cleanText } from '@/lib/entries/rules';
import type { FormatContext } from '@/lib/text/format-context';
import type { Message } from '@/lib/text/problem';

export const WRONG_SECRET: Message = { key: 'incoming.problem.secret' };

interface Link {
  /** Null where the field is missing or blank. */
  field(name: string): string | null;
  has(name: string): boolean;
  /** The whole sentence, where a voice assistant made the link. */
  said: string | null;
  /** How its values are read. */
  valueFormat: FormatContext;
  /** Only a link with the right secret may log without asking. */
  secret: 'none' | 'wrong' | 'right';
}

/** What links to a tracker and to a check-in have in common. `ownSecret` is this device's, or null where it has none. */
export function readLink(query: string, ownSecret: string | null, format: FormatContext): Link {
  const fields = new URLSearchParams(query);
  const field = (name: string): string | null => cleanText(fields.get(name));
  const said = field('said');
  const isRight = ownSecret !== null && field('secret') === ownSecret;
  return {
    field,
    has: (name) => fields.has(name),
    said,
    // A script writes 1.459 with a decimal point, whatever the region.
    valueFormat: said ? format : { ...format, locale: { ...format.locale, decimalMark: '.' } },
    secret: isRight ? 'right' : fields.has('secret') ? 'wrong' : 'none',
  };
}
