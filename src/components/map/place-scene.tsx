import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { useLocale } from '@/context/language';
import { useTheme } from '@/hooks';
import type { Viewport } from '@/lib/map/camera';
import { cityLabels } from '@/lib/map/cities';
import { mapColors } from '@/lib/map/colors';
import { markersInView, type SpotIndex } from '@/lib/map/markers';
import { tileFade } from '@/lib/map/tiles';

import { BaseMap, CityNames } from './base-map';
import { MarkerLayer } from './marker-layer';
import type { OpenAtlas } from './use-atlas';

export interface Scene {
  atlas: OpenAtlas;
  index: SpotIndex;
  color: string;
  /** How much large text magnifies names and markers. */
  growth: number;
}

interface PlaceSceneProps {
  scene: Scene;
  view: Viewport;
  /** Shapes drawn on top. */
  children?: ReactNode;
}

/** One still drawing of the map with its markers. */
export function PlaceScene({ scene, view, children }: PlaceSceneProps): ReactNode {
  const locale = useLocale();
  const colors = mapColors(useTheme(), tileFade(view.zoom));
  const { atlas, index, color, growth } = scene;
  const markers = markersInView(index, view, growth);
  return (
    <Svg width={view.width} height={view.height}>
      <BaseMap tiles={atlas.tiles} view={view} colors={colors} />
      <CityNames
        labels={cityLabels(atlas.cities, view, markers, growth, locale.language)}
        colors={colors}
        growth={growth}
      />
      <MarkerLayer markers={markers} color={color} region={locale} growth={growth} />
      {children}
    </Svg>
  );
}
