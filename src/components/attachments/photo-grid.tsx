import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, Row, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useT, useTheme } from '@/hooks';
import type { Attachment } from '@/lib/attachments/extras';

import { Photo } from './photo';
import { usePhotoViewer } from './photo-viewer';

const SIDE = 72;
const CROSS = 26;

interface PhotoGridProps {
  photos: readonly Attachment[];
  preparing: number;
  onRemove?(id: string): void;
}

export function PhotoGrid({ photos, preparing, onRemove }: PhotoGridProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const [viewer, view] = usePhotoViewer(photos);
  return (
    <Row gap="md" wrap style={styles.grid}>
      {photos.map(({ id, mediaHash }, index) => (
        <View key={id}>
          <Touchable
            label={t('attachments.viewPhoto', { number: index + 1 })}
            onPress={() => view(index)}
            style={styles.thumbnail}
          >
            <Photo hash={mediaHash} />
          </Touchable>
          {onRemove && (
            <Touchable
              tooltip
              label={t('attachments.remove.photo', { number: index + 1 })}
              hitSlop={SPACE.md}
              pressedScale={0.9}
              onPress={() => onRemove(id)}
              style={styles.cross}
            >
              <Icon name="close" size={14} color={theme.card} />
            </Touchable>
          )}
        </View>
      ))}
      {Array.from({ length: preparing }, (_, index) => (
        <ActivityIndicator
          key={index}
          aria-label={t('attachments.preparing')}
          color={theme.tint.graphic}
          style={styles.thumbnail}
        />
      ))}
      {viewer}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  thumbnail: {
    width: SIDE,
    height: SIDE,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.inset,
  },
  cross: {
    position: 'absolute',
    top: -SPACE.sm,
    right: -SPACE.sm,
    width: CROSS,
    height: CROSS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: theme.card,
    backgroundColor: theme.supporting,
  },
}));
