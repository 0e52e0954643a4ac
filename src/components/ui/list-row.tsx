import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useTheme } from '@/hooks';

import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Box } from './primitives';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  detail?: string;
  label?: string;
  icon?: string;
  color?: string;
  /** In place of the chevron that a row has when it can be pressed. */
  trailing?: ReactNode;
  /** Set this if `trailing` is wide. It then moves below the title on a narrow screen or when the title is long. */
  stacks?: boolean;
}

const LONG_TITLE = 36;

export function ListRow({
  title,
  detail,
  label,
  icon,
  color,
  trailing,
  stacks,
  style,
  ...press
}: ListRowProps): ReactNode {
  const theme = useTheme();
  const { wide, narrow, cramped } = useLayout();
  const stacked = stacks && Boolean(trailing) && (narrow || (!wide && title.length > LONG_TITLE));
  const look = [styles.row, stacked && styles.stacked, style];
  const content = (
    <>
      {icon !== undefined && !cramped && <IconTile icon={icon} color={color} />}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && <Text variant="fine">{detail}</Text>}
        {stacked && <Row style={styles.under}>{trailing}</Row>}
      </Column>
      {trailing === undefined && press.onPress ? (
        <Icon name="chevron-forward" size={18} color={theme.faint} />
      ) : (
        !stacked && trailing
      )}
    </>
  );
  if (!press.onPress) return <Box style={look}>{content}</Box>;
  return (
    <Touchable pressedScale={0.985} {...press} label={label ?? null} style={look}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, so that its hover shade has room around the content.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingVertical: SPACE.md - 2,
    paddingHorizontal: SPACE.md,
    marginHorizontal: -SPACE.md,
    borderRadius: RADIUS.control,
  },
  stacked: { alignItems: 'flex-start' },
  under: { marginTop: SPACE.xs },
});
