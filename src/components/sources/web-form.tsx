import type { ReactNode } from 'react';

import { AggregationField } from '@/components/editor/aggregation-field';
import { Icon, Skeleton } from '@/components/ui';
import { FieldButton } from '@/components/ui/field-button';
import { FormGroup, FormScreen } from '@/components/ui/form-screen';
import { SegmentedField } from '@/components/ui/segmented-field';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { UnitField } from '@/components/units/unit-field';
import { useFormatContext } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { editableNumber } from '@/lib/numbers/format';
import { INTERVALS, type WebConfig } from '@/lib/records/sources';
import { describePath, numberIn, valueAt } from '@/lib/sources/fields';
import type { FormatContext } from '@/lib/text/format-context';
import { suggestUnits } from '@/lib/trackers/form/suggest';
import { describeUnit } from '@/lib/units/describe';

import { FieldPicker } from './field-picker';
import { FreeTryNote, SourceIntro } from './form-parts';
import { useWebForm, type WebFormState } from './use-web-form';

function TrackerSettings({ values, errors, set, submit }: WebFormState): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const convertible = catalog.units.offered.filter(({ id }) => catalog.units.conversion(values.unit.unitId, id));
  return (
    <FormGroup>
      <TextField
        label={t('sources.form.name')}
        value={values.name}
        error={errors.name}
        onChangeText={(name) => set({ name })}
        onSubmitEditing={submit}
      />
      <UnitField
        ref={null}
        value={values.unit}
        suggestions={suggestUnits(values.name, format)}
        error={errors.unit}
        onChange={(unit) => set({ unit, shownUnitId: unit.unitId })}
        onSubmit={submit}
      />
      {convertible.length > 1 && (
        <SelectField<string | null>
          label={t('sources.form.shownIn')}
          choices={convertible.map(({ id }) => ({
            value: id,
            label: describeUnit(format, { unitId: id })?.name ?? id,
          }))}
          value={values.shownUnitId}
          onChange={(shownUnitId) => set({ shownUnitId })}
        />
      )}
      <SegmentedField
        label={t('sources.form.every')}
        hint={t('sources.form.everyHint')}
        choices={INTERVALS.map((value) => ({ value, label: t(`sources.intervals.${value}`) }))}
        value={values.every}
        onChange={(every) => set({ every })}
      />
      <AggregationField value={values.aggregation} onChange={(aggregation) => set({ aggregation })} />
    </FormGroup>
  );
}

/** Shows the number without digit grouping, so the user can see how something like "1,459" was parsed. */
function describePick({ t, locale }: FormatContext, path: string, value: unknown): string {
  const number = numberIn(value, locale.decimalMark);
  if (number === null) return t('sources.form.numberHint');
  return t('sources.form.picked', { path, value: editableNumber(number, locale) });
}

export function WebForm({ config, saved }: { config: WebConfig; saved?: Tracker }): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const form = useWebForm(config, saved);
  const { values, tree, errors } = form;
  const chosen =
    values.path &&
    (describePath(values.path.map((step, depth) => values.names?.[depth]?.value ?? step)) || t('sources.tree.value'));

  return (
    <FormScreen
      title={t(saved ? 'sources.form.settings' : 'sources.measures.web.name')}
      subtitle={saved?.name}
      back="/sources"
      width={580}
      saveLabel={t(form.isUntried ? 'sources.form.read' : saved ? 'common.save' : 'sources.form.connect')}
      onSave={form.submit}
      // These two fields can be out of sight below a long tree.
      failure={form.failure ?? (tree === undefined ? undefined : (errors.name ?? errors.unit))}
    >
      <FormGroup>
        {!saved && tree === undefined && <SourceIntro measure="web" />}
        <TextField
          label={t('sources.form.address')}
          hint={t('sources.form.addressHint')}
          placeholder="https://"
          leading={<Icon name="link" size={18} />}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={!saved}
          value={values.address}
          error={errors.address}
          onChangeText={(address) => form.set({ address })}
          onSubmitEditing={form.read}
        />
        {tree !== undefined ? (
          <FieldPicker
            label={t('sources.form.number')}
            hint={describePick(format, chosen ?? '', values.path && valueAt(tree, values.path))}
            error={errors.path}
            tree={tree}
            value={values.path}
            onChange={form.pick}
          />
        ) : form.loading ? (
          <Skeleton height={96} />
        ) : (
          !form.isUntried && (
            <FieldButton label={t('sources.form.number')} value={chosen ?? undefined} onPress={form.read} />
          )
        )}
      </FormGroup>
      {values.path && <TrackerSettings {...form} />}
      <FreeTryNote />
    </FormScreen>
  );
}
