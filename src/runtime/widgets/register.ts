import { asProblem } from '@/context/notices';
import type { Services } from '@/platform/types';

import { exchangeWithSurfaces } from './start';

/** The watch and Siri start the app with no screen. With a screen, the first exchange waits until it is drawn. */
export function registerWidgets(services: Services): void {
  const inbox = services.surfaces?.inbox;
  const takeIn = async (): Promise<void> => {
    if ((await inbox?.read())?.length) await exchangeWithSurfaces(services);
  };
  inbox?.watch?.(() => void takeIn().catch(asProblem));
  takeIn().catch(asProblem);
}
