import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useT } from '@/hooks';
import { EXPORT_FORMATS, FORMAT_ICONS, openExport } from '@/operations/exporting';

export function ExportSection(): ReactNode {
  const t = useT();
  return (
    <Section title={t('exporting.title')}>
      <ListCard>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`exporting.formats.${format}.action`)}
            detail={t(`exporting.formats.${format}.use`)}
            onPress={() => openExport(format)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
