import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWidth } from '@/components/charts/use-width';
import { Button, EmptyState, Loaded, Skeleton } from '@/components/ui';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { useFormatContext, useLiveQuery, useTheme } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { isLoggable } from '@/lib/kinds';
import type { DayRange } from '@/lib/time/days';
import { trackersOnShow } from '@/lib/trackers/groups';
import { openTrackerEditor } from '@/operations/navigation';
import { spotsQuery } from '@/queries/spots';

import { SpotMap } from './spot-map';
import { useAtlas } from './use-atlas';

interface PlaceMapProps {
  /** An empty list means all visible trackers. */
  trackers: readonly Tracker[];
  range: DayRange;
  periodName: string;
  height: number;
  /** For a card, where a drag moves the card and the wheel scrolls the page. */
  compact: boolean;
  /** A picture, with no controls. */
  still: boolean;
}

/** Where these trackers' entries were logged. */
export function PlaceMap({ trackers, range, periodName, ...look }: PlaceMapProps): ReactNode {
  const theme = useTheme();
  const { t, catalog } = useFormatContext();
  const showHidden = usePreference(SHOW_HIDDEN);
  const [width, measured] = useWidth();
  const mapped = trackers.length > 0 ? trackers : trackersOnShow(catalog, showHidden);
  const live = useLiveQuery(spotsQuery(mapped, range));
  // A full map loads the atlas in parallel with its query. A card first waits to see whether it has any places.
  const atlas = useAtlas(live.data ? live.data.length > 0 : !look.compact);

  const only = trackers.length === 1 ? trackers[0] : undefined;
  const turnOn =
    only && isLoggable(only) && !only.captureLocation && !look.compact && !look.still ? (
      <Button icon="location-outline" label={t('map.empty.turnOn')} onPress={() => openTrackerEditor(only)} />
    ) : undefined;
  const loading = <Skeleton height={look.height} />;
  return (
    <View {...measured} style={styles.clear}>
      <Loaded live={live} loading={loading}>
        {(spots) =>
          spots.length === 0 ? (
            <View style={[styles.empty, !turnOn && styles.inert, { minHeight: look.height }]}>
              <EmptyState compact icon="map-outline" title={t('map.empty.title')} text={t('map.empty.text')}>
                {turnOn}
              </EmptyState>
            </View>
          ) : (
            <Loaded live={{ ...atlas, data: width > 0 ? atlas.data : undefined }} loading={loading}>
              {(opened) => (
                <SpotMap
                  {...look}
                  width={width}
                  atlas={opened}
                  spots={spots}
                  target={`${only?.name ?? t('map.allTrackers')}, ${periodName}`}
                  color={(only ? theme.accent(only.color) : theme.tint).fill}
                />
              )}
            </Loaded>
          )
        }
      </Loaded>
    </View>
  );
}

// Presses pass through to the card that holds the map.
const styles = StyleSheet.create({
  clear: { pointerEvents: 'box-none' },
  empty: { justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
});
