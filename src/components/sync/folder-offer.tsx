import type { ReactNode } from 'react';

import { describeTally } from '@/components/backup/tally-row';
import { Banner, Button, Column, ListCard } from '@/components/ui';
import { Fact } from '@/components/ui/fact';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useApp } from '@/context/app';
import { useFolderOffer } from '@/context/folder-offer';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import { acceptFolderOffer, closeFolderOffer } from '@/operations/sync';

import { DeviceRow } from './devices';

/** What a chosen folder holds and who wrote it, before anything is merged. */
export function FolderOfferSheet(): ReactNode {
  const t = useT();
  const app = useApp();
  const { wide } = useLayout();
  const { offer } = useFolderOffer();
  if (!offer) return null;
  const { trackerNames, entries, devices, unreadFiles } = offer.contents;
  const held = describeTally(t, { counts: { tracker: trackerNames.length, entry: entries }, trackerNames });

  return (
    <Sheet
      title={t('sync.join.title')}
      subtitle={t('sync.join.subtitle', { folder: offer.folder.name })}
      width={520}
      onClose={closeFolderOffer}
      footer={
        <>
          {wide && <Button label={t('common.cancel')} dataSet={{ autofocus: true }} onPress={closeFolderOffer} />}
          <Button
            kind="main"
            size="large"
            label={t('sync.join.action')}
            onPress={() => void acceptFolderOffer(app, offer)}
          />
        </>
      }
    >
      {/* Nothing in it takes the focus, so a keyboard couldn't otherwise scroll it. */}
      <Column gap="lg" tabIndex={0} role="document" aria-label={t('sync.join.holds')}>
        {offer.endsEncryption && <Banner tone="warning" text={t('sync.join.plain')} />}
        {unreadFiles > 0 && <Banner tone="warning" text={t('sync.join.unread', { count: unreadFiles })} />}
        {devices.length > 0 && (
          <>
            <ListCard>
              <ListRow icon="folder-open" title={t('sync.join.holds')} detail={held || t('sync.join.onlyDeleted')} />
            </ListCard>
            <Section title={t('sync.join.writers')}>
              <ListCard>
                {devices.map((device) => (
                  <DeviceRow key={device.id} device={device} />
                ))}
              </ListCard>
            </Section>
          </>
        )}
        <Column gap="sm">
          <Fact icon="git-merge-outline" text={t('sync.join.mixes')} />
          <Fact icon="shield-checkmark-outline" text={t('sync.join.safety')} />
        </Column>
      </Column>
    </Sheet>
  );
}
