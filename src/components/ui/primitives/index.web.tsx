import './primitives.css';

import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';

import { classNamed, element } from './element.web';
import type { BoxProps } from './types';

// In the browser each View and Text runs a dozen hooks for measuring and touches. Most need none, and become elements.
const NEEDS_NO_HOOKS =
  /^(style|children|ref|id|role|dataSet|tabIndex|aria-.*|on(Mouse|Touch|Pointer|Key|Click|ContextMenu|Focus|Blur).*)$/;

function isPlain(props: object): boolean {
  for (const name in props) if (!NEEDS_NO_HOOKS.test(name)) return false;
  return true;
}

const [BOX, TEXT, ONE_LINE, FEW_LINES] = ['box', 'text', 'one-line', 'few-lines'].map(classNamed);

// Only a phone's screen reader takes notice of `accessible`.
export function box({ accessible, ...props }: BoxProps): ReactNode {
  return isPlain(props) ? element(props, BOX) : <View {...props} />;
}

export function textBox(props: TextProps): ReactNode {
  const { numberOfLines: lines = 0, selectable, allowFontScaling, maxFontSizeMultiplier, ...rest } = props;
  if (!isPlain(rest)) return <Text {...props} />;
  return element(rest, [
    TEXT,
    lines === 1 && ONE_LINE,
    lines > 1 && [FEW_LINES, { WebkitLineClamp: lines }],
    selectable !== undefined && (selectable ? styles.selectable : styles.unselectable),
  ]);
}

export { box as Box, textBox as TextBox };

const styles = StyleSheet.create({ selectable: { userSelect: 'text' }, unselectable: { userSelect: 'none' } });
