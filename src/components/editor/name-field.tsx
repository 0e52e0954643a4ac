import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { viewOf } from '@/components/kinds';
import { Chip, Column, IconTile, Row, Text, Touchable } from '@/components/ui';
import { textSize } from '@/constants/text-size';
import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useFormatContext, useTheme } from '@/hooks';
import type { Span } from '@/lib/phrases/tracker-line';
import { hasFormula } from '@/lib/kinds';
import type { Message } from '@/lib/text/problem';
import { describePart } from '@/lib/trackers/form/describe';

import { useFieldRef } from './fields';
import { HighlightedField } from './highlighted-field';
import { PreviewCard } from './preview';
import { chooseFromField } from './reading-list';
import type { TrackerForm } from './use-tracker-form';

interface NameFieldProps {
  form: TrackerForm;
  error: Message | undefined;
  onSubmit(): void;
}

/** Neighboring phrases are marked as one, with the space between them. */
const joined = (spans: readonly Span[]): Span[] =>
  spans.map(({ start, end }, index) => ({ start, end: spans[index + 1]?.start === end + 1 ? end + 1 : end }));

/** The name, and for a new tracker a chip for each thing that was read from it. */
export function NameField({ form, error, onSubmit }: NameFieldProps): ReactNode {
  const format = useFormatContext();
  const { t } = format;
  const theme = useTheme();
  const { wide, dense } = useLayout();
  const [previewing, setPreviewing] = useState(false);
  const input = useFieldRef('name');
  const isNew = !form.saved;
  const { tile } = viewOf(form.values);
  const iconSize = dense ? 32 : TOUCH_TARGET;
  const icon = <IconTile icon={form.values.icon} color={form.values.color} size={iconSize} />;
  return (
    <Column gap="sm">
      <HighlightedField
        ref={input}
        label={t('editor.name')}
        hideLabel
        leading={
          wide ? (
            icon
          ) : (
            <Touchable
              label={t('editor.previewAndLook')}
              aria-expanded={previewing}
              pressedScale={0.9}
              onPress={() => setPreviewing(!previewing)}
            >
              {icon}
            </Touchable>
          )
        }
        leadingWidth={iconSize}
        textStyle={styles.name}
        style={{ minHeight: iconSize + (dense ? SPACE.lg : SPACE.xl) }}
        placeholder={isNew && tile ? t(tile.example) : undefined}
        value={form.text}
        highlights={joined(form.line.highlights)}
        error={error}
        autoFocus={isNew}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={form.type}
        onKeyPress={chooseFromField(form.offered)}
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
      {previewing && !wide && <PreviewCard form={form} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { ...textSize(18), fontWeight: '600' },
  // As tall as a chip, so that the form stays still when the first one appears.
  chips: { minHeight: 36 },
  denseChips: { minHeight: 28 },
});
