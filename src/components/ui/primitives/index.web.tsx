import './primitives.css';

import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextProps, type ViewProps } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';

// In the browser each View and Text runs a dozen hooks for measuring and touches. Most need none, and become elements.
const NEEDS_NO_HOOKS = /^(style|children|id|role|dataSet|aria-.*|onMouse.*)$/;
const isPlain = (props: object): boolean => Object.keys(props).every((name) => NEEDS_NO_HOOKS.test(name));

const classNamed = (name: string): object => ({ $$css: true, [name]: name });
const [BOX, TEXT, ONE_LINE, FEW_LINES] = ['box', 'text', 'one-line', 'few-lines'].map(classNamed);

export function Box(props: ViewProps): ReactNode {
  if (!isPlain(props)) return <View {...props} />;
  return createElement('div', { ...props, style: [BOX, props.style] });
}

export function TextBox(props: TextProps): ReactNode {
  const { numberOfLines: lines = 0, selectable, allowFontScaling, maxFontSizeMultiplier, style, ...rest } = props;
  if (!isPlain(rest)) return <Text {...props} />;
  return createElement('div', {
    ...rest,
    style: [
      TEXT,
      lines === 1 && ONE_LINE,
      lines > 1 && [FEW_LINES, { WebkitLineClamp: lines }],
      style,
      selectable !== undefined && (selectable ? styles.selectable : styles.unselectable),
    ],
  });
}

const styles = StyleSheet.create({ selectable: { userSelect: 'text' }, unselectable: { userSelect: 'none' } });
