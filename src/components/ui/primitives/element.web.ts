import { createElement, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { unstable_createElement as createStyled } from 'react-native-web';

import { remembering } from '@/lib/collections/remembering';

type Styled = Pick<ViewProps, 'role' | 'dataSet'> & {
  style?: unknown;
  'aria-level'?: number;
  'aria-disabled'?: boolean;
};

export const classNamed = (name: string): object => ({ $$css: true, [name]: name });

const numbers = new WeakMap<object, number>();
const numberOfContent = remembering<number>();
let lastNumber = 0;

/** Styles that hold the same get the same number, so one that is written inline is known when it comes again. */
function numberOf(style: object): number {
  let number = numbers.get(style);
  if (!number) numbers.set(style, (number = numberOfContent(JSON.stringify(style), () => ++lastNumber)));
  return number;
}

function keyOf(style: unknown): string {
  if (!style) return '';
  if (!Array.isArray(style)) return `${numberOf(style)} `;
  let key = '';
  for (const part of style) key += keyOf(part);
  return key;
}

// A screen repeats a few looks hundreds of times, so react-native-web works out the tag and classes of each only once.
const modelOf = remembering<ReactElement<object>>();

/** A DOM element with React Native's style, role and data. Its other props must already be the DOM's. */
export function element({ style, role, dataSet, ...props }: Styled, own: object): ReactElement {
  const { 'aria-level': level, 'aria-disabled': disabled } = props;
  const model = modelOf(`${keyOf(own)}${keyOf(style)}/${keyOf(dataSet)}/${role}/${level}/${disabled}`, () =>
    createStyled('div', { style: [own, style], role, dataSet, 'aria-level': level, 'aria-disabled': disabled }),
  );
  return createElement(model.type, { ...model.props, ...props });
}
