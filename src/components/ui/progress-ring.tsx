import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const WIDTH = 3;

/** A ring round the edge of its parent, which closes as `share` goes from 0 to 1. */
export function ProgressRing({ size, share, color }: { size: number; share: number; color: string }): ReactNode {
  if (share <= 0) return null;
  const [middle, radius] = [size / 2, (size - WIDTH) / 2];
  const length = 2 * Math.PI * radius;
  return (
    <Svg width={size} height={size} aria-hidden style={StyleSheet.absoluteFill}>
      <Circle
        cx={middle}
        cy={middle}
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={WIDTH}
        strokeLinecap="round"
        strokeDasharray={[share * length, length]}
        transform={`rotate(-90 ${middle} ${middle})`}
      />
    </Svg>
  );
}
