import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';

import { Text } from '@/components/ui';
import { useCalendar, useFormatContext } from '@/hooks';
import { panned, toWorld, zoomed, type Point, type Viewport } from '@/lib/map/camera';
import { markerAt, markersInView, type Marker } from '@/lib/map/markers';
import { nameOfPlace } from '@/lib/map/words';
import { describeDay } from '@/lib/time/describe';

import { MapGestures } from './gestures';
import { MapButtons, MapCallout } from './map-overlays';
import { MovingCanvas } from './moving-canvas';
import { PlaceScene, type Scene } from './place-scene';
import { ScaleBar } from './scale-bar';

interface ExploredMapProps {
  scene: Scene;
  /** The view that holds every place, which shows until the user moves it. */
  whole: Viewport;
  moved: Viewport | undefined;
  setMoved: Dispatch<SetStateAction<Viewport | undefined>>;
  label: string;
}

/** The map with gestures and buttons. A tap zooms into a cluster, or shows a single place's details. */
export function ExploredMap({ scene, whole, moved, setMoved, label }: ExploredMapProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const { today } = useCalendar();
  const [chosen, setChosen] = useState<{ scene: Scene; marker: Marker }>();
  const marker = chosen?.scene === scene ? chosen.marker : undefined;

  const { width, height } = whole;
  const view = { ...(moved ?? whole), width, height };
  const move = (step: (from: Viewport) => Viewport | undefined): void => {
    setChosen(undefined);
    setMoved((from) => step({ ...(from ?? whole), width, height }));
  };
  const fit = (): void => move(() => undefined);
  const zoom = (steps: number, focus?: Point): void => move((from) => zoomed(from, steps, focus));

  const tap = (point: Point): void => {
    const tapped = markerAt(markersInView(scene.index, view, scene.growth), point);
    const expansionZoom = tapped?.expansionZoom;
    setChosen(tapped && !expansionZoom ? { scene, marker: tapped } : undefined);
    if (expansionZoom) move((from) => zoomed({ ...from, ...toWorld(tapped.middle) }, expansionZoom - from.zoom));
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
        <MapCallout>
          <Text variant="label">{t('map.near', { place: nameOfPlace(format, scene.atlas.cities, marker) })}</Text>
          <Text variant="fine">
            {`${t('common.entries', { count: marker.entries })} · ${describeDay(format, marker.lastDay, today)}`}
          </Text>
        </MapCallout>
      )}
      <MapButtons fitLabel={t('map.fit')} onZoom={zoom} onFit={fit} />
    </>
  );
}
