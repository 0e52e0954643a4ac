import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { themedStyles } from '@/hooks/use-theme';

/** The ground of a page. */
export function Backdrop({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.backdrop, style]} />;
}

const useStyles = themedStyles((theme) => ({ backdrop: { flex: 1, backgroundColor: theme.page } }));
