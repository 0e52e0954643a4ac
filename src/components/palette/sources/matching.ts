import { matchSorter, rankings } from 'match-sorter';

/** The items whose name holds the query or has it for initials, best first. Scattered letters don't count. */
export const matching = <Item>(items: readonly Item[], query: string, nameOf: (item: Item) => string): Item[] =>
  matchSorter(items, query, { keys: [nameOf], threshold: rankings.ACRONYM, baseSort: (a, b) => a.index - b.index });
