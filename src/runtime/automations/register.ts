import type { App } from '@/context/app';
import { asProblem } from '@/context/notices';
import type { Services } from '@/platform/types';
import { startCapture } from '@/runtime/auto-capture';
import { openApp } from '@/runtime/open-app';
import { syncBriefly } from '@/runtime/sync';
import { exchangeWithSurfaces } from '@/runtime/widgets/start';

import { answerNotification } from './answering';
import { startAutomations } from './running';

export function registerAutomations(services: Services): void {
  // The system may suspend the app as soon as a task returns, so wait for all follow-up work first.
  async function asTask(work: (app: App) => Promise<void>): Promise<void> {
    try {
      const app = await openApp(services);
      const runner = startAutomations(app);
      await work(app);
      await runner.run();
      await Promise.all([startCapture(app).settled(), syncBriefly(app).then(runner.run)]);
      await exchangeWithSurfaces(services);
    } catch (error) {
      asProblem(error);
    }
  }

  services.reminders.onAnswer((answer) => asTask((app) => answerNotification(app, answer)));
  services.reminders.whileClosed?.onWake(() => asTask((app) => startAutomations(app).resume()));
  services.geofences?.onCrossing((crossing) => asTask((app) => startAutomations(app).cross(crossing)));
}
