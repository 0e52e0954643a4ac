import type { ReactNode } from 'react';

import { AggregationField } from '@/components/editor/aggregation-field';
import { DecimalsField } from '@/components/editor/decimals-field';
import type { FieldsProps } from '@/components/editor/fields';
import { SettingField } from '@/components/editor/setting-field';
import { Tiles } from '@/components/editor/tiles';
import { UnitChips } from '@/components/editor/unit-chips';
import { OvernightField } from '@/components/kinds/overnight-field';
import { STYLE_VIEWS } from '@/components/kinds/styles';
import type { KindView } from '@/components/kinds/types';
import { Field } from '@/components/ui/field';
import { FieldPair } from '@/components/ui/field-pair';
import { useFormatContext } from '@/hooks';
import { styleFor, stylesFor } from '@/lib/kinds';
import { STYLES } from '@/lib/kinds/styles';
import type { CaptureStyle } from '@/lib/records/trackers';
import { hasDose } from '@/lib/trackers/form/dose';
import { fieldContextOf } from '@/lib/trackers/form/draft';

import { AmountCell } from './cell';

function NumberOptions(fields: FieldsProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const { values, set } = fields;
  const { unit } = fieldContextOf(values, format);
  const { meter, aggregation } = values;
  return (
    <>
      <Field label={t('editor.style')}>
        <Tiles<CaptureStyle>
          label={t('editor.style')}
          choices={stylesFor(values, unit).map((value) => ({
            value,
            label: t(STYLES[value].name),
            icon: STYLE_VIEWS[value].icon,
          }))}
          value={styleFor(values, unit)}
          onChange={(style) => set({ captureStyle: style })}
        />
      </Field>
      {STYLES[styleFor(values, unit)].timed && <OvernightField of="timers" values={values} set={set} />}
      {!meter && <AggregationField value={aggregation} onChange={(chosen) => set({ aggregation: chosen })} />}
      <FieldPair>
        <SettingField {...fields} field="min" label={t('editor.min')} />
        <SettingField {...fields} field="max" label={t('editor.max')} />
      </FieldPair>
      <FieldPair>
        <SettingField {...fields} field="step" label={t('editor.step')} placeholder="1" />
        {!hasDose(fields.values) && <SettingField {...fields} field="defaultValue" label={t('editor.defaultValue')} />}
      </FieldPair>
      <DecimalsField {...fields} />
    </>
  );
}

export const number: KindView = {
  tile: { icon: 'calculator-outline', example: 'editor.nameExamples.number' },
  Fields: UnitChips,
  MoreFields: NumberOptions,
  Cell: AmountCell,
};
