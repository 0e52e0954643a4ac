import { createElement } from 'react';
import { registerWidgetConfigurationScreen } from 'react-native-android-widget';

import { asProblem } from '@/context/notices';
import { pointWidget, widgetKindOf } from '@/platform/surfaces/android-widgets';
import type { Services } from '@/platform/types';
import { exchangeWithSurfaces } from '@/runtime/widgets/start';

import { WidgetSetup } from './widget-setup';

/** Android asks what a new widget shows on a screen of the app. */
export function registerWidgetSetup(services: Services): void {
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => {
    const finish = async (subjectId: string | null): Promise<void> => {
      if (subjectId !== null) await pointWidget(widgetInfo.widgetId, subjectId);
      setResult('ok');
      await exchangeWithSurfaces(services);
    };
    return createElement(WidgetSetup, {
      services,
      kind: widgetKindOf(widgetInfo),
      onPick: (subjectId) => void finish(subjectId).catch(asProblem),
    });
  });
}
