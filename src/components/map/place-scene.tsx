import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { useLocale } from '@/context/language';
import { useTheme } from '@/hooks/use-theme';
import type { Viewport } from '@/lib/map/camera';
import { cityLabels } from '@/lib/map/cities';
import { markersInView, type SpotIndex } from '@/lib/map/markers';
import { tileFade } from '@/lib/map/tiles';

import { BaseMap, CityNames } from './base-map';
import { mapColors } from './map-colors';
import { MarkerLayer } from './marker-layer';
import type { OpenAtlas } from './use-atlas';

export interface Scene {
  atlas: OpenAtlas;
  index: SpotIndex;
  color: string;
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
  const markers = markersInView(scene.index, view);
  return (
    <Svg width={view.width} height={view.height}>
      <BaseMap tiles={scene.atlas.tiles} view={view} colors={colors} />
      <CityNames labels={cityLabels(scene.atlas.cities, view, markers)} colors={colors} />
      <MarkerLayer markers={markers} color={scene.color} region={locale} />
      {children}
    </Svg>
  );
}
