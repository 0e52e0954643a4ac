/** The words or phrases of a list that is written with commas, over as many lines as it takes. */
export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s*,\s*/));
