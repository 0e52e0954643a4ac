import type { ReactNode } from 'react';

import { viewOf } from '@/components/kinds';
import { Chip, Row, Segmented, Text } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { useLayout } from '@/context/layout';
import { useT } from '@/hooks';
import { KINDS, type TrackerKind } from '@/lib/records/trackers';
import type { Message } from '@/lib/text/problem';

import { Tiles } from './tiles';

interface KindFieldProps {
  kind: TrackerKind;
  fixed: boolean;
  error: Message | undefined;
  onChange(kind: TrackerKind): void;
}

export function KindField({ kind, fixed, error, onChange }: KindFieldProps): ReactNode {
  const t = useT();
  const { wide } = useLayout();
  if (fixed) {
    return (
      <Row gap="sm">
        <Chip icon="lock-closed" text={t(`common.kinds.${kind}`)} />
        <Text variant="fine" fill>
          {t('editor.kindFixed')}
        </Text>
      </Row>
    );
  }
  const choices = KINDS.flatMap((value) => {
    const { tile } = viewOf({ kind: value });
    return tile ? { value, icon: tile.icon, label: t(`common.kinds.${value}`) } : [];
  });
  const choosing = { label: t('editor.kind'), choices, value: kind, onChange };
  return (
    <Field label={choosing.label} hideLabel error={error}>
      {wide ? <Segmented {...choosing} /> : <Tiles {...choosing} tight />}
    </Field>
  );
}
