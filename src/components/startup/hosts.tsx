import type { ReactNode } from 'react';

import { AutoCaptureHost } from '@/components/auto-capture/auto-capture-host';
import { AutomationsHost } from '@/components/automations/automations-host';
import { BackupHost } from '@/components/backup/backup-host';
import { DesktopHost } from '@/components/desktop/desktop-host';
import { ImportHost } from '@/components/importing/import-host';
import { IncomingHost } from '@/components/incoming/incoming-host';
import { InstallHost } from '@/components/install/install-host';
import { PurchasesHost } from '@/components/purchases/purchases-host';
import { PictureHost } from '@/components/share/picture-host';
import { SourcesHost } from '@/components/sources/sources-host';
import { SyncHost } from '@/components/sync/sync-host';
import { QuestionDialog } from '@/components/ui/question-dialog';
import { SurfacesHost } from '@/components/widgets/surfaces-host';
import { useServices } from '@/context/app';

/** What runs or waits behind every screen. */
export function Hosts(): ReactNode {
  const { installation } = useServices();
  return (
    <>
      <DesktopHost />
      {installation && <InstallHost installation={installation} />}
      <PictureHost />
      <PurchasesHost />
      <SyncHost />
      <AutoCaptureHost />
      <AutomationsHost />
      <SourcesHost />
      <ImportHost />
      <BackupHost />
      <SurfacesHost />
      <IncomingHost />
      <QuestionDialog />
    </>
  );
}
