import { registerRootComponent } from 'expo';

import { Root } from '@/components/startup/root';
import { registerWidgetSetup } from '@/components/widgets/register-setup';
import { registerBackgroundWork } from '@/runtime/background';
import { deviceServices } from '@/runtime/device-services';

registerBackgroundWork(deviceServices);
registerWidgetSetup(deviceServices);
registerRootComponent(() => <Root services={deviceServices} />);
