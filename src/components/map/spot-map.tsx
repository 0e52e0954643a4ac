import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChartFooter } from '@/components/charts/chart-footer';
import { useGrowth } from '@/components/charts/use-growth';
import { Column } from '@/components/ui';
import { RADIUS } from '@/constants/tokens';
import { themedStyles, useFormatContext } from '@/hooks';
import { useAsShown } from '@/hooks/use-as-shown';
import { useStable } from '@/hooks/use-stable';
import { fitted, scaledToWidth, type Size, type Viewport } from '@/lib/map/camera';
import { markersInView, placesIn, type Spot } from '@/lib/map/markers';
import { countEntries, describeMap } from '@/lib/map/words';

import { AreaTable } from './area-table';
import { ExploredMap } from './explored-map';
import { PlaceScene, type Scene } from './place-scene';
import { ScaleBar } from './scale-bar';
import type { OpenAtlas } from './use-atlas';

interface FittedMapProps extends Size {
  scene: Scene;
  spots: readonly Spot[];
  /** "Running, October 2026". */
  target: string;
  compact: boolean;
  still: boolean;
}

function FittedMap({ scene, spots, target, width, height, compact, still }: FittedMapProps): ReactNode {
  const styles = useStyles();
  const format = useFormatContext();
  const { t } = format;
  const [wantsTable, setAsTable] = useState(false);
  const [moved, setMoved] = useState<Viewport>();
  const asTable = useAsShown(`map table ${target} ${compact}`, wantsTable);
  const camera = useAsShown(`map camera ${target} ${compact}`, moved && { ...moved, width, height });
  const whole = fitted(spots, { width, height });
  // An image has another size, and must show no more of the world than the screen does.
  const view = still && camera && !asTable ? scaledToWidth(camera, width) : whole;
  const areas = markersInView(scene.index, view, scene.growth);
  const summary = describeMap(format, scene.atlas.cities, target, areas);

  return (
    <Column gap={compact ? 'sm' : 'md'} style={styles.clear}>
      {asTable ? (
        <AreaTable areas={placesIn(scene.index, whole)} cities={scene.atlas.cities} label={target} compact={compact} />
      ) : (
        <View style={[styles.frame, styles.clear, { height: view.height }]}>
          {compact || still ? (
            <View accessible role="img" aria-label={summary} style={styles.picture}>
              <PlaceScene scene={scene} view={view} />
              <ScaleBar camera={view} />
            </View>
          ) : (
            <ExploredMap scene={scene} whole={whole} moved={moved} setMoved={setMoved} label={summary} />
          )}
        </View>
      )}
      <ChartFooter
        notes={[t('map.caption', { count: countEntries(areas) }), t('map.credit')]}
        still={still}
        asTable={asTable}
        onToggleTable={() => setAsTable(!asTable)}
      />
    </Column>
  );
}

interface SpotMapProps extends Omit<FittedMapProps, 'scene'> {
  atlas: OpenAtlas;
  color: string;
}

/** Spots as a map or as a table, with the small print. */
export function SpotMap({ atlas, color, spots, ...map }: SpotMapProps): ReactNode {
  const growth = useGrowth(map.width);
  // Keep the array's identity to avoid reclustering, since most saves add no place.
  const same = useStable(spots);
  const index = atlas.index(same);
  return <FittedMap {...map} spots={same} scene={{ atlas, color, index, growth }} />;
}

const useStyles = themedStyles((theme) => ({
  clear: { pointerEvents: 'box-none' },
  frame: { borderRadius: RADIUS.control, backgroundColor: theme.inset },
  // Out of the flow, so that it never holds a shrinking window open.
  picture: { position: 'absolute', overflow: 'hidden', borderRadius: RADIUS.control, pointerEvents: 'none' },
}));
