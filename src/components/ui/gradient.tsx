import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent from the top left corner to the bottom right. */
export function Gradient({ from, to, radius = 0 }: { from: string; to: string; radius?: number }): ReactNode {
  return (
    <LinearGradient
      colors={[from, to]}
      start={[0, 0]}
      end={[1, 1]}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
