import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { themedStyles } from '@/hooks';

import { PageTexture } from './texture';

/** A page's background. */
export function Backdrop({ style, children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.backdrop, style]}>
      <PageTexture />
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({ backdrop: { flex: 1, backgroundColor: theme.page } }));
