import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { asProblem } from '@/context/notices';
import { forgetWidget } from '@/platform/surfaces/android-widgets';
import type { Services } from '@/platform/types';

import { exchangeWithSurfaces } from './start';

export function registerWidgets(services: Services): void {
  // A press is in the inbox before this runs, so running twice or late does no harm.
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo }) => {
    const work = widgetAction === 'WIDGET_DELETED' ? forgetWidget(widgetInfo.widgetId) : exchangeWithSurfaces(services);
    await work.catch(asProblem);
  });
}
