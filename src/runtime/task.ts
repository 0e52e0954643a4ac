import type { App } from '@/context/app';
import { asProblem } from '@/context/notices';
import type { Services } from '@/platform/types';

import { startCapture } from './auto-capture';
import { startAutomations } from './automations/running';
import { openApp } from './open-app';
import { syncBriefly } from './sync';
import { startTimerNotices } from './timer-notices';
import { exchangeWithSurfaces } from './widgets/start';

/** The system may suspend the app as soon as a task returns, so this waits for all follow-up work first. */
export async function asTask(services: Services, work: (app: App) => Promise<void>): Promise<void> {
  try {
    const app = await openApp(services);
    const runner = startAutomations(app);
    await work(app);
    const showTimers = startTimerNotices(app);
    await Promise.all([runner.run(), showTimers()]);
    await Promise.all([startCapture(app).settled(), syncBriefly(app).then(runner.run)]);
    await Promise.all([exchangeWithSurfaces(services), showTimers()]);
  } catch (error) {
    asProblem(error);
  }
}
