import type { ReactNode } from 'react';

import { keyLabel } from '@/commands/key-labels';
import { Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useFormatContext } from '@/hooks';
import { takesAmounts } from '@/lib/kinds';

/** Shows an example of what to type, using one of the user's trackers if possible. */
export function PaletteFoot(): ReactNode {
  const styles = useStyles();
  const { t, catalog } = useFormatContext();
  const { dense } = useLayout();
  const example = catalog.trackers.find(
    ({ kind, hidden, meter, min }) => takesAmounts({ kind }) && !hidden && !meter && !min,
  );
  return (
    <Row gap="lg" style={styles.foot}>
      <Text variant="fine" fill>
        {example ? t('palette.tryLogging', { tracker: example.name.toLowerCase() }) : t('palette.tryCreating')}
      </Text>
      {dense && <Text variant="fine">{t('palette.keys', { enter: keyLabel('Enter', t) })}</Text>}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  foot: {
    paddingVertical: SPACE.md - 2,
    paddingHorizontal: SPACE.lg + 2,
    borderTopWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.page,
  },
}));
