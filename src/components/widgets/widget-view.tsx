import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { FONT_FAMILY } from '@/components/ui/font';
import { SHADOW } from '@/constants/tokens';
import { svgOf } from '@/lib/surfaces/svg';
import {
  WIDGET_PADDING,
  WIDGET_RADIUS,
  WIDGET_SIZES,
  type Box,
  type WidgetLayout,
  type WidgetNode,
  type WidgetSize,
} from '@/lib/surfaces/tree';

const styleOf = ({ type, grow, center, baseline, gap, width, height, fill, radius }: Box): ViewStyle => ({
  flexDirection: type,
  flex: grow ? 1 : undefined,
  justifyContent: center ? 'center' : 'flex-start',
  alignItems: baseline ? 'baseline' : center || type === 'row' ? 'center' : 'stretch',
  gap,
  width,
  height,
  backgroundColor: fill,
  borderRadius: radius,
});

function NodeView({ node }: { node: WidgetNode }): ReactNode {
  if (node.type === 'drawing') return <SvgXml xml={svgOf(node, node)} />;
  if (node.type === 'icon') {
    return (
      <Text allowFontScaling={false} style={[styles.icon, { fontSize: node.size, color: node.color }]}>
        {node.text}
      </Text>
    );
  }
  if (node.type === 'text') {
    const { size, weight, color, center, lines = 1 } = node;
    return (
      <Text
        allowFontScaling={false}
        numberOfLines={lines}
        style={[styles.words, center && styles.center, { fontSize: size, fontWeight: weight, color }]}
      >
        {node.text}
      </Text>
    );
  }
  return (
    <View style={styleOf(node)}>
      {node.children.map((child, index) => (
        <NodeView key={index} node={child} />
      ))}
    </View>
  );
}

/** A picture of a widget, shrunk where `room` is narrower than it. */
export function WidgetView({
  layout,
  size,
  room,
}: {
  layout: WidgetLayout;
  size: WidgetSize;
  room: number;
}): ReactNode {
  const sides = WIDGET_SIZES[size];
  const transform = [{ scale: Math.min(1, room / sides.width) }];
  return (
    <View accessible role="img" aria-label={layout.label} style={[styles.lifted, sides, { transform }]}>
      <View aria-hidden style={[styles.layout, { backgroundColor: layout.ground }]}>
        {layout.backdrop && (
          <View style={StyleSheet.absoluteFill}>
            <SvgXml xml={svgOf(layout.backdrop, sides, FONT_FAMILY?.replaceAll('"', "'"))} />
          </View>
        )}
        <NodeView node={layout.content} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lifted: { borderRadius: WIDGET_RADIUS, boxShadow: SHADOW.high },
  layout: { flex: 1, padding: WIDGET_PADDING, borderRadius: WIDGET_RADIUS, overflow: 'hidden' },
  icon: { fontFamily: Ionicons.getFontFamily() },
  words: { fontFamily: FONT_FAMILY, flexShrink: 1 },
  center: { textAlign: 'center' },
});
