import type { ReactNode } from 'react';

import { DesktopHost } from '@/components/desktop/desktop-host';
import { InstallHost } from '@/components/install/install-host';
import { PurchasesHost } from '@/components/purchases/purchases-host';
import { PictureHost } from '@/components/share/picture-host';
import { SyncHost } from '@/components/sync/sync-host';
import { QuestionDialog } from '@/components/ui/question-dialog';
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
      <QuestionDialog />
    </>
  );
}
