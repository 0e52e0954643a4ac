import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Boundary } from '@/components/ui';
import { useApp } from '@/context/app';
import { PictureContext, type Picture } from '@/context/pictures';
import type { Store } from '@/db/store';
import type { Png } from '@/platform/view-image/types';

import { PictureFrame } from './picture-frame';

export interface Shot extends Png {
  aspectRatio: number;
}

// A view measures itself, asks for its data, and may then ask for more. Each step takes one round.
const QUIET_ROUNDS = 6;

async function untilDrawn(store: Store, holds: ReadonlySet<symbol>): Promise<void> {
  for (let quiet = 0; quiet < QUIET_ROUNDS; quiet = holds.size === 0 ? quiet + 1 : 0) {
    await store.read(async () => undefined);
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }
}

/** Draws a picture outside the window, and captures it once its data is in. */
export function PictureStage({ picture, onShot }: { picture: Picture; onShot(shot: Promise<Shot>): void }): ReactNode {
  const { store, services } = useApp();
  const [holds] = useState(() => new Set<symbol>());
  const frame = useRef<View>(null);
  const aspectRatio = useRef(1);

  const shoot = async (): Promise<Shot> => {
    await untilDrawn(store, holds);
    return { ...(await services.viewImage.capture(frame.current!)), aspectRatio: aspectRatio.current };
  };
  const start = useEffectEvent(() => onShot(shoot()));
  useEffect(() => start(), []);

  return (
    <View aria-hidden style={styles.outside}>
      <PictureContext value={holds}>
        <PictureFrame
          ref={frame}
          picture={{ ...picture, content: <Boundary>{picture.content}</Boundary> }}
          onLayout={({ nativeEvent: { layout } }) => {
            aspectRatio.current = layout.width / layout.height;
          }}
        />
      </PictureContext>
    </View>
  );
}

const styles = StyleSheet.create({ outside: { position: 'absolute', top: 0, left: -10_000, pointerEvents: 'none' } });
