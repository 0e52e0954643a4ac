import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Picks } from '@/components/kinds/picks';
import type { ControlProps } from '@/components/kinds/types';
import { Icon, Text } from '@/components/ui';

export function OptionsControl(control: ControlProps): ReactNode {
  const { tracker, input, context, accent, compact } = control;
  const choices = tracker.options
    .filter(({ id, removed }) => !removed || id === input)
    .map(({ id, label }) => ({ value: id, label }));
  if (choices.length === 0) {
    return (
      <Text tone="supporting" center={!compact}>
        {context.t('capture.noOptions')}
      </Text>
    );
  }
  return (
    <Picks control={control} choices={choices} pickStyle={!compact && styles.full}>
      {({ label }, chosen) => (
        <>
          <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} color={chosen ? accent.graphic : undefined} />
          <Text variant="strong" color={chosen ? accent.text : undefined} style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Picks>
  );
}

const styles = StyleSheet.create({
  full: { flexGrow: 1, minWidth: '48%', minHeight: 56, justifyContent: 'flex-start' },
  label: { flexShrink: 1 },
});
