import { useState, type ReactNode } from 'react';

import { Chip, ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Picker } from '@/components/ui/picker';
import { Section } from '@/components/ui/section';
import { useT, useTheme } from '@/hooks';
import { shortened } from '@/transfer/import/cells';
import { withRole } from '@/transfer/import/columns';
import { ROLES, type Column } from '@/transfer/import/types';

export function ColumnRoles({
  columns,
  onChange,
}: {
  columns: Column[];
  onChange(columns: Column[]): void;
}): ReactNode {
  const t = useT();
  const theme = useTheme();
  const [edited, setEdited] = useState<Column | null>(null);
  const nameOf = (column: Column): string =>
    shortened(column.header.replaceAll('_', ' ')) ||
    t('importing.columns.unnamed', { number: columns.indexOf(column) + 1 });

  return (
    <Section title={t('importing.columns.title')}>
      <ListCard>
        {columns.map(
          (column, place) =>
            column.header + column.example !== '' && (
              <ListRow
                key={place}
                title={nameOf(column)}
                detail={shortened(column.example) || undefined}
                aria-haspopup="dialog"
                onPress={() => setEdited(column)}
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
          title={t('importing.columns.pick', { name: nameOf(edited) })}
          choices={ROLES.map((value) => ({ value, label: t(`importing.columns.roles.${value}`) }))}
          value={edited.role}
          onPick={(role) => onChange(withRole(columns, edited, role))}
          onClose={() => setEdited(null)}
        />
      )}
    </Section>
  );
}
