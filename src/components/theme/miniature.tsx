import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Backdrop, Row } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useTheme } from '@/hooks';
import { withPreset, type Look } from '@/lib/theme/looks';

import { InLook } from './theme-provider';

const BARS = ['35%', '60%', '45%', '80%', '100%'] as const;

function Page(): ReactNode {
  const styles = useStyles();
  return (
    <Backdrop style={styles.page}>
      <View style={styles.hero} />
      <Row style={styles.card}>
        {BARS.map((height) => (
          <View key={height} style={[styles.bar, { height }]} />
        ))}
      </Row>
    </Backdrop>
  );
}

/** A tiny dashboard as a preset would make it. It fills its parent. */
export function Miniature({ preset }: { preset: Look }): ReactNode {
  const { look: inUse } = useTheme();
  const look = useMemo(() => withPreset(inUse, preset), [inUse, preset]);
  return (
    <InLook look={look}>
      <Page />
    </InLook>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { paddingHorizontal: '12%', paddingVertical: SPACE.sm, gap: 3 },
  hero: { flex: 2, borderRadius: RADIUS.xs - 2, backgroundColor: theme.tint.fill },
  card: {
    flex: 3,
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.xs - 2,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  bar: { width: '10%', borderRadius: 1.5, backgroundColor: theme.tint.graphic },
}));
