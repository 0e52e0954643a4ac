import { ON_FILL } from '@/constants/tokens';
import { dot } from '@/lib/charts/shapes';
import type { Layer } from '@/lib/map/atlas';
import { fitted, zoomed, type Viewport } from '@/lib/map/camera';
import { cityLabels, type City } from '@/lib/map/cities';
import { markersInView, type Marker, type Spot } from '@/lib/map/markers';
import type { OpenAtlas } from '@/lib/map/open-atlas';
import { tilesInView } from '@/lib/map/tiles';
import { describeMap } from '@/lib/map/words';
import { formatNumber } from '@/lib/numbers/format';
import { croppedTo, outline, polylinesOf } from '@/lib/surfaces/outline';
import { EVERYTHING, type SubjectWithTrackers } from '@/lib/surfaces/subjects';
import { WIDGET_SIZES, type WidgetLayout, type WidgetSize } from '@/lib/surfaces/tree';

import { column, drawing, linkTo, row, tile, type WidgetContext } from './parts';

/** A widget can't be zoomed, so it stays far enough out to show a coast or a town. */
const CLOSEST_ZOOM = 10;

/** A map before it is given colours. */
export interface MapScene {
  outlines: Record<'land' | 'lakes' | 'borders', string[]>;
  markers: Marker[];
  view: Viewport;
  cities: readonly City[];
}

function outlinesOf({ tiles }: OpenAtlas, view: Viewport, layer: Layer): string[] {
  const placed = tilesInView(tiles, view).map(({ paths, scale, x, y }) =>
    polylinesOf(paths[layer] ?? '')
      .map((line) => line.map((point) => ({ x: x + point.x * scale, y: y + point.y * scale })))
      .map((line) => croppedTo(view.width, view.height, line)),
  );
  return placed.map(outline).filter(Boolean);
}

export function mapScene(atlas: OpenAtlas, spots: readonly Spot[], size: WidgetSize): MapScene {
  const fit = fitted(spots, WIDGET_SIZES[size]);
  const view = zoomed(fit, Math.min(0, CLOSEST_ZOOM - fit.zoom));
  const markers = markersInView(atlas.index(spots), view);
  const [land, lakes, borders] = (['land', 'lakes', 'borders'] as const).map((layer) => outlinesOf(atlas, view, layer));
  const { cities } = atlas;
  return { outlines: { land, lakes, borders }, markers, cities, view };
}

export function mapLayout(
  context: WidgetContext,
  subject: SubjectWithTrackers,
  { outlines, markers, view, cities }: MapScene,
  colors: Record<'land' | 'water' | 'border' | 'label', string>,
): WidgetLayout {
  const { theme, locale, size } = context;
  const tracker = subject.id === EVERYTHING ? null : subject.trackers[0];
  const accent = tracker ? theme.accent(tracker.color) : theme.tint;
  const discs = drawing(
    WIDGET_SIZES[size],
    markers.map((marker) => ({ d: dot(marker, marker.radius), fill: accent.fill, stroke: ON_FILL, strokeWidth: 1.5 })),
  );
  const labels = cityLabels(cities, view, markers, 1, locale.language);
  const counts = markers
    .filter(({ entries }) => entries > 1)
    .map(({ x, y, entries }) => ({ x, y, text: formatNumber(entries, locale), color: ON_FILL }));
  return {
    ground: colors.water,
    backdrop: {
      ...discs,
      shapes: [
        ...outlines.land.map((d) => ({ d, fill: colors.land })),
        ...outlines.lakes.map((d) => ({ d, fill: colors.water })),
        ...outlines.borders.map((d) => ({ d, stroke: colors.border })),
        ...discs.shapes,
      ],
      captions: [...labels.map(({ x, y, name }) => ({ x, y, text: name, color: colors.label })), ...counts],
    },
    link: linkTo('/charts?type=map&period=all&tracker=', subject.id),
    label: describeMap(context, cities, subject.name, markers),
    content: column({ grow: true }, tracker && row({}, tile(context, tracker.icon, accent, 28))),
  };
}
