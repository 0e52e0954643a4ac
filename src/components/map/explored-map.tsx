import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useCalendar } from '@/hooks/use-calendar';
import { themedStyles } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';
import { describeDay } from '@/lib/describe';
import { panned, toWorld, zoomed, type Point, type Viewport } from '@/lib/map/camera';
import { markerAt, markersInView, type Marker } from '@/lib/map/markers';
import { nameOfPlace } from '@/lib/map/words';

import { MapGestures } from './gestures';
import { MovingCanvas } from './moving-canvas';
import { PlaceScene, type Scene } from './place-scene';
import { ScaleBar } from './scale-bar';

interface ExploredMapProps {
  scene: Scene;
  /** The view that holds every place, which shows until the user moves it. */
  whole: Viewport;
  label: string;
}

/** The map with its gestures and buttons. A tap opens up a cluster, or tells of a single place. */
export function ExploredMap({ scene, whole, label }: ExploredMapProps): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const { today } = useCalendar();
  const [chosen, setChosen] = useState<{ scene: Scene; marker: Marker }>();
  const marker = chosen?.scene === scene ? chosen.marker : undefined;
  const [moved, setMoved] = useState<Viewport>();

  const { width, height } = whole;
  const view = { ...(moved ?? whole), width, height };
  const move = (step: (from: Viewport) => Viewport | undefined): void => {
    setChosen(undefined);
    setMoved((from) => step({ ...(from ?? whole), width, height }));
  };
  const fit = (): void => move(() => undefined);
  const zoom = (steps: number, focus?: Point): void => move((from) => zoomed(from, steps, focus));

  const tap = (point: Point): void => {
    const tapped = markerAt(markersInView(scene.index, view), point);
    const partsAt = tapped?.partsAt;
    setChosen(tapped && !partsAt ? { scene, marker: tapped } : undefined);
    if (partsAt) move((from) => zoomed({ ...from, ...toWorld(tapped) }, partsAt - from.zoom));
  };

  return (
    <>
      <MapGestures
        label={label}
        onPan={(shift) => move((from) => panned(from, shift))}
        onZoom={zoom}
        onTap={tap}
        onFit={fit}
      >
        <MovingCanvas view={view} draw={(drawn) => <PlaceScene scene={scene} view={drawn} />} />
      </MapGestures>
      <ScaleBar camera={view} />
      {marker && (
        <View role="status" style={[styles.plate, styles.callout]}>
          <Text variant="label">{t('map.near', { place: nameOfPlace(wording, scene.atlas.cities, marker) })}</Text>
          <Text variant="fine">
            {`${t('common.entries', { count: marker.entries })} · ${describeDay(wording, marker.lastDay, today)}`}
          </Text>
        </View>
      )}
      <Column gap="sm" style={styles.buttons}>
        <View style={styles.plate}>
          <IconButton icon="add" label={t('map.zoomIn')} onPress={() => zoom(1)} />
          <Divider />
          <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => zoom(-1)} />
        </View>
        <IconButton icon="scan-outline" label={t('map.fit')} onPress={fit} style={styles.plate} />
      </Column>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  plate: { borderRadius: RADIUS.control, backgroundColor: theme.card, boxShadow: SHADOW.middle },
  buttons: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
  callout: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.sm,
    maxWidth: '75%',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
}));
