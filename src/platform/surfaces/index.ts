import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { getWidgetInfo, requestPinWidget } from 'react-native-android-widget';

import { WIDGET_KINDS, type WidgetKind } from '@/lib/surfaces/subjects';

import { androidViews } from './android-tree';
import { subjectIdOf, widgetName } from './android-widgets';
import { inboxIn } from './inbox-folder';
import type { Surfaces } from './types';

const drawing = (): { draw(name: string, id: number, views: ReturnType<typeof androidViews>): Promise<void> } =>
  requireNativeModule('WidgetDrawing');

// The launcher skips the setup screen for a widget that the app offers.
const offered: Partial<Record<WidgetKind, string>> = {};

export const surfaces: Surfaces | null = {
  inbox: inboxIn(() => new Directory(Paths.document, 'inbox')),

  async publish({ subjects }, framesOf) {
    for (const kind of WIDGET_KINDS) {
      const firstId = offered[kind] ?? subjects[kind].at(0)?.id;
      for (const { widgetId, width, height } of await getWidgetInfo(widgetName(kind))) {
        const [present] = await framesOf(kind, await subjectIdOf(widgetId, firstId));
        await drawing().draw(widgetName(kind), widgetId, androidViews(present, { width, height }));
      }
    }
  },

  // The widget's own task keeps the app running.
  stayAwake: (work) => work(),
  offerWidget(kind, subjectId) {
    offered[kind] = subjectId;
    return requestPinWidget({ widgetName: widgetName(kind) });
  },
};
