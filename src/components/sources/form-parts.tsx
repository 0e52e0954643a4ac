import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Field } from '@/components/ui/field';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { ChoiceProps } from '@/components/ui/radio-group';
import { Segmented } from '@/components/ui/segmented';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { useT } from '@/hooks/use-t';
import { accessTo } from '@/lib/purchases';
import type { SourceConfig } from '@/lib/records/sources';
import { SOURCE_MEASURES } from '@/lib/sources/measures';

export function Assurance({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="sm" top>
      <Icon name={icon} size={16} />
      <Text variant="small" tone="supporting" fill>
        {text}
      </Text>
    </Row>
  );
}

/** Says what a source reads, ahead of its settings. */
export function SourceIntro({
  measure,
  children,
}: {
  measure: SourceConfig['measure'];
  children?: ReactNode;
}): ReactNode {
  const t = useT();
  const { icon, color } = SOURCE_MEASURES[measure];
  return (
    <Column gap="md">
      <Row gap="md">
        <IconTile icon={icon} color={color} size={52} />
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

export function SegmentedField<Value>({ hint, ...choice }: ChoiceProps<Value> & { hint?: string }): ReactNode {
  return (
    <Field label={choice.label} hint={hint}>
      <Segmented {...choice} />
    </Field>
  );
}

export function AggregationField(props: Pick<ChoiceProps<'sum' | 'avg'>, 'value' | 'onChange'>): ReactNode {
  const t = useT();
  const choices = (['sum', 'avg'] as const).map((value) => ({ value, label: t(`editor.aggregations.${value}`) }));
  return <SegmentedField {...props} label={t('editor.aggregation')} choices={choices} />;
}
