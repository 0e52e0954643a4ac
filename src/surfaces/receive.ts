import { logFromOutside, type Receipt } from '@/actions/outside-logs';
import type { App } from '@/context/app';
import { startCapture } from '@/context/auto-capture';
import { createEmitter } from '@/lib/emitter';
import type { OutsideLog } from '@/lib/surfaces/outside-log';

import { startAutomations } from './automations/running';

/** Tells the screen, if there is one, that a refused log is waiting. */
export const refusals = createEmitter<void>();

/** Starts what follows a log, which no screen may have done yet. Gives a way to wait until it has finished. */
export function followLogs(app: App): () => Promise<unknown> {
  const capture = startCapture(app);
  const automations = startAutomations(app);
  return () => Promise.all([capture.settled(), automations.run()]);
}

export async function receiveLog(app: App, log: OutsideLog): Promise<Receipt> {
  followLogs(app);
  const { result } = await app.store.write((tx) => logFromOutside(tx, log));
  if (result.status === 'refused') refusals.emit();
  return result;
}
