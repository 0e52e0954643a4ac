import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { ON_FILL } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

import { FONT_FAMILY } from './font';

const variants = StyleSheet.create({
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.7 },
  heading: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 21, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  subheading: { fontSize: 17, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  medium: { fontSize: 15, lineHeight: 22, fontWeight: '500', letterSpacing: 0 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400', letterSpacing: 0 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caps: { fontSize: 12, lineHeight: 18, fontWeight: '600', letterSpacing: 0.7, textTransform: 'uppercase' },
  fine: { fontSize: 12, lineHeight: 16, fontWeight: '500', letterSpacing: 0 },
});

const extras = StyleSheet.create({
  font: { fontFamily: FONT_FAMILY },
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});

const useTones = themedStyles((theme) => ({
  text: { color: theme.text },
  supporting: { color: theme.supporting },
  faint: { color: theme.faint },
  tint: { color: theme.tint.text },
  good: { color: theme.good.text },
  warning: { color: theme.warning.text },
  danger: { color: theme.danger.text },
  onFill: { color: ON_FILL },
}));

export type Tone = keyof ReturnType<typeof useTones>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  /** An accent's `text`, in place of a tone. */
  color?: string;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
  tabular?: boolean;
  center?: boolean;
  /** Takes the room left in its row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  color,
  level,
  tabular,
  center,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        extras.font,
        variants[variant],
        tones[tone ?? (variant === 'fine' || variant === 'caps' ? 'faint' : 'text')],
        tabular && extras.tabular,
        center && extras.center,
        fill && extras.fill,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}
