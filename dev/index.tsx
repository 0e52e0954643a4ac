import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { Root } from '@/components/startup/root';
import { registerWidgetSetup } from '@/components/widgets/register-setup';
import type { Services } from '@/platform/types';
import { registerBackgroundWork } from '@/runtime/background';
import { deviceServices } from '@/runtime/device-services';

import { billing } from './billing';
import { withDiskFaults } from './disk';
import { DevPanel } from './panel';
import { autoCaptureStandIns } from './stand-ins/auto-capture';
import { automationsStandIns } from './stand-ins/automations';
import { chosenSurfaces, device, photos } from './stand-ins/phone';
import { sourcesStandIns } from './stand-ins/sources';

const services: Services = {
  ...deviceServices,
  ...autoCaptureStandIns,
  ...automationsStandIns,
  ...sourcesStandIns,
  billing,
  device,
  photos,
  get surfaces() {
    return chosenSurfaces();
  },
  // The other icons are files of the release's public folder.
  ...(deviceServices.installation && { appIcon: { show: async () => undefined } }),
  database: withDiskFaults(deviceServices.database),
  // A service worker would go on serving old code after each edit.
  installation: deviceServices.installation && { ...deviceServices.installation, start: () => undefined },
};

registerBackgroundWork(services);
registerWidgetSetup(services);
registerRootComponent(() => (
  <Root services={services}>
    <DevPanel />
  </Root>
));
