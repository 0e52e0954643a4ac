import type { ReactNode } from 'react';

import { AggregationField } from '@/components/editor/aggregation-field';
import { DecimalsField } from '@/components/editor/decimals-field';
import { useFieldRef, type FieldsProps } from '@/components/editor/fields';
import { SettingField } from '@/components/editor/setting-field';
import { Tiles } from '@/components/editor/tiles';
import type { EntryProps } from '@/components/entries/entry-value';
import { STYLE_VIEWS } from '@/components/kinds/styles';
import type { KindView } from '@/components/kinds/types';
import { Icon } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { FieldPair } from '@/components/ui/field-pair';
import { UnitField } from '@/components/units/unit-field';
import { useFormatContext, useT, useTheme } from '@/hooks';
import { useStable } from '@/hooks/use-stable';
import { isUnconverted } from '@/lib/entries/facts';
import { styleFor, stylesFor } from '@/lib/kinds';
import { STYLES } from '@/lib/kinds/styles';
import type { CaptureStyle } from '@/lib/records/trackers';
import { suggestUnits } from '@/lib/tracker-form/suggest';

import { AmountCell } from './cell';

function NumberFields({ values, errors, set, onSubmit }: FieldsProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const { meter, aggregation } = values;
  const unitInput = useFieldRef('unit');
  const unit = useStable(values.unit);
  const suggestions = useStable(suggestUnits(values.name, format));
  return (
    <>
      <UnitField
        ref={unitInput}
        value={unit}
        suggestions={suggestions}
        error={errors.unit}
        onChange={(choice) => set({ unit: choice })}
        onSubmit={onSubmit}
      />
      <Field label={t('editor.style')}>
        <Tiles<CaptureStyle>
          label={t('editor.style')}
          choices={stylesFor(values).map((value) => ({
            value,
            label: t(STYLES[value].name),
            icon: STYLE_VIEWS[value].icon,
          }))}
          value={styleFor(values)}
          onChange={(style) => set({ captureStyle: style })}
        />
      </Field>
      {!meter && <AggregationField value={aggregation} onChange={(chosen) => set({ aggregation: chosen })} />}
    </>
  );
}

function NumberOptions(fields: FieldsProps): ReactNode {
  const t = useT();
  return (
    <>
      <FieldPair>
        <SettingField {...fields} field="min" label={t('editor.min')} />
        <SettingField {...fields} field="max" label={t('editor.max')} />
      </FieldPair>
      <FieldPair>
        <SettingField {...fields} field="step" label={t('editor.step')} placeholder="1" />
        <SettingField {...fields} field="defaultValue" label={t('editor.defaultValue')} />
      </FieldPair>
      <DecimalsField {...fields} />
    </>
  );
}

function UnconvertedMark({ format, tracker, entry }: EntryProps): ReactNode {
  const { warning } = useTheme();
  return isUnconverted(format.catalog, tracker, entry) && <Icon name="warning" size={15} color={warning.graphic} />;
}

export const number: KindView = {
  tile: { icon: 'calculator-outline', example: 'editor.nameExamples.number' },
  Fields: NumberFields,
  MoreFields: NumberOptions,
  Cell: AmountCell,
  Mark: UnconvertedMark,
};
