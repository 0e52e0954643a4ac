'use no memo';

import { Children, type JSX } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';

import type { Size } from '@/lib/charts/model';
import type { Frame } from '@/lib/surfaces/snapshot';
import { svgOf } from '@/lib/surfaces/svg';
import {
  WIDGET_PADDING,
  WIDGET_RADIUS,
  WIDGET_SIZES,
  type Box,
  type WidgetLayout,
  type WidgetNode,
} from '@/lib/surfaces/tree';

const LEAST_MEDIUM_WIDTH = 270;
const WHOLE = { width: 'match_parent', height: 'match_parent' } as const;

function pressOf({ link, log, label }: Pick<Box, 'link' | 'log' | 'label'>): ClickActionProps {
  if (log) return { clickAction: 'LOG', clickActionData: { log: JSON.stringify(log) }, accessibilityLabel: label };
  return link ? { clickAction: 'OPEN_URI', clickActionData: { uri: link }, accessibilityLabel: label } : {};
}

function styleOf(box: Box, inRow: boolean): FlexWidgetStyle {
  const { type, grow, center, baseline } = box;
  return {
    flexDirection: type,
    flexGap: box.gap,
    flex: grow ? 1 : undefined,
    width: box.width ?? (inRow ? (grow ? 0 : 'wrap_content') : 'match_parent'),
    height: box.height ?? (grow && !inRow ? 0 : 'wrap_content'),
    justifyContent: center ? 'center' : 'flex-start',
    // A LinearLayout aligns the baselines of top-aligned children.
    alignItems: center || (type === 'row' && !baseline) ? 'center' : 'flex-start',
    backgroundColor: box.fill as HexColor | undefined,
    borderRadius: box.radius,
  };
}

function viewOf(node: WidgetNode, scale: number, inRow = false, key = 0): JSX.Element {
  switch (node.type) {
    case 'text':
    case 'icon': {
      const letters =
        node.type === 'icon'
          ? { fontFamily: 'Ionicons' }
          : ({ fontWeight: `${node.weight}`, textAlign: node.center ? 'center' : 'left' } as const);
      return (
        <TextWidget
          key={key}
          text={node.text}
          maxLines={(node.type === 'text' && node.lines) || 1}
          truncate={node.type === 'text' ? 'END' : undefined}
          allowFontScaling={false}
          style={{ fontSize: node.size, color: node.color as HexColor, ...letters }}
        />
      );
    }
    case 'drawing': {
      const size = { width: Math.floor(node.width * scale), height: Math.ceil(node.height * scale) };
      return <SvgWidget key={key} svg={svgOf(node, node)} style={size} />;
    }
    default:
      return (
        <FlexWidget key={key} style={styleOf(node, inRow)} {...pressOf(node)}>
          {node.children.map((child, index) => viewOf(child, scale, node.type === 'row', index))}
        </FlexWidget>
      );
  }
}

export function widgetView(layout: WidgetLayout, size: Size, scale: number): JSX.Element {
  const ground = {
    backgroundColor: layout.ground as HexColor,
    borderRadius: WIDGET_RADIUS,
    overflow: 'hidden',
  } as const;
  return (
    <OverlapWidget style={{ ...WHOLE, ...ground }} {...pressOf(layout)}>
      {layout.backdrop && <SvgWidget svg={svgOf(layout.backdrop, size)} style={WHOLE} />}
      <FlexWidget style={{ ...WHOLE, padding: WIDGET_PADDING }}>{viewOf(layout.content, scale)}</FlexWidget>
    </OverlapWidget>
  );
}

export interface ViewTree {
  type: string;
  props: unknown;
  children: ViewTree[];
}

/** Each of the library's components says which native view it is, and converts its own props for that. */
function treeOf({ type, props: { children, ...props } }: JSX.Element): ViewTree {
  const listed = Children.toArray(children);
  const spaced: JSX.Element[] = type.processChildren?.(props, listed) ?? listed;
  return { type: type.__name__, props: type.convertProps(props), children: spaced.flat().filter(Boolean).map(treeOf) };
}

/** A frame as Android's widget views, for a widget that the user has sized freely. */
export function androidViews(frame: Frame, size: Size): Record<'light' | 'dark', ViewTree> {
  const fitting = size.width >= LEAST_MEDIUM_WIDTH ? 'medium' : 'small';
  const share = (side: keyof Size): number =>
    (size[side] - 2 * WIDGET_PADDING) / (WIDGET_SIZES[fitting][side] - 2 * WIDGET_PADDING);
  const scale = Math.max(0, Math.min(share('width'), share('height')));
  const { light, dark } = frame[fitting];
  return { light: treeOf(widgetView(light, size, scale)), dark: treeOf(widgetView(dark, size, scale)) };
}
