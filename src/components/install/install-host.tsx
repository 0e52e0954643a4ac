import { router, type Href } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useApp } from '@/context/app';
import { useCurrentPage } from '@/context/current-page';
import { useDrafts } from '@/context/drafts';
import { setPreference, usePreference, type Preference } from '@/context/preferences';
import { useT } from '@/hooks';
import type { Installation } from '@/platform/installation/types';

import { Offer } from './offer';
import { useInstallationState } from './use-installation';

const INSTALL_DECLINED: Preference<boolean> = { name: 'installDeclined', initial: false };

/** Shows the install and update prompts, and handles launches and handing over to another window. */
export function InstallHost({ installation }: { installation: Installation }): ReactNode {
  const t = useT();
  const { services, store } = useApp();
  const { canInstall, updateReady } = useInstallationState(installation);
  const installDeclined = usePreference(INSTALL_DECLINED);
  const hasDraft = useDrafts(({ count }) => count > 0);
  const [update, setUpdate] = useState<'accepted' | 'declined'>();

  useEffect(() => {
    installation.start();
    return installation.onLaunch(({ path, files }) => {
      const alreadyThere = path === '/' || path === location.pathname + location.search;
      if (files.length === 0 && !alreadyThere) router.navigate(path as Href);
    });
  }, [installation]);

  useEffect(
    () =>
      services.database.handOver?.onRequest(async () => {
        if (!hasDraft) await store.close();
        return !hasDraft;
      }),
    [services, store, hasDraft],
  );

  useEffect(() => (hasDraft ? installation.askBeforeClosing() : undefined), [installation, hasDraft]);

  useEffect(() => {
    // Going through the store's queue lets a pending save finish before the update.
    if (update === 'accepted' && !hasDraft)
      void store.read(async () => installation.update(useCurrentPage.getState().path));
  }, [installation, store, update, hasDraft]);

  if (updateReady && update !== 'declined') {
    return (
      <Offer
        title={t('install.update.title')}
        text={t(update && hasDraft ? 'install.update.waiting' : 'install.update.text')}
        acceptLabel={t('install.update.accept')}
        accepted={update === 'accepted'}
        onAccept={() => setUpdate('accepted')}
        onDecline={() => setUpdate('declined')}
      />
    );
  }
  if (!canInstall || installDeclined) return null;
  return (
    <Offer
      title={t('install.offer.title')}
      text={t('install.offer.text')}
      acceptLabel={t('install.offer.accept')}
      onAccept={installation.install}
      onDecline={() => setPreference(INSTALL_DECLINED, true)}
    />
  );
}
