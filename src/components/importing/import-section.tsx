import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useApp } from '@/context/app';
import { useT } from '@/hooks';
import { chooseImportFile, pasteCells } from '@/operations/importing';

export function ImportSection(): ReactNode {
  const t = useT();
  const app = useApp();
  return (
    <Section title={t('importing.title')}>
      <ListCard>
        <ListRow
          icon="download"
          title={t('importing.section.file')}
          detail={t('importing.section.fileDetail')}
          onPress={() => void chooseImportFile(app)}
        />
        <ListRow
          icon="clipboard"
          title={t('importing.section.cells')}
          detail={t('importing.section.cellsDetail')}
          onPress={() => void pasteCells(app)}
        />
      </ListCard>
    </Section>
  );
}
