import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { Field, type FieldProps } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useT } from '@/hooks';
import { isBranch, numberIn, type FieldPath } from '@/lib/sources/fields';
import { branchesOpenAtFirst, matchingRows, openRows, pathKey } from '@/lib/sources/tree-rows';

import { FieldRow } from './field-row';

const MOST_ROWS = 150;
const SEARCHABLE_FROM = 12;

interface FieldPickerProps extends FieldProps {
  tree: unknown;
  value: FieldPath | null;
  onChange(path: FieldPath): void;
  /** With `any`, text can be chosen too. */
  accepts?: 'number' | 'any';
}

/** A JSON or XML document as a tree in which one value is tapped. */
export function FieldPicker({ tree, value, onChange, accepts = 'number', ...field }: FieldPickerProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState(() => branchesOpenAtFirst(tree, value));

  const flat = search.trim() !== '';
  const rows = flat ? matchingRows(tree, search, MOST_ROWS) : openRows(tree, open, MOST_ROWS);
  const toggle = (key: string): void =>
    setOpen(new Set(open.has(key) ? [...open].filter((other) => other !== key) : [...open, key]));
  const canChoose = (found: unknown): boolean =>
    numberIn(found) !== null || (accepts === 'any' && typeof found === 'string' && found !== '');

  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={[styles.box, field.error && styles.invalid]}>
        {matchingRows(tree, '', SEARCHABLE_FROM).length === SEARCHABLE_FROM && (
          <TextField
            hideLabel
            label={t('sources.tree.search')}
            placeholder={t('sources.tree.search')}
            leading={<Icon name="search" size={18} />}
            autoCapitalize="none"
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
          />
        )}
        <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.rows}>
          {rows.map((row) => {
            const key = pathKey(row.path);
            const behaviour = isBranch(row.value)
              ? { active: open.has(key), onPress: () => toggle(key) }
              : {
                  active: value !== null && key === pathKey(value),
                  onPress: canChoose(row.value) ? () => onChange(row.path) : undefined,
                };
            return <FieldRow key={key} {...row} {...behaviour} flat={flat} />;
          })}
          {(rows.length === 0 || rows.length === MOST_ROWS) && (
            <Text variant="fine" center style={styles.note}>
              {t(rows.length > 0 ? 'sources.tree.more' : flat ? 'common.noMatches' : 'sources.tree.empty')}
            </Text>
          )}
        </ScrollView>
      </View>
    </Field>
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.page,
  },
  invalid: { borderColor: theme.danger.graphic },
  rows: { maxHeight: 300 },
  note: { padding: SPACE.md },
}));
