import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Segmented, Text } from '@/components/ui';
import { SegmentedField } from '@/components/ui/segmented-field';
import { TextField } from '@/components/ui/text-field';
import { WeekdayPicker } from '@/components/ui/weekday-picker';
import { useT } from '@/hooks';
import { AS_NEEDED, DAILY, isAsNeeded, takesTimes, timesADay } from '@/lib/goals/schedule';
import { measureOf } from '@/lib/kinds';
import type { TrackerSchedule } from '@/lib/records';
import { GOAL_PERIODS } from '@/lib/records/goals';

import { useFieldRef, type FieldsProps } from './fields';

const MODES = { asNeeded: AS_NEEDED, weekdays: DAILY, interval: { every: 2, unit: 'day' } } as const;
type Mode = keyof typeof MODES;
const USUAL_TIMES = 4;

/** `schedule` is the one in force, which a goal implies until the user chooses. */
export function DaysField({
  schedule,
  values,
  errors,
  set,
  onSubmit,
}: FieldsProps & { schedule: TrackerSchedule }): ReactNode {
  const t = useT();
  const input = useFieldRef('every');
  const mode: Mode = 'every' in schedule ? 'interval' : isAsNeeded(schedule) ? 'asNeeded' : 'weekdays';
  return (
    <Column gap="sm">
      <Segmented
        label={t('goals.form.days')}
        choices={(Object.keys(MODES) as Mode[]).map((value) => ({ value, label: t(`goals.form.modes.${value}`) }))}
        value={mode}
        onChange={(next) => next !== mode && set({ schedule: MODES[next] })}
      />
      {'every' in schedule && (
        <Row gap="sm" wrap top>
          <Column style={styles.count}>
            <TextField
              ref={input}
              hideLabel
              label={t('goals.form.every')}
              leading={<Text tone="supporting">{t('goals.form.every')}</Text>}
              inputMode="numeric"
              value={values.every}
              error={errors.every}
              onChangeText={(every) => set({ every })}
              onSubmitEditing={onSubmit}
            />
          </Column>
          <Segmented
            label={t('goals.form.interval')}
            choices={GOAL_PERIODS.map((value) => ({ value, label: t(`goals.form.units.${value}`) }))}
            value={schedule.unit}
            onChange={(unit) => set({ schedule: { ...schedule, unit } })}
            style={styles.units}
          />
        </Row>
      )}
      {mode === 'weekdays' && 'weekdays' in schedule && (
        <WeekdayPicker
          label={t('goals.form.weekdays')}
          value={schedule.weekdays}
          onChange={(weekdays) => set({ schedule: { ...schedule, weekdays } })}
        />
      )}
      {mode === 'weekdays' && 'weekdays' in schedule && takesTimes(measureOf(values)) && (
        <SegmentedField
          label={t('goals.form.times')}
          choices={range(1, Math.max(USUAL_TIMES, timesADay(schedule)) + 1).map((value) => ({
            value,
            label: String(value),
          }))}
          value={timesADay(schedule)}
          onChange={(times) => set({ schedule: { weekdays: schedule.weekdays, ...(times > 1 && { times }) } })}
        />
      )}
      {mode !== 'weekdays' && <Text variant="fine">{t(`goals.form.${mode}Hint`)}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexBasis: 120 },
  units: { flexGrow: 3, flexShrink: 1, flexBasis: 250 },
});
