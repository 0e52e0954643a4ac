import { dequal } from 'dequal';
import { useState, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { SELECT_ON_FOCUS } from '@/components/capture/assist';
import { Chip, Column, IconButton, Row, Text } from '@/components/ui';
import { Later } from '@/components/ui/later';
import { TextField } from '@/components/ui/text-field';
import { RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useFormatContext, useTheme } from '@/hooks';
import { sizedUnitNamed } from '@/lib/phrases/tracker/unit-words';
import type { Message } from '@/lib/text/problem';
import type { UnitChoice } from '@/lib/units/custom';
import { describeUnit } from '@/lib/units/describe';
import { unitNamed } from '@/lib/units/search';

import { useEscape } from './listbox';
import { UnitPicker } from './unit-picker';
import { MatchList } from './unit-row';
import { useUnitMatches } from './use-unit-matches';

interface UnitFieldProps {
  value: UnitChoice;
  suggestions: UnitChoice[];
  error: Message | undefined;
  hideLabel?: boolean;
  onChange(choice: UnitChoice): void;
  onSubmit(): void;
  ref: Ref<TextInput>;
}

function Suggestions({
  chosen,
  suggestions,
  onChange,
}: Pick<UnitFieldProps, 'suggestions' | 'onChange'> & { chosen: number }): ReactNode {
  const format = useFormatContext();
  const theme = useTheme();
  if (suggestions.length === 0) return null;
  return (
    <Row gap="sm" wrap>
      {suggestions.map((choice, index) => (
        <Chip
          key={index}
          text={describeUnit(format, choice)?.short ?? ''}
          aria-pressed={index === chosen}
          accent={index === chosen ? theme.tint : undefined}
          onPress={() => onChange(choice)}
        />
      ))}
    </Row>
  );
}

/** A combobox in which whatever is typed is the unit, known or new, with no need to pick a row. */
export function UnitField({
  value,
  suggestions,
  error,
  hideLabel,
  onChange,
  onSubmit,
  ref,
}: UnitFieldProps): ReactNode {
  const format = useFormatContext();
  const { t, catalog, locale } = format;
  const styles = useStyles();
  const { dense } = useLayout();
  const [typed, setTyped] = useState<string | null>(null);
  const [browsing, setBrowsing] = useState(false);
  const matches = useUnitMatches({ text: typed ?? '', most: dense ? 5 : 3, invents: true, literal: true });
  const words = describeUnit(format, value);

  const settle = (): void => setTyped(null);
  const pick = (choice: UnitChoice): void => {
    setTyped(null);
    onChange(choice);
  };
  useEscape(matches.active ? settle : null);

  return (
    <Column gap="sm" style={styles.raised}>
      <Column style={styles.raised}>
        <TextField
          {...matches.inputProps}
          ref={ref}
          label={t('units.unit')}
          hideLabel={hideLabel}
          placeholder={t('units.placeholder')}
          value={typed ?? words?.name ?? ''}
          error={error}
          {...SELECT_ON_FOCUS}
          onChangeText={(text) => {
            setTyped(text);
            onChange(sizedUnitNamed(text, format) ?? unitNamed(text, catalog.units, locale));
          }}
          onBlur={settle}
          onSubmitEditing={() => (matches.active ? pick(matches.active) : onSubmit())}
          trailing={
            <>
              <Text variant="fine" numberOfLines={1} style={styles.detail}>
                {words?.detail}
              </Text>
              <IconButton
                icon="chevron-down"
                label={t('units.showAll')}
                aria-haspopup="dialog"
                onPress={() => setBrowsing(true)}
                style={styles.browse}
              />
            </>
          }
        />
        <Later>
          <MatchList matches={matches} onPick={pick} style={[styles.list, dense ? styles.below : styles.above]} />
        </Later>
      </Column>
      <Suggestions
        chosen={suggestions.findIndex((choice) => dequal(choice, value))}
        suggestions={suggestions}
        onChange={pick}
      />
      {browsing && (
        <UnitPicker
          title={t('units.choose')}
          unitId={value.unitId}
          invents
          onPick={pick}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  raised: { zIndex: 1 },
  detail: { maxWidth: '45%' },
  browse: { marginLeft: -SPACE.sm, marginRight: 2 - SPACE.md },
  list: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.strongLine,
    backgroundColor: theme.card,
    boxShadow: SHADOW.high,
  },
  below: { top: '100%', marginTop: SPACE.sm },
  // The on-screen keyboard would cover a list below the field.
  above: { bottom: '100%', marginBottom: SPACE.xs },
}));
