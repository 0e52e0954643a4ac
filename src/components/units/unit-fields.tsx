import { useState, type ReactNode } from 'react';

import { Chip, Column, Row, Text } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { FieldPair } from '@/components/ui/field-pair';
import { FormGroup } from '@/components/ui/form-screen';
import { SegmentedField } from '@/components/ui/segmented-field';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useFormatContext, useTheme } from '@/hooks';
import type { FieldMessages } from '@/lib/text/problem';
import { NEW_UNIT_ID, unitsWith, type UnitDraft } from '@/lib/units/custom';
import { describeUnit } from '@/lib/units/describe';
import { formatAmount } from '@/lib/units/format';
import { sizeContextOf, type UnitValues } from '@/lib/units/unit-form';

import { AmountField } from './amount-field';
import { UnitPicker } from './unit-picker';

function Examples({ draft }: { draft: UnitDraft }): ReactNode {
  const { t, catalog, locale } = useFormatContext();
  const theme = useTheme();
  const unit = unitsWith(catalog, draft).get(NEW_UNIT_ID);
  const { size } = draft;
  const measure = catalog.units.get(size?.unitId ?? null);
  return (
    <Field label={t('units.form.reads')}>
      <Row gap="sm" wrap>
        {[1, 2].map((count) => {
          const equal = size && measure ? ` = ${formatAmount(count * size.value, measure, locale)}` : '';
          return <Chip key={count} accent={theme.tint} text={formatAmount(count, unit, locale) + equal} />;
        })}
      </Row>
    </Field>
  );
}

interface UnitFieldsProps {
  values: UnitValues;
  draft: UnitDraft;
  errors: FieldMessages;
  set(values: Partial<UnitValues>): void;
  onSubmit(): void;
}

export function UnitFields({ values, draft, errors, set, onSubmit }: UnitFieldsProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const [picking, setPicking] = useState(false);
  const bound = (field: 'singular' | 'plural' | 'symbol' | 'size'): TextFieldProps & { value: string } => ({
    label: t(`units.form.${field}`),
    value: values[field],
    error: errors[field],
    fill: true,
    autoCapitalize: 'none',
    onChangeText: (text) => set({ [field]: text }),
    onSubmitEditing: onSubmit,
  });
  return (
    <FormGroup>
      <FieldPair>
        <TextField {...bound('singular')} placeholder={t('units.form.singularExample')} />
        <TextField {...bound('plural')} placeholder={t('units.form.pluralExample')} />
      </FieldPair>
      <FieldPair>
        <TextField {...bound('symbol')} autoCorrect={false} />
        <SegmentedField
          fill
          label={t('units.form.symbolPlace')}
          choices={[
            { value: true, label: t('units.form.before') },
            { value: false, label: t('units.form.after') },
          ]}
          value={values.symbolBefore}
          onChange={(symbolBefore) => set({ symbolBefore })}
        />
      </FieldPair>
      <Column gap="xs">
        <FieldPair>
          <AmountField {...bound('size')} context={sizeContextOf(values, format)} />
          <FieldButton
            fill
            label={t('units.form.sizeUnit')}
            value={describeUnit(format, { unitId: values.sizeUnitId })?.name}
            placeholder={t('units.none')}
            onPress={() => setPicking(true)}
          />
        </FieldPair>
        <Text variant="fine">{t('units.form.sizeHint')}</Text>
      </Column>
      {draft.singular !== '' && draft.plural !== '' && <Examples draft={draft} />}
      {picking && (
        <UnitPicker
          title={t('units.form.sizeUnit')}
          unitId={values.sizeUnitId}
          invents={false}
          onPick={({ unitId }) => set({ sizeUnitId: unitId })}
          onClose={() => setPicking(false)}
        />
      )}
    </FormGroup>
  );
}
