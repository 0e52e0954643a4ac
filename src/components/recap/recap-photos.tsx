import type { ReactNode } from 'react';

import { Photo } from '@/components/attachments/photo';
import { usePhotoViewer } from '@/components/attachments/photo-viewer';
import { Row, Touchable } from '@/components/ui';
import { RADIUS } from '@/constants/tokens';
import { themedStyles, useT } from '@/hooks';
import type { Recap } from '@/lib/recap';

export function RecapPhotos({ photos }: Pick<Recap, 'photos'>): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [viewer, view] = usePhotoViewer(photos);
  return (
    <Row wrap gap="sm">
      {photos.map(({ id, mediaHash }, index) => (
        <Touchable
          key={id}
          label={t('attachments.viewPhoto', { number: index + 1 })}
          onPress={() => view(index)}
          style={styles.photo}
        >
          <Photo hash={mediaHash} />
        </Touchable>
      ))}
      {viewer}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  photo: {
    flexGrow: 1,
    flexBasis: '30%',
    maxWidth: '33%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: theme.inset,
  },
}));
