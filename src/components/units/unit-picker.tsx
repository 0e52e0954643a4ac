import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text } from '@/components/ui';
import { Fold } from '@/components/ui/fold';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useFormatContext, useT } from '@/hooks';
import { groupBy } from '@/lib/collections';
import type { UnitChoice } from '@/lib/units/custom';
import { unitLabel } from '@/lib/units/format';
import { recentUnits, unitsByCategory } from '@/lib/units/search';
import type { UnitCategory } from '@/lib/units/types';

import { MatchList, UnitRow } from './unit-row';
import { useUnitMatches } from './use-unit-matches';

interface UnitPickerProps {
  title: string;
  unitId: string | null;
  /** Whether the user can create a new unit here. */
  invents: boolean;
  onPick(choice: UnitChoice): void;
  onClose(): void;
}

const MOST_MATCHES = 10;

function AllUnits({ unitId, onPick }: Pick<UnitPickerProps, 'unitId' | 'onPick'>): ReactNode {
  const { t, catalog, locale } = useFormatContext();
  const [open, setOpen] = useState<UnitCategory | undefined>(catalog.units.get(unitId)?.category);
  const recent = recentUnits(catalog);
  const categories = groupBy(unitsByCategory(catalog.units, locale.region), ({ category }) => category);
  const rows = (units: { id: string | null }[]): ReactNode => (
    <Column>
      {units.map(({ id }) => (
        <UnitRow
          key={String(id)}
          choice={{ unitId: id }}
          active={id === unitId}
          aria-current={id === unitId}
          onPick={onPick}
        />
      ))}
    </Column>
  );
  return (
    <>
      {recent.length > 0 && <Section title={t('units.recent')}>{rows(recent)}</Section>}
      <Section title={t('units.all')}>
        <Column>
          {[...categories].map(([category, units]) => (
            <Fold
              key={category}
              title={t(`units.categories.${category}`)}
              hint={[...new Set(units.map((unit) => unitLabel(unit, locale)))].join(', ')}
              open={category === open}
              onToggle={(opened) => setOpen(opened ? category : undefined)}
            >
              {rows(units)}
            </Fold>
          ))}
          {rows([{ id: null }])}
        </Column>
      </Section>
    </>
  );
}

/** Every unit, to search or to browse by category. A press chooses and closes it. */
export function UnitPicker({ title, unitId, invents, onPick, onClose }: UnitPickerProps): ReactNode {
  const t = useT();
  const [text, setText] = useState('');
  const matches = useUnitMatches({ text, most: MOST_MATCHES, invents });
  const searching = text.trim() !== '';
  const pick = (choice: UnitChoice): void => {
    onClose();
    onPick(choice);
  };
  const search = (
    <TextField
      {...matches.inputProps}
      hideLabel
      label={t('units.search')}
      placeholder={t(invents ? 'units.placeholder' : 'units.search')}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => matches.active && pick(matches.active)}
      leading={<Icon name="search" size={18} />}
    />
  );
  return (
    <Sheet title={title} width={460} pinned={search} onClose={onClose}>
      <Column gap="lg" style={styles.steady}>
        {searching ? <MatchList matches={matches} onPick={pick} /> : <AllUnits unitId={unitId} onPick={pick} />}
        {searching && matches.rows.length === 0 && <Text tone="faint">{t('common.noMatches')}</Text>}
      </Column>
    </Sheet>
  );
}

// As tall as the categories, so that the search field stays where it is while the matches come and go.
const styles = StyleSheet.create({ steady: { minHeight: 760 } });
