import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { Layer } from '@/components/ui/layer';
import { ON_FILL, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { useT } from '@/hooks';
import type { Attachment } from '@/lib/attachments/extras';

import { PhotoStage } from './photo-stage';

// Photos are seen against the dark in both modes.
const GROUND = '#05080f';
const BUTTON = '#ffffff24';

interface PhotoViewerProps {
  photos: readonly Attachment[];
  index: number;
  onShow(index: number): void;
  onClose(): void;
}

function RoundButton({ icon, ...press }: { icon: IconName; label: string; onPress(): void }): ReactNode {
  return (
    <Touchable {...press} pressedScale={0.9} style={styles.button}>
      <Icon name={icon} size={22} color={ON_FILL} />
    </Touchable>
  );
}

/** One photo across the whole window. Swipes, arrow keys and buttons lead to the others. */
function PhotoViewer({ photos, index, onShow, onClose }: PhotoViewerProps): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const { id, mediaHash } = photos[index];
  const title = t('attachments.photoOf', { number: index + 1, total: photos.length });
  const step = (by: number): void => {
    setZoomed(false);
    onShow((index + by + photos.length) % photos.length);
  };

  const stepWithArrows = ({ key }: KeyboardEvent<HTMLElement>): void => {
    if (key === 'ArrowLeft' || key === 'ArrowRight') step(key === 'ArrowLeft' ? -1 : 1);
  };

  return (
    <Layer label={title} onClose={onClose} onKey={stepWithArrows}>
      <View style={[styles.ground, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row gap="md" style={styles.bar}>
          <Text variant="strong" tone="onFill" aria-live="polite" fill>
            {title}
          </Text>
          <RoundButton
            icon={zoomed ? 'contract' : 'expand'}
            label={t(zoomed ? 'attachments.zoomOut' : 'attachments.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <PhotoStage key={id} hash={mediaHash} zoomed={zoomed} onTap={() => setZoomed(!zoomed)} onSwipe={step} />
        <Row gap="xl" style={styles.bar}>
          {photos.length > 1 && (
            <>
              <RoundButton icon="chevron-back" label={t('attachments.previous')} onPress={() => step(-1)} />
              <RoundButton icon="chevron-forward" label={t('attachments.next')} onPress={() => step(1)} />
            </>
          )}
        </Row>
      </View>
    </Layer>
  );
}

/** Gives the viewer to draw, and a function that opens it on one of the photos. */
export function usePhotoViewer(photos: readonly Attachment[]): [viewer: ReactNode, view: (index: number) => void] {
  const [viewed, setViewed] = useState<number>();
  const viewer = viewed !== undefined && photos.length > 0 && (
    <PhotoViewer
      photos={photos}
      index={Math.min(viewed, photos.length - 1)}
      onShow={setViewed}
      onClose={() => setViewed(undefined)}
    />
  );
  return [viewer, setViewed];
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: GROUND },
  bar: { justifyContent: 'center', minHeight: TOUCH_TARGET + 2 * SPACE.md, paddingHorizontal: SPACE.lg },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: BUTTON,
  },
});
