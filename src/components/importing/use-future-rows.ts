import { useServices } from '@/context/app';
import { endOfPresent } from '@/lib/time/future';
import type { Plan } from '@/transfer/import/outcome';

/** The rows that would add an entry in the future, or move one there. */
export function useFutureRows({ additions, corrections }: Plan): Plan['additions'] {
  const present = endOfPresent(useServices().clock);
  return [additions, corrections.map(({ row }) => row)].flatMap((rows) => rows.filter(({ at }) => at > present));
}
