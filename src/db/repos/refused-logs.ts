import type { Reader } from '@/db/reader';
import type { OutsideLog } from '@/lib/surfaces/outside-log';
import type { Message } from '@/lib/text/problem';

import { readLocal, writeLocal } from './local-state';

/** An outside log that couldn't be accepted. It waits on this device until the user has seen it. */
export interface RefusedLog {
  id: string;
  /** Null where it couldn't be read. */
  log: OutsideLog | null;
  reason: Message;
}

const KEY = 'refusedLogs';

export async function loadRefusedLogs({ sql }: Pick<Reader, 'sql'>): Promise<RefusedLog[]> {
  return (await readLocal<RefusedLog[]>(sql, KEY)) ?? [];
}

export const saveRefusedLogs = ({ sql }: Pick<Reader, 'sql'>, all: readonly RefusedLog[]): Promise<void> =>
  writeLocal(sql, KEY, all);
