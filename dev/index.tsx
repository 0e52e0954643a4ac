import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/components/startup/root';
import { deviceServices } from '@/platform/services';
import type { Services } from '@/platform/types';

import { billing } from './billing';
import { withDiskFaults } from './disk';
import { DevPanel } from './panel';

const services: Services = { ...deviceServices, billing, database: withDiskFaults(deviceServices.database) };

registerRootComponent(() => (
  <Root services={services}>
    <DevPanel />
  </Root>
));
