import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { textSize } from '@/hooks/text-size';
import { useTheme } from '@/hooks/use-theme';

import { TextBox } from './primitives';

export type { IconName };

/** Icons grow a little with large text, and still fit their buttons and tiles. */
const GROWTH = 1.25;

export const loadIcons = (): Promise<void> => Ionicons.loadFont();

/** A stored icon name can come from a later release. */
export const knownIcon = (name: string): IconName =>
  Object.hasOwn(Ionicons.glyphMap, name) ? (name as IconName) : 'ellipse';

export function Icon({ name, size = 20, color }: { name: IconName; size?: number; color?: string }): ReactNode {
  const theme = useTheme();
  return (
    <TextBox
      aria-hidden
      maxFontSizeMultiplier={GROWTH}
      selectable={false}
      style={[styles.glyph, textSize(size, size, GROWTH), { color: color ?? theme.supporting }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </TextBox>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });
