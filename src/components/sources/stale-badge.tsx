import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useIsStale } from '@/context/sources';
import { themedStyles, useT } from '@/hooks';

/** Shows only on a connected tracker whose source could not be read. */
export function StaleBadge({ trackerId }: { trackerId: string }): ReactNode {
  const t = useT();
  const styles = useStyles();
  if (!useIsStale(trackerId)) return null;
  return (
    <Text variant="fine" tone="warning" style={styles.badge}>
      {t('sources.stale')}
    </Text>
  );
}

const useStyles = themedStyles((theme) => ({
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: theme.warning.wash,
    overflow: 'hidden',
  },
}));
