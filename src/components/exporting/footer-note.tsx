import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';

/** Fine print shown beside a dialog's button or above a sheet's. */
export function FooterNote({ children }: { children: string }): ReactNode {
  const { wide } = useLayout();
  return (
    <Text variant="fine" fill={wide} center={!wide} aria-live="polite" style={!wide && styles.above}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ above: { paddingTop: SPACE.sm } });
