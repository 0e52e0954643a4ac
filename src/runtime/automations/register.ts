import type { Services } from '@/platform/types';
import { asTask } from '@/runtime/task';

import { answerNotification } from './answering';
import { startAutomations } from './running';

export function registerAutomations(services: Services): void {
  const { reminders, geofences } = services;
  reminders.onAnswer((answer) => asTask(services, (app) => answerNotification(app, answer)));
  reminders.whileClosed?.onWake(() => asTask(services, (app) => startAutomations(app).resume()));
  geofences?.onCrossing((crossing) => asTask(services, (app) => startAutomations(app).cross(crossing)));
}
