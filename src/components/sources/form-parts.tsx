import type { ReactNode } from 'react';

import { Banner, Column, IconTile, Row, Text } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { useCatalog, useT } from '@/hooks';
import { accessTo } from '@/lib/purchases';
import type { SourceConfig } from '@/lib/records/sources';
import { SOURCE_MEASURES } from '@/lib/sources/measures';

export function SourceIntro({
  measure,
  children,
}: {
  measure: SourceConfig['measure'];
  children?: ReactNode;
}): ReactNode {
  const t = useT();
  const { narrow } = useLayout();
  const { icon, color } = SOURCE_MEASURES[measure];
  return (
    <Column gap="md">
      <Row gap="md">
        {!narrow && <IconTile icon={icon} color={color} size={52} />}
        <Text fill>{t(`sources.measures.${measure}.reads`)}</Text>
      </Row>
      {children}
    </Column>
  );
}

export function FreeTryNote(): ReactNode {
  const t = useT();
  const spends = accessTo(useCatalog(), 'connected') === 'freeTry';
  return spends && <Banner icon="gift" text={t('sources.usesFreeTry')} />;
}
