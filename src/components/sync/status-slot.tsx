import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { deferred } from '@/components/startup/deferred';
import { Column } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useSync } from '@/context/sync';

const SyncStatus = deferred('SyncStatus');

/** Keeps room for the sync status, which is known only once sync has started. */
export function SyncStatusSlot({ folded }: { folded?: boolean }): ReactNode {
  const started = useSync((state) => state.started);
  return <Column style={styles.slot}>{started && <SyncStatus folded={folded} />}</Column>;
}

const styles = StyleSheet.create({ slot: { minHeight: SPACE.huge } });
