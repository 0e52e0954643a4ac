import type { ReactNode } from 'react';

import { DURATION, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useT } from '@/hooks';

import { entrance, MotionView } from './motion';
import { Box } from './primitives';
import { Column, Row } from './stack';

// The skeleton appears after a delay, so that a quick load doesn't flicker.
const SHOW_LATE = entrance({ opacity: 0 }, DURATION.quick, DURATION.quick);

const ROWS = 4;

/** Stands for rows that are loading, or with `height` for one block. */
export function Skeleton({ height }: { height?: number }): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <MotionView accessible role="progressbar" aria-label={t('common.loading')} style={SHOW_LATE}>
      {height !== undefined ? (
        <Box style={[styles.shape, { height }]} />
      ) : (
        Array.from({ length: ROWS }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Box style={[styles.shape, styles.tile]} />
            <Column fill gap="sm">
              <Box style={[styles.shape, styles.title]} />
              <Box style={[styles.shape, styles.detail]} />
            </Column>
          </Row>
        ))
      )}
    </MotionView>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { paddingVertical: SPACE.md },
  shape: { borderRadius: RADIUS.control, backgroundColor: theme.line },
  tile: { width: 40, height: 40 },
  title: { width: '58%', height: 13 },
  detail: { width: '38%', height: 11 },
}));
