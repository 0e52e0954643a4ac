import type { IdSequence } from '@/db/repos/jobs';

/** An imported record's id is a stem, followed by its index in this many hex digits. */
const INDEX_DIGITS = 6;

/** All the entries of one import have the same stem. */
export const stemOf = (id: string): string => id.slice(0, -INDEX_DIGITS);

export const idAt = ({ idStem }: IdSequence, index: number): string =>
  idStem + index.toString(16).padStart(INDEX_DIGITS, '0');
