import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { EXPORT_FORMATS, FORMAT_ICONS, openExport } from '@/context/exporting';
import { useT } from '@/hooks/use-t';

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
