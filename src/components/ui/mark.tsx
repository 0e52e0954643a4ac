import type { ReactNode } from 'react';
import { Image } from 'react-native';

import mark from '@/assets/icons/mark.png';
import { useTheme } from '@/hooks';

/** The app's logo: four rising notches struck through, white on the tint. */
export function Mark({ size, color }: { size: number; color?: string }): ReactNode {
  const theme = useTheme();
  return (
    <Image
      source={mark}
      alt=""
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * 0.26, backgroundColor: color ?? theme.tint.fill }}
    />
  );
}
