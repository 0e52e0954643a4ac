import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { useGrowth } from '@/components/charts/use-growth';
import { useWidth } from '@/components/charts/use-width';
import { Column, Loaded, Skeleton, Text } from '@/components/ui';
import { ON_FILL, RADIUS } from '@/constants/tokens';
import { themedStyles, useT, useTheme } from '@/hooks';
import {
  aroundCircle,
  fitted,
  fromScreen,
  metersAcrossWorld,
  panned,
  toCoordinates,
  toScreen,
  toWorld,
  worldSize,
  zoomed,
  type Coordinates,
  type Point,
  type Viewport,
} from '@/lib/map/camera';
import type { Spot } from '@/lib/map/markers';

import { MapGestures } from './gestures';
import { MapButtons, MapCallout } from './map-overlays';
import { MovingCanvas } from './moving-canvas';
import { PlaceScene, type Scene } from './place-scene';
import { ScaleBar } from './scale-bar';
import { useAtlas } from './use-atlas';

const HEIGHT = 220;
const SPOT_COLOR = '#64748b';
const INHABITED_BOUNDS = [
  { lat: -40, lon: -120 },
  { lat: 60, lon: 140 },
];

interface CircleMapProps {
  centre: Coordinates | null;
  radiusM: number;
  /** Shown as landmarks, since the map has no streets. */
  spots: readonly Spot[];
  onPick(centre: Coordinates): void;
}

function Ring({ view, centre, radiusM }: { view: Viewport; centre: Coordinates; radiusM: number }): ReactNode {
  const { tint } = useTheme();
  const world = toWorld(centre);
  const { x, y } = toScreen(view, world);
  const radius = (radiusM / metersAcrossWorld(world)) * worldSize(view.zoom);
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={tint.graphic} fillOpacity={0.16} stroke={tint.graphic} strokeWidth={1.5} />
      <Circle cx={x} cy={y} r={7} fill={tint.fill} stroke={ON_FILL} strokeWidth={2.5} />
    </>
  );
}

function Surface({
  scene,
  width,
  centre,
  radiusM,
  spots,
  onPick,
}: CircleMapProps & { scene: Scene; width: number }): ReactNode {
  const t = useT();
  const size = { width, height: HEIGHT };
  const home = centre ? aroundCircle(centre, radiusM, size) : fitted(spots.length > 0 ? spots : INHABITED_BOUNDS, size);

  // Recentre when the circle changes, unless a tap moved it, in which case it must stay under the finger.
  const circle = `${centre?.lat} ${centre?.lon} ${radiusM}`;
  const [camera, setCamera] = useState<{ circle: string; view?: Viewport; tapped?: boolean }>({ circle });
  if (camera.circle !== circle) setCamera({ circle, view: camera.tapped ? camera.view : undefined });

  const view = { ...(camera.view ?? home), ...size };
  const move = (step: (from: Viewport) => Viewport): void =>
    setCamera((from) => ({ circle, view: step({ ...(from.view ?? home), ...size }) }));
  const zoom = (steps: number, focus?: Point): void => move((from) => zoomed(from, steps, focus));
  const fit = (): void => setCamera({ circle });
  const tap = (point: Point): void => {
    const picked = toCoordinates(fromScreen(view, point));
    if (Math.abs(picked.lon) > 180) return;
    setCamera({ circle, view, tapped: true });
    onPick(picked);
  };

  return (
    <>
      <MapGestures
        label={t('map.pick')}
        onPan={(shift) => move((from) => panned(from, shift))}
        onZoom={zoom}
        onTap={tap}
        onFit={fit}
      >
        <MovingCanvas
          view={view}
          draw={(drawn) => (
            <PlaceScene scene={scene} view={drawn}>
              {centre && <Ring view={drawn} centre={centre} radiusM={radiusM} />}
            </PlaceScene>
          )}
        />
      </MapGestures>
      <ScaleBar camera={view} />
      {!centre && (
        <MapCallout>
          <Text variant="label">{t('map.pick')}</Text>
        </MapCallout>
      )}
      <MapButtons fitLabel={t(centre ? 'map.fitCircle' : 'map.fit')} onZoom={zoom} onFit={fit} />
    </>
  );
}

/** A map on which a tap sets the centre of a circle. */
export function CircleMap(props: CircleMapProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [width, measured] = useWidth();
  const growth = useGrowth(width);
  const live = useAtlas(true);
  const scene = live.data && { atlas: live.data, index: live.data.index(props.spots), color: SPOT_COLOR, growth };
  return (
    <Column gap="xs">
      <View {...measured} style={styles.frame}>
        <Loaded live={{ ...live, data: width > 0 ? scene : undefined }} loading={<Skeleton height={HEIGHT} />}>
          {(loaded) => <Surface {...props} scene={loaded} width={width} />}
        </Loaded>
      </View>
      <Text variant="fine">{t('map.credit')}</Text>
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { height: HEIGHT, borderRadius: RADIUS.control, backgroundColor: theme.inset },
}));
