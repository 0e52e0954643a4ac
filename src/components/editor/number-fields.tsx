import type { ReactNode } from 'react';

import { Field } from '@/components/ui/field';
import { UnitField } from '@/components/units/unit-field';
import { useFormatContext } from '@/hooks/use-format-context';
import { useStable } from '@/hooks/use-stable';
import type { CaptureStyle } from '@/lib/records/trackers';
import { suggestUnits } from '@/lib/tracker-form/suggest';
import { numberStylesFor, styleFor } from '@/lib/trackers/rules';

import { AggregationField } from './aggregation-field';
import { useFieldRef, type FieldsProps } from './fields';
import { Tiles } from './tiles';

const STYLE_ICONS = { stepper: 'add-circle-outline', tally: 'keypad', dial: 'speedometer-outline' } as const;

export function NumberFields({ values, errors, set, onSubmit }: FieldsProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const { meter, captureStyle, aggregation } = values;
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
          choices={numberStylesFor(meter).map((value) => ({
            value,
            label: t(`editor.styles.${value}`),
            icon: STYLE_ICONS[value],
          }))}
          value={styleFor({ kind: 'number', meter, captureStyle })}
          onChange={(style) => set({ captureStyle: style })}
        />
      </Field>
      {!meter && <AggregationField value={aggregation} onChange={(chosen) => set({ aggregation: chosen })} />}
    </>
  );
}
