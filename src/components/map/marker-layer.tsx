import type { ReactNode } from 'react';
import { Circle, G, Text } from 'react-native-svg';

import { FONT_FAMILY } from '@/components/ui/font';
import { ON_FILL } from '@/constants/tokens';
import type { Marker } from '@/lib/map/markers';
import { formatNumber } from '@/lib/numbers/format';
import type { Region } from '@/lib/text/locale';

const HALO = 5;

interface MarkerLayerProps {
  markers: readonly Marker[];
  /** An accent's `fill`. */
  color: string;
  region: Region;
  growth: number;
}

/** A dot for one entry and a count for more, with the busiest on top. */
export function MarkerLayer({ markers, color, region, growth }: MarkerLayerProps): ReactNode {
  return [...markers].reverse().map(({ key, x, y, radius, entries }) => (
    <G key={key}>
      <Circle cx={x} cy={y} r={radius + HALO} fill={color} fillOpacity={0.2} />
      <Circle cx={x} cy={y} r={radius} fill={color} stroke={ON_FILL} strokeWidth={2} />
      {entries > 1 && (
        <Text
          x={x}
          y={y + 4.2 * growth}
          textAnchor="middle"
          fontSize={12 * growth}
          fontWeight="700"
          fontFamily={FONT_FAMILY}
          fill={ON_FILL}
        >
          {formatNumber(entries, region)}
        </Text>
      )}
    </G>
  ));
}
