import type { App } from '@/context/app';
import { translate } from '@/context/language';
import type { Obstacle, Readiness } from '@/lib/auto-capture/obstacles';
import { obtainPermission } from '@/operations/permissions';
import { openPurchases } from '@/operations/refusals';
import { checkReadiness } from '@/runtime/auto-capture';

import { askForAddress } from './address-sheet';

/** Opens the purchase, form or permission prompt that fixes the obstacle, then checks readiness again. */
export async function clearObstacle({ services }: App, obstacle: Obstacle): Promise<Readiness> {
  if (obstacle === 'locked') openPurchases('attachments');
  else if (obstacle === 'address') await askForAddress();
  else {
    await obtainPermission(services[obstacle].permission!, {
      title: translate(`autoCapture.ask.${obstacle}.title`),
      reason: translate(`autoCapture.ask.${obstacle}.reason`),
    });
  }
  return checkReadiness(services);
}
