import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFieldRef, type FieldsProps } from '@/components/editor/fields';
import { PickedCell } from '@/components/kinds/cells';
import type { KindView } from '@/components/kinds/types';
import { Button, Column, IconButton, Row } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useT } from '@/hooks';
import type { OptionRow } from '@/lib/trackers/form/values';
import { optionField, OPTIONS } from '@/lib/trackers/rules';

function OptionInput({ index, ...field }: TextFieldProps & { index: number }): ReactNode {
  const input = useFieldRef(optionField(index));
  return <TextField {...field} ref={input} hideLabel fill enterKeyHint="next" />;
}

function OptionsField({ values, errors, set, onSubmit, goTo }: FieldsProps & { goTo(field: string): void }): ReactNode {
  const t = useT();
  const { options } = values;
  const shown = options.filter(({ removed }) => !removed);

  const change = (row: OptionRow, changes: Partial<OptionRow>): void =>
    set({ options: options.map((other) => (other === row ? { ...row, ...changes } : other)) });
  const swap = (a: OptionRow, b: OptionRow): void =>
    set({ options: options.map((row) => (row === a ? b : row === b ? a : row)) });
  const add = (): void => {
    set({ options: [...options, { key: String(options.length), label: '' }] });
    goTo(optionField(options.length));
  };
  // Enter moves to the next row or adds one. On an empty last row, it saves.
  const enter = (row: OptionRow, next: OptionRow | undefined): void => {
    if (next) goTo(optionField(options.indexOf(next)));
    else if (row.label.trim() && shown.length < OPTIONS.most) add();
    else onSubmit();
  };

  return (
    <Field
      label={t('editor.options.label')}
      error={errors.options}
      hint={options.some(({ saved }) => saved) ? t('editor.options.historyHint') : undefined}
    >
      <Column gap="sm">
        {shown.map((row, place) => {
          const label = t('editor.options.numbered', { number: place + 1 });
          const named = { option: row.label.trim() || label };
          const [above, below] = [shown[place - 1], shown[place + 1]];
          return (
            <Row key={row.key} top gap="xs">
              <OptionInput
                index={options.indexOf(row)}
                label={label}
                placeholder={label}
                value={row.label}
                error={errors[optionField(options.indexOf(row))]}
                onChangeText={(text) => change(row, { label: text })}
                onSubmitEditing={() => enter(row, below)}
              />
              <Row style={styles.buttons}>
                <IconButton
                  icon="chevron-up"
                  label={t('editor.options.up', named)}
                  disabled={!above}
                  onPress={() => swap(row, above)}
                />
                <IconButton
                  icon="chevron-down"
                  label={t('editor.options.down', named)}
                  disabled={!below}
                  onPress={() => swap(row, below)}
                />
                <IconButton
                  icon="trash-outline"
                  label={t('editor.options.remove', named)}
                  onPress={() => change(row, { removed: true })}
                />
              </Row>
            </Row>
          );
        })}
        <Button
          kind="outlined"
          size="small"
          icon="add"
          label={t('editor.options.add')}
          disabled={shown.length >= OPTIONS.most}
          onPress={add}
        />
      </Column>
    </Field>
  );
}

// Fixed padding keeps the buttons level with the input when an error appears below it.
export const choice: KindView = {
  tile: { icon: 'list-outline', example: 'editor.nameExamples.choice' },
  Fields: OptionsField,
  Cell: PickedCell,
};

const styles = StyleSheet.create({ buttons: { paddingTop: 3 } });
