import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useApp } from '@/context/app';
import { setPreference, SHOW_HIDDEN } from '@/context/preferences';
import { useCatalog, useT } from '@/hooks';
import { isConcealed } from '@/lib/catalog/concealment';

export function HiddenScreen(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('lock.hidden.name')} back="/trackers">
      <EmptyState icon="eye-off-outline" title={t('lock.hidden.title')} text={t('lock.hidden.text')}>
        <Button kind="main" label={t('common.pages.showHidden')} onPress={() => setPreference(SHOW_HIDDEN, true)} />
      </EmptyState>
    </Screen>
  );
}

interface HiddenGateProps {
  params: object | undefined;
  children: ReactNode;
}

/** Stands before every screen whose address names a hidden tracker, its timer or its rule, however it was reached. */
export function HiddenGate({ params = {}, children }: HiddenGateProps): ReactNode {
  const { trackerById } = useCatalog();
  // The catalog that screens get isn't renewed for a timer.
  const { records } = useApp().store.catalog;
  const isHidden = (id: string): boolean =>
    isConcealed(trackerById.get(records.timer.get(id)?.trackerId ?? records.automation.get(id)?.targetTrackerId ?? id));
  return Object.values(params).some(isHidden) ? <HiddenScreen /> : children;
}
