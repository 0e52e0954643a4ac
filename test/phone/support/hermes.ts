// Node has all of these and a phone has none, so code that uses one must fail here too.

const KEPT_OF_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const MISSING: [object, string[]][] = [
  [globalThis, ['WebAssembly', 'crypto', 'CompressionStream', 'DecompressionStream']],
  [Intl, Object.getOwnPropertyNames(Intl).filter((name) => !KEPT_OF_INTL.includes(name))],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, process.env.EXPO_OS === 'ios' ? ['formatToParts'] : []],
  [Array.prototype, ['toSorted']],
  [Array, ['fromAsync']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

for (const [owner, names] of MISSING) for (const name of names) delete owner[name];

// Marks Node's Buffer as a polyfill. Otherwise @exodus/bytes believes it is in Node, and trusts Expo's TextDecoder.
Buffer.TYPED_ARRAY_SUPPORT = true;
