import type { Services } from '@/platform/types';

import { registerAutomations } from './automations/register';
import { registerCar } from './car/register';
import { asTask } from './task';
import { answerTimerPress } from './timer-notices';
import { registerWidgets } from './widgets/register';

/** The system can start the app with no screen, so the entry registers this work before anything is drawn. */
export function registerBackgroundWork(services: Services): void {
  registerAutomations(services);
  registerCar(services);
  registerWidgets(services);
  services.timerNotices?.onPress((press) => asTask(services, (app) => answerTimerPress(app, press)));
}
