import { useEffect, type ReactNode } from 'react';

import { AddressSheet } from '@/components/auto-capture/address-sheet';
import { AutomationsHost } from '@/components/automations/automations-host';
import { BackupHost } from '@/components/backup/backup-host';
import { DesktopHost } from '@/components/desktop/desktop-host';
import { KeyDialog } from '@/components/encryption/key-dialog';
import { ImportHost } from '@/components/importing/import-host';
import { IncomingHost } from '@/components/incoming/incoming-host';
import { InstallHost } from '@/components/install/install-host';
import { PictureHost } from '@/components/share/picture-host';
import { ClockNotice } from '@/components/sync/clock-warnings';
import { FolderOfferSheet } from '@/components/sync/folder-offer';
import { SyncNotices } from '@/components/sync/sync-notices';
import { QuestionDialog } from '@/components/ui/question-dialog';
import { Draggable } from '@/components/ui/reorderable/draggable';
import { useDragging } from '@/components/ui/reorderable/dragging';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { startRuntime } from '@/runtime/start';

import { DaysAtHand } from './days-at-hand';
import { Rehearsal } from './rehearsal';

/** Starts the runtime, and mounts the dialogs and listeners that belong to no one screen. */
export function Hosts(): ReactNode {
  const app = useApp();
  const dense = useLayout((layout) => layout.dense);
  const { installation } = app.services;
  useEffect(() => {
    startRuntime(app);
    useDragging.setState({ Draggable });
  }, [app]);
  return (
    <>
      <DesktopHost />
      {installation && <InstallHost installation={installation} />}
      <PictureHost />
      <SyncNotices />
      <ClockNotice />
      <FolderOfferSheet />
      <KeyDialog />
      <AddressSheet />
      <AutomationsHost />
      <ImportHost />
      <BackupHost />
      <IncomingHost />
      <QuestionDialog />
      {dense && <DaysAtHand />}
      <Rehearsal />
    </>
  );
}
