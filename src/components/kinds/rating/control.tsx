import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Picks } from '@/components/kinds/picks';
import type { ControlProps } from '@/components/kinds/types';
import { Column, Icon, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useTheme } from '@/hooks';
import { starsOf } from '@/lib/catalog/values';

export function StarsControl(control: ControlProps): ReactNode {
  const { tracker, input, context, accent, compact } = control;
  const theme = useTheme();
  const [stars, max] = [Number(input), starsOf(tracker)];
  const choices = Array.from({ length: max }, (_, index) => ({
    value: String(index + 1),
    label: context.t('capture.stars', { count: index + 1 }),
  }));
  return (
    <Column gap="xs" style={!compact && styles.full}>
      <Picks bare control={control} choices={choices} pickStyle={!compact && styles.star}>
        {({ value }) => (
          <Icon
            name={Number(value) <= stars ? 'star' : 'star-outline'}
            size={compact ? 28 : 42}
            color={Number(value) <= stars ? accent.graphic : theme.fieldLine}
          />
        )}
      </Picks>
      {!compact && (
        <Text variant="medium" tone="faint" center>
          {stars > 0 ? context.t('capture.rated', { stars, max }) : context.t('capture.unrated')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  full: { alignSelf: 'center', width: '100%', maxWidth: 320, paddingVertical: SPACE.md },
  star: { width: '20%', height: 60 },
});
