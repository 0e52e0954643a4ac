import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { RADIUS } from '@/constants/tokens';
import { isQuitting } from '@/lib/goals/kinds';
import { answerName } from '@/lib/kinds/yesno';

import { PickedCell } from './cells';
import { Picks } from './picks';
import type { ControlProps, KindView } from './types';

export function YesNoControl(control: ControlProps): ReactNode {
  const { tracker, context, accent, compact } = control;
  const choices = [
    { value: '1', label: context.t(answerName(tracker, true)) },
    { value: '0', label: context.t(answerName(tracker, false)) },
  ];
  return (
    <Picks control={control} choices={choices} pickStyle={[styles.answer, !compact && styles.full]}>
      {({ value, label }, chosen) => (
        <>
          <Icon
            name={`${(value === '1') !== isQuitting(tracker) ? 'checkmark' : 'close'}-circle${chosen ? '' : '-outline'}`}
            size={compact ? 20 : 44}
            color={chosen ? accent.graphic : undefined}
          />
          <Text variant={compact ? 'strong' : 'title'} color={chosen ? accent.text : undefined} center>
            {label}
          </Text>
        </>
      )}
    </Picks>
  );
}

export const yesno: KindView = {
  tile: { icon: 'checkmark-circle-outline', example: 'editor.nameExamples.yesno' },
  Cell: PickedCell,
};

const styles = StyleSheet.create({
  answer: { flex: 1 },
  full: { flexDirection: 'column', minHeight: 132, borderRadius: RADIUS.card },
});
