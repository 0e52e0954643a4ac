import AsyncStorage from '@react-native-async-storage/async-storage';
import type { WidgetInfo } from 'react-native-android-widget';

import { WIDGET_KINDS, type WidgetKind } from '@/lib/surfaces/subjects';
import { capitalised } from '@/lib/text/letters';

/** The class of its receiver. */
export const widgetName = (kind: WidgetKind): string => `${capitalised(kind)}Widget`;

export const widgetKindOf = (info: WidgetInfo): WidgetKind =>
  WIDGET_KINDS.find((kind) => widgetName(kind) === info.widgetName)!;

const keyOf = (widgetId: number): string => `widget ${widgetId}`;

export const pointWidget = (widgetId: number, subjectId: string): Promise<void> =>
  AsyncStorage.setItem(keyOf(widgetId), subjectId);

export const forgetWidget = (widgetId: number): Promise<void> => AsyncStorage.removeItem(keyOf(widgetId));

/** A widget that was placed without a choice takes `firstId`, and keeps it however the trackers are reordered. */
export async function subjectIdOf(widgetId: number, firstId: string | undefined): Promise<string | null> {
  const chosen = await AsyncStorage.getItem(keyOf(widgetId));
  if (chosen === null && firstId) await pointWidget(widgetId, firstId);
  return chosen ?? firstId ?? null;
}
