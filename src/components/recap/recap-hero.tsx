import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { dashboardPart } from '@/components/dashboard/bundle';
import { Column, Row, Text } from '@/components/ui';
import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useFormatContext, useTheme } from '@/hooks';
import { percentOf } from '@/lib/charts/words';
import { formatNumber } from '@/lib/numbers/format';
import type { Habit, Recap } from '@/lib/recap';

const HeroGround = dashboardPart('HeroGround');
const Pane = dashboardPart('Pane');

export function RecapHero({ recap, goals, name }: { recap: Recap; goals: Habit[]; name: string }): ReactNode {
  const format = useFormatContext();
  const theme = useTheme();
  const { wide } = useLayout();
  const { t, locale } = format;
  const [kept, due] = [sum(goals, (goal) => goal.kept), sum(goals, (goal) => goal.of)];
  return (
    <Column gap="lg" style={[styles.hero, { backgroundColor: theme.tint.fill }]}>
      <HeroGround />
      <Column gap="xs">
        <Text variant="label" tone="onFill">
          {name}
        </Text>
        <Text variant={wide ? 'figure' : 'heading'} tone="onFill" level={2}>
          {t('recap.daysLogged', { logged: recap.daysLogged, count: Math.max(1, recap.daysOpen) })}
        </Text>
        {recap.daysPaused > 0 && <Text tone="onFill">{t('recap.paused', { count: recap.daysPaused })}</Text>}
      </Column>
      <Row wrap gap="sm" style={styles.panes}>
        <Pane label={t('charts.entries')} value={formatNumber(recap.entries, locale)} />
        {due > 0 && <Pane label={t('recap.goals')} value={percentOf(format, kept / due)} />}
        {(wide || due === 0) && (
          <Pane label={t('recap.longest')} value={t('charts.streak.length.day', { count: recap.longestLogged })} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { padding: SPACE.xl - 2, borderRadius: RADIUS.sheet, boxShadow: SHADOW.high },
  panes: { alignItems: 'stretch' },
});
