import { DAY, MINUTE } from '@/lib/time/days';

/** The most that a file may hold: records after decompression, or media. */
export const MAX_FILE_MEGABYTES = 64;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

// We start a new file at either of these limits, which are far below the size that a reader accepts.
export const RECORDS_PER_FILE = 20_000;
export const CHARACTERS_PER_FILE = 8_000_000;

/** Up to this many records are merged in one transaction, so that those saved together appear together. */
export const FEW_RECORDS = 200;

/** More waiting changes than this come from an import, a restore or joining a folder. */
export const LONG_OUTBOX = 2000;

/** How long an unreadable file counts as still arriving, before it is reported. */
export const ARRIVAL_TIME = 5 * MINUTE;

/**
 * How long a device waits for the one that wrote or erased something to repair a file, so that they do not all rewrite
 * it.
 */
export const WAIT_FOR_OWNER = MINUTE;

/** How long a replaced file stays, so that its replacement reaches every device before its removal does. */
export const REPLACED_TIME = DAY;

/** Time counts in both directions, because a clock that was set back would otherwise delay work for days. */
export const hasPassed = (span: number, since: number, now: number): boolean => Math.abs(now - since) >= span;
