import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/use-theme';

export type { IconName };

export const loadIcons = (): Promise<void> => Ionicons.loadFont();

/** A stored icon name can come from a later release. */
export const knownIcon = (name: string): IconName =>
  Object.hasOwn(Ionicons.glyphMap, name) ? (name as IconName) : 'ellipse';

export function Icon({ name, size = 20, color }: { name: IconName; size?: number; color?: string }): ReactNode {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={color ?? theme.supporting} aria-hidden />;
}
