import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/tokens';
import { toScreen, type Viewport } from '@/lib/map/camera';

const MARGIN = 200;
const SETTLE_MS = 90;

function isStale(drawn: Viewport, view: Viewport): boolean {
  const middle = toScreen(view, drawn);
  const drift = Math.max(Math.abs(middle.x - view.width / 2), Math.abs(middle.y - view.height / 2));
  const resized = drawn.width !== view.width || drawn.height !== view.height;
  return resized || drift > MARGIN || Math.abs(view.zoom - drawn.zoom) > 0.6;
}

interface MovingCanvasProps {
  view: Viewport;
  draw(view: Viewport): ReactNode;
}

function Drawing({ view, draw }: MovingCanvasProps): ReactNode {
  return draw({ ...view, width: view.width + 2 * MARGIN, height: view.height + 2 * MARGIN });
}

/** Draws slightly beyond the viewport, then pans and zooms that drawing with a cheap transform while the view moves. */
export function MovingCanvas({ view, draw }: MovingCanvasProps): ReactNode {
  const [drawn, setDrawn] = useState(view);
  if (isStale(drawn, view)) setDrawn(view);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(view), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [view]);

  const middle = toScreen(view, drawn);
  const transform = [
    { translateX: middle.x - view.width / 2 },
    { translateY: middle.y - view.height / 2 },
    { scale: 2 ** (view.zoom - drawn.zoom) },
  ];
  return (
    <View aria-hidden style={styles.window}>
      <View style={[styles.canvas, { transform }]}>
        <Drawing view={drawn} draw={draw} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: RADIUS.control, pointerEvents: 'none' },
  // Without a layer of its own, a browser paints the whole drawing again for each step.
  canvas: {
    position: 'absolute',
    top: -MARGIN,
    left: -MARGIN,
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
});
