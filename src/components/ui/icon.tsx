import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { glyph, type IconName } from '@/constants/icons';
import { textSize } from '@/constants/text-size';
import { grown } from '@/context/layout';
import { useTheme } from '@/hooks';

import { Box, textBox } from './primitives';

export type { IconName };

/** Icons grow a little with large text, and still fit their buttons and tiles. */
const GROWTH = 1.25;

export const loadIcons = (): Promise<void> => Ionicons.loadFont();

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const theme = useTheme();
  return textBox({
    'aria-hidden': true,
    maxFontSizeMultiplier: GROWTH,
    selectable: false,
    style: [styles.glyph, textSize(size, size, GROWTH), { color: color ?? theme.supporting }],
    children: glyph(name),
  });
}

/** An icon that stays level with the first line of the small text beside it, at any text size. */
export function LeadingIcon(icon: IconProps): ReactNode {
  return (
    <Box style={styles.firstLine}>
      <Icon {...icon} />
    </Box>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily() },
  firstLine: { height: grown(18), justifyContent: 'center' },
});
