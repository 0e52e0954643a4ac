import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { grown, useLayout } from '@/context/layout';
import { useCatalog, useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { markersOf, type DayMarker } from '@/lib/markers';
import { inRange, type DayRange } from '@/lib/time/days';
import { openMarker } from '@/operations/open-charts';

import { BeforeAndAfter } from './before-and-after';

const MOST_SHOWN = 2;

interface MarkersProps {
  tracker: Tracker;
  range: DayRange;
}

export const useMarkersIn = ({ tracker, range }: MarkersProps): DayMarker[] =>
  markersOf(useCatalog(), [tracker]).filter(({ day }) => inRange(day, range));

/** The latest marker on one line, for a short window, where the entries need the room. */
export function MarkerLine({ tracker, range }: MarkersProps): ReactNode {
  const t = useT();
  const { touch } = useLayout();
  const marker = useMarkersIn({ tracker, range }).at(-1);
  if (!marker) return null;
  return (
    <Touchable
      label={null}
      accessibilityHint={t('markers.edit')}
      pressedScale={0.985}
      onPress={() => openMarker({ marker: marker.id, tracker: tracker.id })}
      style={[styles.line, touch && styles.forThumb]}
    >
      <Icon name="flag" size={14} />
      <Text variant="label" numberOfLines={1} style={styles.label}>
        {marker.label}
      </Text>
      <BeforeAndAfter inline tracker={tracker} marker={marker} />
    </Touchable>
  );
}

/** Before and after the latest markers in some days. A press opens the marker, whose sheet lists the others. */
export function MarkerSections({ tracker, range }: MarkersProps): ReactNode {
  const t = useT();
  const markers = useMarkersIn({ tracker, range });
  if (markers.length === 0) return null;
  return (
    <Row wrap top gap="lg">
      {markers.slice(-MOST_SHOWN).map((marker) => (
        <Column key={marker.id} style={styles.section}>
          <Section title={t('markers.since', { label: marker.label })}>
            <Touchable
              label={null}
              accessibilityHint={t('markers.edit')}
              pressedScale={0.985}
              onPress={() => openMarker({ marker: marker.id, tracker: tracker.id })}
              style={styles.card}
            >
              <Card>
                <BeforeAndAfter tracker={tracker} marker={marker} />
              </Card>
            </Touchable>
          </Section>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, flexShrink: 1, flexBasis: grown(300), maxWidth: grown(900) },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
    minHeight: SPACE.xl,
    borderRadius: RADIUS.xs,
  },
  forThumb: { minHeight: TOUCH_TARGET },
  label: { flexGrow: 1, flexShrink: 1 },
  card: { borderRadius: RADIUS.card },
});
