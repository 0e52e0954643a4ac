import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Backdrop, Row } from '@/components/ui';
import { RADIUS } from '@/constants/tokens';
import { themedStyles } from '@/hooks';
import type { Look } from '@/lib/theme/looks';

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

/** A tiny dashboard in a look. It fills its parent. */
export function Miniature({ look }: { look: Look }): ReactNode {
  return (
    <InLook look={look}>
      <Page />
    </InLook>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { padding: '12%', gap: 3 },
  hero: { flex: 2, borderRadius: RADIUS.xs - 2, backgroundColor: theme.tint.fill },
  card: {
    flex: 3,
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    paddingVertical: '5%',
    borderRadius: RADIUS.xs - 2,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  bar: { width: '10%', borderRadius: 1.5, backgroundColor: theme.tint.graphic },
}));
