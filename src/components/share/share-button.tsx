import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui';
import { orderPicture, usePictureOrder, type Picture } from '@/context/pictures';
import { useT } from '@/hooks';

export function ShareButton({ picture }: { picture: Picture }): ReactNode {
  const t = useT();
  const busy = usePictureOrder(({ order }) => order !== null);
  return (
    <IconButton
      icon={busy ? 'hourglass-outline' : 'share-outline'}
      label={t('dashboard.image.share')}
      aria-busy={busy}
      onPress={() => orderPicture(picture, 'offer')}
    />
  );
}
