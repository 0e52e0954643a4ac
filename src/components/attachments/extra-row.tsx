import type { ReactNode } from 'react';

import { Column, Icon, IconButton, Row, Text, Touchable, type IconName, type TouchableProps } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles, useT, useTheme } from '@/hooks';
import type { ExtraKind } from '@/lib/attachments/extras';

const MOST_LINES = 3;

interface ExtraRowProps {
  kind: Exclude<ExtraKind, 'photo'>;
  onRemove?(): void;
  children: ReactNode;
}

/** The frame of one thing that an entry holds, with the button that takes it off. */
export function ExtraRow({ kind, onRemove, children }: ExtraRowProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <Row style={styles.frame}>
      {children}
      {onRemove && <IconButton icon="close-outline" label={t(`attachments.remove.${kind}`)} onPress={onRemove} />}
    </Row>
  );
}

interface ExtraContentProps extends Pick<TouchableProps, 'onPress' | 'role'> {
  icon: IconName;
  title: string;
  detail?: string;
}

export function ExtraContent({ icon, title, detail, ...press }: ExtraContentProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { cramped, textScale } = useLayout();
  const lines = Math.ceil(MOST_LINES * textScale);
  const content = (
    <>
      {!cramped && <Icon name={icon} color={theme.tint.graphic} />}
      <Column fill>
        <Text variant={detail === undefined ? 'body' : 'medium'} numberOfLines={press.role === 'link' ? 1 : lines}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="fine" numberOfLines={lines}>
            {detail}
          </Text>
        )}
      </Column>
    </>
  );
  if (!press.onPress) return <Row style={styles.body}>{content}</Row>;
  return (
    <Touchable {...press} label={null} pressedScale={0.985} style={styles.body}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { minHeight: 52, padding: SPACE.xs, borderRadius: RADIUS.control, backgroundColor: theme.inset },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
}));
