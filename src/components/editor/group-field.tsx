import type { ReactNode } from 'react';

import { Chip, Column, Row } from '@/components/ui';
import { TextField } from '@/components/ui/text-field';
import { useFormatContext, useTheme } from '@/hooks';
import { nameKey } from '@/lib/text/names';
import { groupsOf } from '@/lib/trackers/groups';

import { useFieldRef, type FieldsProps } from './fields';

export function GroupField({ values, errors, set, onSubmit }: FieldsProps): ReactNode {
  const { t, catalog } = useFormatContext();
  const theme = useTheme();
  const input = useFieldRef('group');
  const groups = groupsOf(catalog.trackers).map(({ name }) => name);
  return (
    <Column gap="sm">
      <TextField
        ref={input}
        label={t('editor.group')}
        placeholder={t('editor.none')}
        value={values.group}
        error={errors.group}
        onChangeText={(group) => set({ group })}
        onSubmitEditing={onSubmit}
      />
      {groups.length > 0 && (
        <Row gap="sm" wrap>
          {groups.map((group) => {
            const chosen = nameKey(group) === nameKey(values.group);
            return (
              <Chip
                key={group}
                text={group}
                aria-pressed={chosen}
                accent={chosen ? theme.tint : undefined}
                onPress={() => set({ group: chosen ? '' : group })}
              />
            );
          })}
        </Row>
      )}
    </Column>
  );
}
