import { useState, type ReactNode } from 'react';

import { Chip, ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Picker } from '@/components/ui/picker';
import { Section } from '@/components/ui/section';
import { useT, useTheme } from '@/hooks';
import { shortened } from '@/transfer/import/cells/cells';
import type { Answers } from '@/transfer/import/questions';
import { columnName } from '@/transfer/import/readers/table';
import { roleAnswers } from '@/transfer/import/tables/roles';
import { ROLES, type Column } from '@/transfer/import/types';

interface ColumnRolesProps {
  title: string;
  columns: Column[];
  onAnswer(answers: Answers): void;
}

export function ColumnRoles({ title, columns, onAnswer }: ColumnRolesProps): ReactNode {
  const t = useT();
  const theme = useTheme();
  const [editedPlace, setEditedPlace] = useState(-1);
  const edited = columns[editedPlace];

  return (
    <Section title={title}>
      <ListCard>
        {columns.map(
          (column, place) =>
            (column.header !== '' || column.samples.length > 0) && (
              <ListRow
                key={place}
                title={columnName(column, place, t)}
                detail={shortened(column.samples.at(0) ?? '') || undefined}
                aria-haspopup="dialog"
                onPress={() => setEditedPlace(place)}
                stacks
                trailing={
                  <Chip
                    text={t(`importing.columns.roles.${column.role}`)}
                    accent={column.role === 'ignored' ? undefined : theme.tint}
                    trailingIcon="chevron-down"
                  />
                }
              />
            ),
        )}
      </ListCard>
      {edited && (
        <Picker
          title={t('importing.columns.pick', { name: columnName(edited, editedPlace, t) })}
          choices={ROLES.map((value) => ({ value, label: t(`importing.columns.roles.${value}`) }))}
          value={edited.role}
          onPick={(role) => onAnswer(roleAnswers(columns, edited, role))}
          onClose={() => setEditedPlace(-1)}
        />
      )}
    </Section>
  );
}
