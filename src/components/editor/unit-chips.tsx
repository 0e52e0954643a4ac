import { dequal } from 'dequal';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { KEEP_FIELD_FOCUS } from '@/components/capture/assist';
import type { KindFieldsProps } from '@/components/kinds/types';
import { Chip, Column, Row } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { UnitField } from '@/components/units/unit-field';
import { useLayout } from '@/context/layout';
import { useFormatContext, useTheme } from '@/hooks';
import { useStable } from '@/hooks/use-stable';
import { likelyUnits } from '@/lib/trackers/form/suggest';
import type { UnitChoice } from '@/lib/units/custom';
import { describeUnit } from '@/lib/units/describe';
import { isClockUnit } from '@/lib/units/format';

import { useFieldRef } from './fields';

/** A chip for each likely unit, which a second tap takes off again, and a field for any other. */
export function UnitChips({ form: { line }, values, errors, set, goTo, onSubmit }: KindFieldsProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const theme = useTheme();
  const { wide } = useLayout();
  const input = useFieldRef('unit');
  const [searching, setSearching] = useState(false);
  const unit = useStable(values.unit);

  const hasField = wide || searching || errors.unit !== undefined;
  const likely = likelyUnits(line, format);
  const isListed = hasField || unit.unitId === null || likely.some((choice) => dequal(choice, unit));
  // On a phone's page, the usual grey of a chip is the colour of the page.
  const idle = !wide && { backgroundColor: theme.card };
  const nameOf = (choice: UnitChoice): string =>
    describeUnit(format, choice)?.[isClockUnit(format.catalog.units.get(choice.unitId)) ? 'name' : 'short'] ?? '';
  const offered = [...(isListed ? [] : [unit]), ...likely];
  // A US cup and a metric one would be two chips of one name.
  const chips = offered.filter((choice) => {
    const namesakes = offered.filter((other) => nameOf(other) === nameOf(choice));
    return choice === (namesakes.find((other) => dequal(other, unit)) ?? namesakes[0]);
  });
  return (
    <Column style={styles.raised}>
      <Section title={t('units.unit')}>
        {hasField && (
          <UnitField
            ref={input}
            hideLabel
            value={unit}
            suggestions={[]}
            error={errors.unit}
            onChange={(choice) => set({ unit: choice })}
            onSubmit={onSubmit}
          />
        )}
        <Row gap="sm" wrap>
          {chips.map((choice, index) => {
            const isChosen = dequal(choice, unit);
            return (
              <Chip
                {...KEEP_FIELD_FOCUS}
                key={index}
                text={nameOf(choice)}
                aria-pressed={isChosen}
                accent={isChosen ? theme.tint : undefined}
                onPress={() => set({ unit: isChosen ? { unitId: null } : choice })}
                style={!isChosen && idle}
              />
            );
          })}
          {!hasField && (
            <Chip
              icon="search"
              text={t('editor.readings.otherUnit')}
              label={t('editor.readings.otherUnitLabel')}

              onPress={() => {
                setSearching(true);
                goTo('unit');
              }}
              style={idle}
            />
          )}
        </Row>
      </Section>
    </Column>
  );
}

// The field's matches drop over the rows below.
const styles = StyleSheet.create({ raised: { zIndex: 1 } });
