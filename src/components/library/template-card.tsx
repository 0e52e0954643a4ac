import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TrackerTiles } from '@/components/checkins/tracker-tiles';
import { Card, Chip, IconTile, Row, Text, Touchable } from '@/components/ui';
import { NAMED_COLORS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useFormatContext, useTheme } from '@/hooks';
import { checkinsOf } from '@/lib/checkins/checkins';
import { inLanguage } from '@/lib/library';
import type { Template } from '@/lib/library/define';

export function TemplateCard({
  template,
  color,
  width,
}: {
  template: Template;
  color: string;
  width: number;
}): ReactNode {
  const theme = useTheme();
  const { t, locale, catalog } = useFormatContext();
  const { id, icon, name, about, trackers } = template;
  const inUse = checkinsOf(catalog).some(({ fromTemplate }) => fromTemplate === id);
  const tiles = Object.values(trackers).map((tracker) => ({ icon: tracker.icon, color: NAMED_COLORS[tracker.color] }));
  return (
    <Touchable
      role="link"
      label={null}
      dataSet={{ lifts: '' }}
      pressedScale={0.985}
      onPress={() => router.push({ pathname: '/template/[id]', params: { id } })}
      style={[styles.link, { width }]}
    >
      <Card style={styles.card}>
        <Row gap="md">
          <IconTile icon={icon} color={color} />
          <Text variant="subheading" fill>
            {inLanguage(name, locale.language)}
          </Text>
          {inUse && <Chip icon="checkmark" text={t('library.inUse')} accent={theme.good} />}
        </Row>
        <Text variant="small" tone="supporting" style={styles.about}>
          {inLanguage(about, locale.language)}
        </Text>
        <TrackerTiles trackers={tiles} most={6} size={26} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { borderRadius: RADIUS.card },
  card: { flexGrow: 1, gap: SPACE.sm },
  about: { flexGrow: 1, marginBottom: SPACE.xs },
});
