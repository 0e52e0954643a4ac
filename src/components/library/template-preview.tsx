import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Unavailable } from '@/components/capture/unavailable';
import { AdoptForm } from '@/components/checkins/adopt-form';
import { SelectField } from '@/components/ui/select-field';
import { useFormatContext } from '@/hooks';
import { inLanguage, TEMPLATES } from '@/lib/library';
import { definitionFor, unitGroupOf, unitsOffered, type PickedUnits } from '@/lib/library/definitions';
import { describeUnit } from '@/lib/units/describe';

export function TemplatePreview(): ReactNode {
  const format = useFormatContext();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [picked, setPicked] = useState<PickedUnits>({});
  const { t, locale } = format;
  const template = TEMPLATES.find((other) => other.id === id);
  if (!template) return <Unavailable />;

  const definition = definitionFor(template, locale, picked);
  const unitField = (key: string): ReactNode => {
    const unitIds = unitsOffered(template.trackers[key], locale);
    const group = unitGroupOf(template, key);
    const choices = unitIds.map((unitId) => {
      const { name, detail } = describeUnit(format, { unitId })!;
      return { value: unitId, label: name, detail };
    });
    if (choices.length < 2) return null;
    return (
      <SelectField
        label={t('units.unit')}
        choices={choices}
        value={picked[group] ?? unitIds[0]}
        onChange={(unitId) => setPicked({ ...picked, [group]: unitId })}
      />
    );
  };
  return (
    <AdoptForm
      definition={definition}
      templateId={id}
      about={inLanguage(template.about, locale.language)}
      saveLabel={t('library.use')}
      back="/library"
      unitField={unitField}
    />
  );
}
