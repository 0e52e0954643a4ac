import AsyncStorage from '@react-native-async-storage/async-storage';
import type { WidgetInfo } from 'react-native-android-widget';

import { WIDGET_KINDS, type WidgetKind } from '@/lib/surfaces/subjects';
import { capitalised } from '@/lib/time/format';

/** The class of its receiver. */
export const widgetName = (kind: WidgetKind): string => `${capitalised(kind)}Widget`;

export const kindOf = (info: WidgetInfo): WidgetKind =>
  WIDGET_KINDS.find((kind) => widgetName(kind) === info.widgetName)!;

const keyOf = (widgetId: number): string => `widget ${widgetId}`;

export const pointWidget = (widgetId: number, subjectId: string): Promise<void> =>
  AsyncStorage.setItem(keyOf(widgetId), subjectId);

export const forgetWidget = (widgetId: number): Promise<void> => AsyncStorage.removeItem(keyOf(widgetId));

export const subjectIdOf = (widgetId: number): Promise<string | null> => AsyncStorage.getItem(keyOf(widgetId));
