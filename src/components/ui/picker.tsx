import { matchSorter } from 'match-sorter';
import { useState, type KeyboardEvent, type ReactNode } from 'react';

import { SPACE } from '@/constants/tokens';
import { themedStyles, useT, useTheme } from '@/hooks';

import { Icon } from './icon';
import { ListRow } from './list-row';
import type { Choice } from './radio-group';
import { Sheet } from './sheet';
import { Column } from './stack';
import { Text } from './text';
import { TextField } from './text-field';

export interface PickerChoice<Value> extends Choice<Value> {
  detail?: string;
  icon?: string;
  color?: string;
  disabled?: boolean;
}

type Pictured = Record<'id' | 'name' | 'icon' | 'color', string>;

export const choiceOf = ({ id, name, icon, color }: Pictured): PickerChoice<string> => ({
  value: id,
  label: name,
  icon,
  color,
});

interface PickerProps<Value> {
  title: string;
  choices: readonly PickerChoice<Value>[];
  value?: Value;
  onPick(value: Value): void;
  onClose(): void;
}

const MOST_WITHOUT_SEARCH = 8;

function moveWithArrows(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== 'ArrowDown' && event.key !== 'ArrowUp') return;
  event.preventDefault();
  const stops = [...event.currentTarget.querySelectorAll<HTMLElement>('input, [data-choice]:not(:disabled)')];
  stops[stops.indexOf(event.target as HTMLElement) + (event.key === 'ArrowDown' ? 1 : -1)]?.focus();
}

/** A sheet of choices. A press chooses and closes it. */
export function Picker<Value>({ title, choices, value, onPick, onClose }: PickerProps<Value>): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const [search, setSearch] = useState('');
  const shown = search.trim() ? matchSorter(choices, search.trim(), { keys: ['label'] }) : choices;

  const pick = (choice: PickerChoice<Value> | undefined): void => {
    if (!choice) return;
    onClose();
    onPick(choice.value);
  };

  const searchBox = choices.length > MOST_WITHOUT_SEARCH && (
    <TextField
      label={t('common.search')}
      hideLabel
      placeholder={t('common.search')}
      leading={<Icon name="search" size={18} />}
      value={search}
      onChangeText={setSearch}
      onSubmitEditing={() => pick(shown.find((choice) => !choice.disabled))}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} onKey={moveWithArrows} width={440} pinned={searchBox}>
      <Column gap="sm">
        {shown.map((choice) => (
          <ListRow
            key={choices.indexOf(choice)}
            title={choice.label}
            detail={choice.detail}
            icon={choice.icon}
            color={choice.color}
            disabled={choice.disabled}
            aria-current={choice.value === value}
            dataSet={{ choice: true, autofocus: (!searchBox && choice.value === value) || undefined }}
            haptic="tick"
            onPress={() => pick(choice)}
            trailing={choice.value === value && <Icon name="checkmark-circle" size={22} color={theme.tint.text} />}
            style={[styles.choice, choice.value === value && styles.chosen]}
          />
        ))}
        {shown.length === 0 && (
          <Text tone="faint" center>
            {t('common.noMatches')}
          </Text>
        )}
      </Column>
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  choice: {
    marginHorizontal: 0,
    minHeight: 48,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: theme.inset,
    backgroundColor: theme.inset,
  },
  chosen: { borderColor: theme.tint.graphic, backgroundColor: theme.tint.wash },
}));
