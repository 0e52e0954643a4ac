import { logFromOutside, type Receipt } from '@/actions/outside-logs';
import { perApp, type App } from '@/context/app';
import { createEmitter } from '@/lib/async/emitter';
import type { OutsideLog } from '@/lib/surfaces/outside-log';

import { startCapture } from './auto-capture';
import { startAutomations } from './automations/running';

/** Tells the screen, if there is one, that a refused log is waiting. */
export const refusals = perApp(() => createEmitter<void>());

/** Starts auto-capture and automations in case no screen has, and returns a function that waits for them. */
export function startPostLogWork(app: App): () => Promise<unknown> {
  const capture = startCapture(app);
  const automations = startAutomations(app);
  return () => Promise.all([capture.settled(), automations.run()]);
}

export async function receiveLog(app: App, log: OutsideLog): Promise<Receipt> {
  startPostLogWork(app);
  const { result } = await app.store.write((tx) => logFromOutside(tx, log));
  if (result.status === 'refused') refusals(app).emit();
  return result;
}
