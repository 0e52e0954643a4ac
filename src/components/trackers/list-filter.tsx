import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Icon, IconButton } from '@/components/ui';
import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/tokens';
import { useCatalog, useT } from '@/hooks';
import { openNewTracker } from '@/operations/navigation';

interface ListFilterProps {
  search: string;
  matches: number;
  onChange(search: string): void;
  onSubmit(): void;
}

export function ListFilter({ search, matches, onChange, onSubmit }: ListFilterProps): ReactNode {
  const t = useT();
  const catalog = useCatalog();
  const name = search.trim();
  const clear = (): void => onChange('');
  return (
    <>
      <TextField
        label={t('trackers.filter')}
        hideLabel
        placeholder={t('trackers.filter')}
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon name="search" size={18} />}
        trailing={
          search !== '' && (
            <IconButton icon="close" label={t('trackers.clearFilter')} onPress={clear} style={styles.clear} />
          )
        }
        value={search}
        onChangeText={onChange}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && clear()}
        onSubmitEditing={onSubmit}
      />
      {matches === 0 && name !== '' && (
        <EmptyState compact icon="search-outline" title={t('trackers.noMatch', { search: name })}>
          <Button
            icon="add"
            label={t('trackers.createNamed', { name })}
            onPress={() => {
              clear();
              openNewTracker(catalog, name);
            }}
          />
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -SPACE.sm } });
