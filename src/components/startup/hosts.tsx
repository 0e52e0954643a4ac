import type { ReactNode } from 'react';

import { DesktopHost } from '@/components/desktop/desktop-host';
import { PurchasesHost } from '@/components/purchases/purchases-host';
import { SyncHost } from '@/components/sync/sync-host';
import { QuestionDialog } from '@/components/ui/question-dialog';

/** What runs or waits behind every screen. */
export function Hosts(): ReactNode {
  return (
    <>
      <DesktopHost />
      <PurchasesHost />
      <SyncHost />
      <QuestionDialog />
    </>
  );
}
