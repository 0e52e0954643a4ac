import { Children, type ReactNode } from 'react';
import { Platform, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { MOST_GROWTH, textSize } from '@/constants/text-size';
import { ON_FILL } from '@/constants/tokens';
import { themedStyles } from '@/hooks';
import { factsInOrder } from '@/lib/text/direction';
import { capped, MAX_LABEL_LENGTH } from '@/lib/text/letters';
import { MAX_TEXT_LENGTH } from '@/lib/text/names';

import { FONT_FAMILY } from './font';
import { textBox } from './primitives';

/** Large styles grow less with the system's text size, as the system's own do. */
const GROWTH: Partial<Record<string, number>> = { figure: 1.3, heading: 1.4, title: 1.6, subheading: 1.8 };

const variants = StyleSheet.create({
  figure: { ...textSize(34, 40, GROWTH.figure), fontWeight: '700', letterSpacing: -0.7 },
  heading: { ...textSize(26, 32, GROWTH.heading), fontWeight: '700', letterSpacing: -0.4 },
  title: { ...textSize(21, 28, GROWTH.title), fontWeight: '700', letterSpacing: -0.3 },
  subheading: { ...textSize(17, 24, GROWTH.subheading), fontWeight: '600', letterSpacing: -0.2 },
  strong: { ...textSize(15, 22), fontWeight: '600' },
  medium: { ...textSize(15, 22), fontWeight: '500', letterSpacing: 0 },
  body: { ...textSize(15, 22), fontWeight: '400', letterSpacing: 0 },
  label: { ...textSize(13, 18), fontWeight: '600' },
  small: { ...textSize(13, 18), fontWeight: '400' },
  caps: { ...textSize(12, 18), fontWeight: '600', letterSpacing: 0.7, textTransform: 'uppercase' },
  fine: { ...textSize(12, 16), fontWeight: '500', letterSpacing: 0 },
});

const extras = StyleSheet.create({
  // Text is always aligned left, so that a right-to-left name stays beside its icon.
  font: { fontFamily: FONT_FAMILY, textAlign: 'left' },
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
  /** Overrides the tone. Pass an accent's `text` colour, which has enough contrast. */
  color?: string;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
  tabular?: boolean;
  center?: boolean;
  /** Takes the room left in its row. */
  fill?: boolean;
}

/** Layout takes time for every character, even those that `numberOfLines` hides. */
function shortened(children: ReactNode, length: number): ReactNode {
  if (typeof children === 'string') return capped(children, length);
  const isTooLong = (child: ReactNode): boolean => typeof child === 'string' && child.length > length;
  if (!Array.isArray(children) || !children.some(isTooLong)) return children;
  return Children.map(children, (child: ReactNode) => shortened(child, length));
}

/** Keeps "4,50 €" and "7:30 PM" on one line. */
const withFiguresWhole = (text: string): string =>
  text.replace(/(\d) (?=[$\u20ac£]|[AP]M\b|[ap]\.\s?m\.)/g, '$1\u00a0');

export function Text({
  variant = 'body',
  tone,
  color,
  level,
  tabular,
  center,
  fill,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const tones = useTones();
  const content = shortened(children, props.numberOfLines ? MAX_LABEL_LENGTH : MAX_TEXT_LENGTH);
  return textBox({
    ...(level && { role: 'heading', 'aria-level': level }),
    maxFontSizeMultiplier: GROWTH[variant] ?? MOST_GROWTH,
    // On a phone only views understand `aria-live`.
    ...(Platform.OS === 'android' && props['aria-live'] === 'polite' && { accessibilityLiveRegion: 'polite' }),
    ...props,
    style: [
      extras.font,
      variants[variant],
      tones[tone ?? (variant === 'fine' || variant === 'caps' ? 'faint' : 'text')],
      tabular && extras.tabular,
      center && extras.center,
      fill && extras.fill,
      color !== undefined && { color },
      style,
    ],
    children: typeof content === 'string' ? factsInOrder(withFiguresWhole(content)) : content,
  });
}
