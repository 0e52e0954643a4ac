import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/components/startup/root';
import { deviceServices } from '@/platform/services';
import type { Services } from '@/platform/types';

import { billing } from './billing';
import { withDiskFaults } from './disk';
import { DevPanel } from './panel';

const services: Services = {
  ...deviceServices,
  billing,
  database: withDiskFaults(deviceServices.database),
  // A service worker would go on serving old code after each edit.
  installation: deviceServices.installation && { ...deviceServices.installation, start: () => undefined },
};

registerRootComponent(() => (
  <Root services={services}>
    <DevPanel />
  </Root>
));
