export const FUNCTIONS = ['daysSince', 'daysSinceYes', 'latest'] as const;
export type FunctionName = (typeof FUNCTIONS)[number];

const SIGNS = ['+', '-', '*', '/', '(', ')'] as const;
export type Sign = (typeof SIGNS)[number];

export const MOST_TOKENS = 200;

/** How a stored formula names a tracker. It never holds the name, which can change and may be private. */
export interface Reference {
  trackerId: string;
  /** The unit that the formula's numbers were written for. */
  unitId: string | null;
  /** As on an entry, "Keep the numbers" changes made after this apply to the unit. */
  writtenAt: number;
  /** The tracker is a connected one, which other devices don't have. */
  connected: boolean;
}

export type Token =
  | { type: 'number'; value: number }
  | { type: 'sign'; sign: Sign }
  | { type: 'function'; name: FunctionName }
  | { type: 'reference'; reference: Reference };

const REFERENCE = /^\[([^|]+)\|([^|]*)\|(\d+)(\|connected)?\]$/;
const NUMBER = /^\d+(\.\d+)?(e[+-]\d+)?$/;

function storedWord(token: Token): string {
  if (token.type === 'number') return String(token.value);
  if (token.type === 'sign') return token.sign;
  if (token.type === 'function') return token.name;
  const { trackerId, unitId, writtenAt, connected } = token.reference;
  return `[${trackerId}|${unitId ?? ''}|${writtenAt}${connected ? '|connected' : ''}]`;
}

function storedToken(word: string): Token | null {
  const [, trackerId, unitId, writtenAt, connected] = REFERENCE.exec(word) ?? [];
  if (trackerId) {
    const reference = {
      trackerId,
      unitId: unitId || null,
      writtenAt: Number(writtenAt),
      connected: Boolean(connected),
    };
    return { type: 'reference', reference };
  }
  const sign = SIGNS.find((known) => known === word);
  if (sign) return { type: 'sign', sign };
  const name = FUNCTIONS.find((known) => known === word);
  if (name) return { type: 'function', name };
  return NUMBER.test(word) ? { type: 'number', value: Number(word) } : null;
}

/** The form that is saved and synced, the same in every language: `[id|USD|0] / [id|gal_us|0]`. */
export const storeTokens = (tokens: readonly Token[]): string => tokens.map(storedWord).join(' ');

/** None where the formula is damaged, or uses something that a later release added. */
export function storedTokens(formula: string | null): Token[] {
  const tokens = (formula ?? '').split(' ', MOST_TOKENS + 1).map(storedToken);
  return tokens.length <= MOST_TOKENS && tokens.every((token) => token !== null) ? tokens : [];
}

export const referencesOf = (formula: string | null): Reference[] =>
  storedTokens(formula).flatMap((token) => (token.type === 'reference' ? token.reference : []));

/** The same formula over other trackers or units. */
export function mapReferences(formula: string | null, change: (reference: Reference) => Reference): string {
  return storeTokens(
    storedTokens(formula).map((token) =>
      token.type === 'reference' ? { ...token, reference: change(token.reference) } : token,
    ),
  );
}
