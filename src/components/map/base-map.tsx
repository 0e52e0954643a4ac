import { Fragment, type ReactNode } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { FONT_FAMILY } from '@/components/ui/font';
import { LAYERS, type Atlas, type Layer } from '@/lib/map/atlas';
import type { Viewport } from '@/lib/map/camera';
import type { City } from '@/lib/map/cities';
import type { MapColors } from '@/lib/map/colors';
import { gridPath, tileFade, tilesInView } from '@/lib/map/tiles';

const PAINTS: Record<Layer, { color: keyof MapColors; lineWidth?: number }> = {
  land: { color: 'land' },
  lakes: { color: 'water' },
  rivers: { color: 'water', lineWidth: 1.5 },
  regions: { color: 'border', lineWidth: 0.5 },
  borders: { color: 'border', lineWidth: 1 },
};

interface BaseMapProps {
  tiles: Atlas['tiles'];
  view: Viewport;
  colors: MapColors;
}

/** Draws sea, land and borders inside an `Svg` of the view's size. At high zoom they fade to a grid. */
export function BaseMap({ tiles, view, colors }: BaseMapProps): ReactNode {
  const fade = tileFade(view.zoom);
  const placed = fade < 1 ? tilesInView(tiles, view) : [];
  return (
    <G fillRule="evenodd" strokeLinejoin="round">
      <Rect width={view.width} height={view.height} fill={colors.water} />
      {LAYERS.flatMap((layer) => {
        const { color, lineWidth } = PAINTS[layer];
        return placed.map(
          ({ key, paths, scale, x, y }) =>
            paths[layer] !== undefined && (
              <Path
                key={`${layer} ${key}`}
                d={paths[layer]}
                transform={`matrix(${scale} 0 0 ${scale} ${x} ${y})`}
                {...(lineWidth
                  ? { fill: 'none', stroke: colors[color], strokeWidth: lineWidth / scale }
                  : { fill: colors[color] })}
              />
            ),
        );
      })}
      {fade > 0 && <Path d={gridPath(view)} stroke={colors.grid} strokeOpacity={fade} />}
    </G>
  );
}

interface CityNamesProps {
  labels: readonly City[];
  colors: MapColors;
  growth: number;
}

export function CityNames({ labels, colors, growth }: CityNamesProps): ReactNode {
  return labels.map(({ name, x, y }) => {
    const text = {
      x,
      y: y + 4 * growth,
      textAnchor: 'middle',
      fontSize: 12 * growth,
      fontWeight: '500',
      fontFamily: FONT_FAMILY,
    } as const;
    return (
      <Fragment key={`${x} ${y}`}>
        <Text {...text} fill={colors.land} stroke={colors.land} strokeWidth={3} strokeLinejoin="round">
          {name}
        </Text>
        <Text {...text} fill={colors.label}>
          {name}
        </Text>
      </Fragment>
    );
  });
}
