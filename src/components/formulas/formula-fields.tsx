import { dequal } from 'dequal';
import type { ReactNode } from 'react';

import { DecimalsField } from '@/components/editor/decimals-field';
import { useFieldRef, type FieldsProps } from '@/components/editor/fields';
import type { TrackerForm } from '@/components/editor/use-tracker-form';
import { Banner } from '@/components/ui/banner';
import { UnitField } from '@/components/units/unit-field';
import { useLayout } from '@/context/layout';
import { useFormatContext } from '@/hooks/use-format-context';
import { rememberedUnitNotes } from '@/lib/formulas/describe';
import { suggestFormulaUnit } from '@/lib/formulas/suggest-unit';
import { accessTo } from '@/lib/purchases';

import { FormulaField } from './formula-field';
import { FormulaPreview } from './formula-preview';

/** The Tracker Editor's fields for a calculated tracker. */
export function FormulaFields({ form: { saved, checked }, ...fields }: FieldsProps & { form: TrackerForm }): ReactNode {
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
      <DecimalsField {...fields} />
      {saved?.kind !== 'calculated' && accessTo(catalog, 'calculated') === 'freeTry' && (
        <Banner icon="gift" text={t('formulas.freeTry')} />
      )}
    </>
  );
}
