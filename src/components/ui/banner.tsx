import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { useT, useTheme } from '@/hooks';
import type { Message } from '@/lib/text/problem';

import { Button } from './button';
import { LeadingIcon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';

const LEAST_WORDS_WIDTH = 190;
/** A text needs this much width per letter to fit in three lines. With less room, the action moves below it. */
const WIDTH_A_LETTER = 2.4;

const ICONS = {
  tint: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface BannerProps {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  text: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone = 'tint', icon, title, text, action }: BannerProps): ReactNode {
  const theme = useTheme();
  const { textScale } = useLayout();
  const wordsWidth = Math.max(LEAST_WORDS_WIDTH, text.length * WIDTH_A_LETTER);
  return (
    <Row
      gap="sm"
      wrap
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: theme[tone].wash }]}
    >
      <Row gap="sm" top style={[styles.words, { flexBasis: wordsWidth * textScale }]}>
        <LeadingIcon name={icon ?? ICONS[tone]} size={18} color={theme[tone].text} />
        <Column fill>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text variant="small">{text}</Text>
        </Column>
      </Row>
      {action && <Button size="small" {...action} style={{ backgroundColor: theme.card }} />}
    </Row>
  );
}

export function FailureBanner({ failure, onRetry }: { failure: Message | undefined; onRetry?(): void }): ReactNode {
  const t = useT();
  if (!failure) return null;
  return (
    <Banner
      tone="danger"
      text={t(failure.key, failure.params)}
      action={onRetry && { label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'flex-end', padding: SPACE.md, borderRadius: RADIUS.control },
  words: { flexGrow: 1, flexShrink: 1 },
});
