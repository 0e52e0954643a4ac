import { DAY, MINUTE } from '@/lib/time/days';

/** The most that a file may hold: records after decompression, or media. */
export const MAX_FILE_MEGABYTES = 64;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

// A file that we write is full at either of these, far below what a reader takes.
export const RECORDS_A_FILE = 20_000;
export const CHARACTERS_A_FILE = 8_000_000;

/** Records in one turn at the database, which is the longest that a save can be kept waiting. */
export const RECORDS_PER_BATCH = 2000;

/** How long an unreadable file counts as still arriving, before it is reported. */
export const ARRIVAL_TIME = 5 * MINUTE;

/** How long a device leaves a job to the one that should do it, so that they don't all write the same file. */
export const OTHERS_FIRST_TIME = MINUTE;

/** How long a replaced file stays, so that its replacement reaches every device before its removal does. */
export const REPLACED_TIME = DAY;

/** A clock that was set back must not put work off for days, so time counts in both directions. */
export const hasPassed = (span: number, since: number, now: number): boolean => Math.abs(now - since) >= span;
