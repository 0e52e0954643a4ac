import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Card, Column, ProgressBar, Text } from '@/components/ui';
import { SHADOW, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useLongWork } from '@/context/long-work';
import { useT } from '@/hooks';

/** Above a phone's tabs and its floating button. */
const CLEAR_OF_BUTTON = 140;
const CORNER_WIDTH = 360;

/** The progress of an import, or of a job being rolled back, floats over the app, which stays in use. */
export function ImportHost(): ReactNode {
  const t = useT();
  const work = useLongWork(({ background }) => background);
  const { wide, cramped, textScale } = useLayout();
  const insets = useSafeAreaInsets();

  if (!work?.shown || work.share === 0) return null;
  const phase = t(work.phase, { count: work.count });
  const bottom = insets.bottom + (wide ? SPACE.xl : CLEAR_OF_BUTTON);
  return (
    <View
      role="region"
      aria-label={t(work.title)}
      style={[wide ? [styles.corner, { width: CORNER_WIDTH * textScale }] : styles.foot, { bottom }]}
    >
      <Card style={[styles.card, !cramped && styles.inOneRow]}>
        <Column fill={!cramped} gap="sm">
          <Text variant="label" aria-live="polite">
            {phase}
          </Text>
          <ProgressBar label={phase} share={work.share} />
        </Column>
        {work.cancel && <Button size="small" label={t('common.cancel')} onPress={work.cancel} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: SPACE.lg, right: SPACE.lg },
  corner: { position: 'absolute', right: SPACE.xl },
  inOneRow: { flexDirection: 'row', alignItems: 'center' },
  card: { paddingVertical: SPACE.md, boxShadow: SHADOW.high },
});
