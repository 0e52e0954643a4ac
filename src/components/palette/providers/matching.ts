import { matchSorter, rankings } from 'match-sorter';

/**
 * The items whose name holds the query or has it for initials, best first, and then those that have each of its words:
 * "restore backup" finds "Restore a Backup", and "backup" finds "Back Up Now". Scattered letters don't count.
 */
export function matching<Item>(items: readonly Item[], query: string, nameOf: (item: Item) => string): Item[] {
  const baseSort = (a: { index: number }, b: { index: number }): number => a.index - b.index;
  const asOneWord = (item: Item): string => nameOf(item).replaceAll(' ', '');
  const byWord = { keys: [nameOf, asOneWord], threshold: rankings.WORD_STARTS_WITH, baseSort };
  const whole = matchSorter(items, query, { keys: [nameOf], threshold: rankings.ACRONYM, baseSort });
  const wordByWord = query.split(/\s+/).reduceRight((left, word) => matchSorter(left, word, byWord), items);
  return [...new Set([...whole, ...wordByWord])];
}
