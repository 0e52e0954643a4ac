import { registerRootComponent } from 'expo';

import { Root } from '@/components/startup/root';
import { deviceServices } from '@/platform/services';
import { registerBackgroundWork } from '@/surfaces/background';

registerBackgroundWork(deviceServices);
registerRootComponent(() => <Root services={deviceServices} />);
