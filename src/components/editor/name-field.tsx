import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { viewOf } from '@/components/kinds';
import { Chip, Column, Row, Text } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { useFormatContext, useTheme } from '@/hooks';
import { hasFormula } from '@/lib/kinds';
import type { Message } from '@/lib/text/problem';
import { describePart } from '@/lib/tracker-form/describe';

import { useFieldRef } from './fields';
import { HighlightedField } from './highlighted-field';
import type { TrackerForm } from './use-tracker-form';

interface NameFieldProps {
  form: TrackerForm;
  error: Message | undefined;
  onSubmit(): void;
}

/** The name, and for a new tracker a chip for each thing that was read from it. */
export function NameField({ form, error, onSubmit }: NameFieldProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const theme = useTheme();
  const { dense } = useLayout();
  const input = useFieldRef('name');
  const isNew = !form.saved;
  const { tile } = viewOf(form.values);
  return (
    <Column gap="sm">
      <HighlightedField
        ref={input}
        label={t('editor.name')}
        placeholder={isNew && tile ? t(tile.example) : undefined}
        value={form.text}
        highlights={form.line.highlights}
        error={error}
        autoFocus={isNew}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={form.type}
        onSubmitEditing={onSubmit}
      />
      {isNew && !hasFormula(form.values) && (
        <Row gap="sm" wrap aria-live="polite" style={dense ? styles.denseChips : styles.chips}>
          {form.chips.length === 0 && <Text variant="fine">{t('editor.nameHint')}</Text>}
          {form.chips.map((part) => {
            const chip = describePart(format, form.checked, part);
            return (
              <Chip
                key={part}
                text={chip}
                label={t('editor.understood.dismiss', { chip })}
                accent={theme.tint}
                trailingIcon="close"
                onPress={() => {
                  form.dismiss(part);
                  input.current?.focus();
                }}
              />
            );
          })}
        </Row>
      )}
    </Column>
  );
}

// As tall as a chip, so that the form stays still when the first one appears.
const styles = StyleSheet.create({ chips: { minHeight: 36 }, denseChips: { minHeight: 28 } });
