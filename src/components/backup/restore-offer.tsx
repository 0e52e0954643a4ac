import { useState, type ReactNode } from 'react';

import { Banner, Button, Column, ListCard } from '@/components/ui';
import { Fact } from '@/components/ui/fact';
import { SegmentedField } from '@/components/ui/segmented-field';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch';
import { useApp } from '@/context/app';
import type { Offer } from '@/context/backups';
import { useLayout } from '@/context/layout';
import { useSync } from '@/context/sync';
import { useT } from '@/hooks';
import { acceptOffer, closeRestoring } from '@/operations/restoring';
import { OUTCOMES } from '@/transfer/backup/record-plans';

import { describeTally, TallyRow } from './tally-row';
import { useBackupTime } from './use-backup-time';

const MODES = ['keep', 'replace'] as const;

/** What restoring a backup will change, before anything is written. */
export function RestoreOffer({ offer }: { offer: Offer }): ReactNode {
  const t = useT();
  const app = useApp();
  const timeOf = useBackupTime();
  const { wide } = useLayout();
  const hasFolder = useSync(({ folderName }) => folderName !== null);
  const [chosenMode, setMode] = useState(offer.mode);
  const [bringsErased, setBringsErased] = useState(false);
  const { lostMedia, folderUnread, renewed } = offer;
  const {
    withErased,
    tallies: { erased },
  } = offer.preview;
  const preview = bringsErased && withErased ? withErased : offer.preview;
  const { tallies, backup } = preview;

  const mode = tallies.newer ? chosenMode : 'keep';
  const replaces = mode === 'replace';
  const changesAnything = replaces || Boolean(tallies.added ?? tallies.changed ?? tallies.deleted);
  const rows = OUTCOMES.flatMap((outcome) => {
    const tally = tallies[outcome];
    return tally && !(outcome === 'erased' && withErased) ? (
      <TallyRow key={outcome} kind={outcome === 'newer' && replaces ? 'replaced' : outcome} tally={tally} />
    ) : (
      []
    );
  });

  return (
    <Sheet
      title={t(changesAnything || withErased ? 'backup.offer.title' : 'backup.offer.nothingTitle')}
      subtitle={t('backup.offer.made', { when: timeOf(backup.manifest.createdAt) })}
      width={520}
      onClose={closeRestoring}
      footer={
        changesAnything ? (
          <>
            {wide && <Button label={t('common.cancel')} dataSet={{ autofocus: true }} onPress={closeRestoring} />}
            <Button
              kind={replaces ? 'destructive' : 'main'}
              size="large"
              label={t(`backup.offer.${mode}.action`)}
              onPress={() => void acceptOffer(app, preview, mode)}
            />
          </>
        ) : (
          <Button size="large" label={t('common.done')} dataSet={{ autofocus: true }} onPress={closeRestoring} />
        )
      }
    >
      {renewed && <Banner tone="warning" text={t('backup.offer.renewed')} />}
      {folderUnread && <Banner tone="warning" text={t('backup.offer.folderUnread')} />}
      {lostMedia > 0 && <Banner tone="warning" text={t('backup.offer.lostMedia', { count: lostMedia })} />}
      {tallies.newer && (
        <SegmentedField
          label={t('backup.offer.mode')}
          hint={t(`backup.offer.${mode}.hint`)}
          choices={MODES.map((value) => ({ value, label: t(`backup.offer.${value}.name`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      {withErased && erased && (
        <ListCard>
          <SwitchRow
            icon="refresh-circle"
            label={t('backup.offer.bringErased')}
            detail={describeTally(t, erased)}
            value={bringsErased}
            onChange={setBringsErased}
          />
        </ListCard>
      )}
      {!changesAnything && !tallies.erased && <Banner tone="good" text={t('backup.offer.nothing')} />}
      {rows.length > 0 && <ListCard>{rows}</ListCard>}
      {changesAnything && (
        <Column gap="sm">
          <Fact icon="shield-checkmark-outline" text={t('backup.offer.safety')} />
          {hasFolder && <Fact icon="sync-outline" text={t('backup.offer.syncs')} />}
          <Fact icon="lock-closed-outline" text={t('backup.offer.spared')} />
        </Column>
      )}
    </Sheet>
  );
}
