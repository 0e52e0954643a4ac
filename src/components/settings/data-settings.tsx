import type { ReactNode } from 'react';

import { BackupSection } from '@/components/backup/backup-section';
import { CarSection } from '@/components/car/car-section';
import { ExportSection } from '@/components/exporting/export-section';
import { ImportSection } from '@/components/importing/import-section';

export function DataSettings(): ReactNode {
  return (
    <>
      <ImportSection />
      <ExportSection />
      <BackupSection />
      <CarSection />
    </>
  );
}
