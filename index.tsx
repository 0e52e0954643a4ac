import { registerRootComponent } from 'expo';

import { Root } from '@/components/startup/root';
import { deviceServices } from '@/platform/services';

registerRootComponent(() => <Root services={deviceServices} />);
