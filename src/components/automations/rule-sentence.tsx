import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Icon, IconTile, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useFormatContext } from '@/hooks';
import type { RuleFields } from '@/lib/automations/rules';
import { describeRule } from '@/lib/automations/words';

/** A rule in words, beside its tracker's icon. `children` are the small print. */
export function RuleSentence({ rule, children }: { rule: RuleFields; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const format = useFormatContext();
  const { narrow } = useLayout();
  const target = format.catalog.trackerById.get(rule.targetTrackerId);
  return (
    <Row gap="md">
      {!narrow && (
        <View>
          <IconTile icon={target?.icon ?? 'flash'} color={target?.color} />
          <View style={styles.badge}>
            <Icon name={rule.action === 'remind' ? 'notifications' : 'create'} size={12} />
          </View>
        </View>
      )}
      <Column fill style={styles.words}>
        <Text variant="strong" tone={rule.enabled ? 'text' : 'faint'}>
          {describeRule(format, rule)}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  words: { gap: 2 },
  badge: {
    position: 'absolute',
    right: -SPACE.xs,
    bottom: -SPACE.xs,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: theme.card,
  },
}));
