import { createElement } from 'react';
import { registerWidgetConfigurationScreen, registerWidgetTaskHandler } from 'react-native-android-widget';

import { WidgetSetup } from '@/components/widgets/widget-setup';
import { asProblem } from '@/context/notices';
import { forgetWidget, kindOf, pointWidget } from '@/platform/surfaces/android-widgets';
import type { Services } from '@/platform/types';
import { exchangeWithSurfaces } from '@/surfaces/start';

export function registerWidgets(services: Services): void {
  // A press is in the inbox before this runs, so running twice or late does no harm.
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo }) => {
    const work = widgetAction === 'WIDGET_DELETED' ? forgetWidget(widgetInfo.widgetId) : exchangeWithSurfaces(services);
    await work.catch(asProblem);
  });

  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => {
    const finish = async (subjectId: string | null): Promise<void> => {
      if (subjectId !== null) await pointWidget(widgetInfo.widgetId, subjectId);
      setResult('ok');
      await exchangeWithSurfaces(services);
    };
    return createElement(WidgetSetup, {
      services,
      kind: kindOf(widgetInfo),
      onPick: (subjectId) => void finish(subjectId).catch(asProblem),
    });
  });
}
