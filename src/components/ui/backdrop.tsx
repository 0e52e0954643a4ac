import type { ReactNode } from 'react';
import { type ViewProps } from 'react-native';

import { themedStyles } from '@/hooks';

import { Box } from './primitives';
import { PageTexture } from './texture';

/** A page's background. */
export function Backdrop({ style, children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Box {...props} style={[styles.backdrop, style]}>
      <PageTexture />
      {children}
    </Box>
  );
}

const useStyles = themedStyles((theme) => ({ backdrop: { flex: 1, backgroundColor: theme.page } }));
