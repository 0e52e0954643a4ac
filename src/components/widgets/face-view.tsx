import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { FONT_FAMILY } from '@/components/ui/font';
import { SHADOW } from '@/constants/tokens';
import { svgOf } from '@/lib/surfaces/svg';
import {
  FACE_PADDING,
  FACE_RADIUS,
  FACE_SIZES,
  type Box,
  type Face,
  type FaceSize,
  type WidgetNode,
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
export function FaceView({ face, size, room }: { face: Face; size: FaceSize; room: number }): ReactNode {
  const sides = FACE_SIZES[size];
  const transform = [{ scale: Math.min(1, room / sides.width) }];
  return (
    <View accessible role="img" aria-label={face.label} style={[styles.lifted, sides, { transform }]}>
      <View aria-hidden style={[styles.face, { backgroundColor: face.ground }]}>
        {face.backdrop && (
          <View style={StyleSheet.absoluteFill}>
            <SvgXml xml={svgOf(face.backdrop, sides, FONT_FAMILY?.replaceAll('"', "'"))} />
          </View>
        )}
        <NodeView node={face.content} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lifted: { borderRadius: FACE_RADIUS, boxShadow: SHADOW.high },
  face: { flex: 1, padding: FACE_PADDING, borderRadius: FACE_RADIUS, overflow: 'hidden' },
  icon: { fontFamily: Ionicons.getFontFamily() },
  words: { fontFamily: FONT_FAMILY, flexShrink: 1 },
  center: { textAlign: 'center' },
});
