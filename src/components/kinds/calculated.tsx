import { dequal } from 'dequal';
import type { ReactNode } from 'react';

import { DecimalsField } from '@/components/editor/decimals-field';
import { useFieldRef } from '@/components/editor/fields';
import { FormulaField } from '@/components/formulas/formula-field';
import { FormulaPreview } from '@/components/formulas/formula-preview';
import { Banner } from '@/components/ui';
import { UnitField } from '@/components/units/unit-field';
import { useLayout } from '@/context/layout';
import { useFormatContext } from '@/hooks';
import { rememberedUnitNotes } from '@/lib/formulas/inputs';
import { suggestFormulaUnit } from '@/lib/formulas/suggest-unit';
import { FORMULA_DECIMALS } from '@/lib/kinds/calculated';
import { accessTo } from '@/lib/purchases';

import type { KindFieldsProps, KindView } from './types';

function FormulaFields({ form: { saved, checked }, ...fields }: KindFieldsProps): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const { wide } = useLayout();
  const unitInput = useFieldRef('unit');
  const { values, errors, set, onSubmit } = fields;
  const formula = checked.draft.formula ?? null;
  const suggested = suggestFormulaUnit(format, formula);
  const remembered = rememberedUnitNotes(format, formula);
  return (
    <>
      <FormulaField {...fields} ownId={saved?.id} />
      {remembered.length > 0 && (
        <Banner
          text={remembered.join(' ')}
          action={{ label: t('formulas.usePresentUnits'), onPress: () => set({ earlierFormula: null }) }}
        />
      )}
      {!wide && <FormulaPreview checked={checked} compact />}
      <UnitField
        ref={unitInput}
        value={values.unit}
        suggestions={suggested.unitId && !dequal(suggested, values.unit) ? [suggested] : []}
        error={errors.unit}
        onChange={(unit) => set({ unit })}
        onSubmit={onSubmit}
      />
      <DecimalsField {...fields} usual={FORMULA_DECIMALS} />
      {saved?.kind !== values.kind && accessTo(catalog, 'calculated') === 'freeTry' && (
        <Banner icon="gift" text={t('formulas.freeTry')} />
      )}
    </>
  );
}

export const calculated: KindView = {
  tile: { icon: 'flask-outline', example: 'editor.nameExamples.calculated' },
  Fields: FormulaFields,
  Preview: FormulaPreview,
  Cell: null,
};
