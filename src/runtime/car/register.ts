import { HAS_CAR } from '@/constants/build';
import { formatContextOf, useLocale } from '@/context/language';
import { asProblem } from '@/context/notices';
import { idMaker } from '@/lib/records/ids';
import type { DrawCar } from '@/platform/car/types';
import type { Services } from '@/platform/types';
import { openApp } from '@/runtime/open-app';
import { receiveLog } from '@/runtime/outside-logs';
import { startSync } from '@/runtime/sync';
import { exchangeWithSurfaces } from '@/runtime/widgets/start';

import { startDrive } from './drive';

const onFault = (error: unknown): undefined => void asProblem(error);

async function connect(services: Services, draw: DrawCar): Promise<() => void> {
  const { clock, crypto } = services;
  const app = await openApp(services);
  // If the car launched the app, there is no screen to start these.
  startSync(app).catch(onFault);
  exchangeWithSurfaces(services).catch(onFault);
  const newId = idMaker(clock.now, crypto.randomBytes);
  const drive = startDrive({
    formatContext: () => formatContextOf(app.store.catalog),
    async log(offer) {
      const { status } = await receiveLog(app, { ...offer, id: newId(), at: clock.now(), origin: 'car' });
      return status !== 'refused';
    },
    draw,
    onFault,
  });
  const stops = [drive.end, app.store.subscribe(drive.redraw), useLocale.subscribe(drive.redraw)];
  return () => stops.forEach((stop) => stop());
}

export function registerCar(services: Services): void {
  // The library requires its native module on import, and builds without car support don't have it.
  if (!HAS_CAR) return;
  import('@/platform/car/head-unit')
    .then(({ onCarConnection }) => onCarConnection((draw) => connect(services, draw).catch(onFault)))
    .catch(onFault);
}
