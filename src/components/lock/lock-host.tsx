import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';

import { closeMenu } from '@/commands/run';
import { Backdrop, EmptyState, Mark } from '@/components/ui';
import { WindowLayer } from '@/components/ui/layer/window-layer';
import { Sheet } from '@/components/ui/sheet';
import { useAppLocked, useLock } from '@/context/lock';
import { useT } from '@/hooks';

import { UnlockForm } from './unlock-form';

/** Android's Back leaves the app. Nothing else closes the lock. */
function leave(): void {
  if (Platform.OS === 'android') BackHandler.exitApp();
}

function LockScreen(): ReactNode {
  const t = useT();
  useEffect(() => {
    closeMenu();
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <EmptyState icon="lock-closed" title={t('lock.locked')} level={1}>
        <UnlockForm />
      </EmptyState>
    </ScrollView>
  );
}

/** The lock screen, the blank card for the app switcher, or the dialog that asks before hidden trackers are shown. */
export function LockHost(): ReactNode {
  const t = useT();
  const locked = useAppLocked();
  const { covered, answerPrompt } = useLock();
  if (locked || covered) {
    return (
      <WindowLayer overLock label={t('lock.locked')} onClose={leave}>
        <Backdrop style={!locked && styles.centred}>{locked ? <LockScreen /> : <Mark size={72} />}</Backdrop>
      </WindowLayer>
    );
  }
  return (
    answerPrompt && (
      <Sheet title={t('lock.reason')} width={380} onClose={() => answerPrompt(false)}>
        <UnlockForm />
      </Sheet>
    )
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
