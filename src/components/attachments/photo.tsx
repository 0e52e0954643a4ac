import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text } from '@/components/ui';
import { textSize } from '@/constants/text-size';
import { ON_FILL } from '@/constants/tokens';
import { useHoldPicture } from '@/context/pictures';
import { useT } from '@/hooks';
import { useMediaUri } from '@/hooks/use-media-uri';
import { PHOTO_TYPE } from '@/lib/attachments/content';

const FITS_THUMBNAIL = { maxFontSizeMultiplier: 1.1, style: textSize(12, 16, 1.1) };

/** Fills its parent with a photo or the reason it can't be shown. `whole` is the uncropped style for the viewer. */
export function Photo({ hash, whole }: { hash: string | null; whole?: boolean }): ReactNode {
  const t = useT();
  const uri = useMediaUri(hash ?? '', PHOTO_TYPE);
  const [damaged, setDamaged] = useState(false);
  const [loaded, setLoaded] = useState(false);
  useHoldPicture(uri === undefined || (uri !== null && !loaded && !damaged));
  if (uri === undefined) return null;
  if (uri && !damaged) {
    return (
      <Image
        source={uri}
        accessibilityLabel={t('attachments.photo')}
        contentFit={whole ? 'contain' : 'cover'}
        allowDownscaling={!whole}
        // A copy in the disk cache would outlive Erase.
        cachePolicy="memory"
        loading="eager"
        onLoad={() => setLoaded(true)}
        onError={() => setDamaged(true)}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  const color = whole ? ON_FILL : undefined;
  return (
    <Column fill gap="xs" style={styles.absent}>
      <Icon name={damaged ? 'alert-circle-outline' : 'cloud-download-outline'} size={whole ? 40 : 20} color={color} />
      <Text variant={whole ? 'body' : 'fine'} color={color} center {...(!whole && FITS_THUMBNAIL)}>
        {t(damaged ? 'attachments.damaged' : whole ? 'attachments.arrivingLong' : 'attachments.arriving')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  absent: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', maxWidth: 280 },
});
