import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';

import { Button } from '@/components/ui';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { notify, notifyFailure } from '@/context/notices';
import { usePictureOrder, type PictureOrder } from '@/context/pictures';
import { themedStyles, useCalendar, useT } from '@/hooks';
import { fileName } from '@/lib/files/file-name';
import { isoDate } from '@/lib/time/days';

import { PictureStage, type Shot } from './picture-stage';

interface TitledShot extends Shot {
  title: string;
}

/** Makes the image that was ordered and hands it over. */
export function PictureHost(): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { files, viewImage } = useServices();
  const { today } = useCalendar();
  const { order } = usePictureOrder();
  const [preview, setPreview] = useState<TitledShot>();

  const save = async ({ title, bytes }: TitledShot): Promise<void> => {
    setPreview(undefined);
    const name = fileName(`${title} ${isoDate(today)}`, 'png');
    await files.handOver({ name, mimeType: 'image/png', bytes }).catch(notifyFailure);
  };

  const copy = async (shot: TitledShot): Promise<void> => {
    setPreview(undefined);
    const saveInstead = { label: t('common.save'), run: () => void save(shot) };
    await viewImage.copy?.(shot).then(
      () => notify({ text: t('dashboard.image.copied') }),
      () => notify({ text: t('dashboard.image.copyRefused'), failure: true, action: saveInstead }),
    );
  };

  const deliver = ({ picture, use }: PictureOrder, shot: Promise<Shot>): void => {
    const handOver = { copy, save, offer: setPreview }[use];
    void shot
      .finally(() => usePictureOrder.setState({ order: null }))
      .then((made) => handOver({ ...made, title: picture.title }), notifyFailure);
  };

  return (
    <>
      {order && <PictureStage picture={order.picture} onShot={(shot) => deliver(order, shot)} />}
      {preview && (
        <Sheet
          title={t('dashboard.image.share')}
          width={640}
          onClose={() => setPreview(undefined)}
          onSubmit={() => save(preview)}
          footer={
            <>
              {viewImage.copy && (
                <Button icon="copy-outline" label={t('dashboard.image.copy')} onPress={() => copy(preview)} />
              )}
              <Button
                kind="main"
                icon={viewImage.copy ? 'download-outline' : 'share-outline'}
                label={t(viewImage.copy ? 'dashboard.image.save' : 'dashboard.image.share')}
                dataSet={{ autofocus: true }}
                onPress={() => save(preview)}
              />
            </>
          }
        >
          {/* The keyboard can scroll a tall picture only if it can reach it. */}
          <View tabIndex={0}>
            <Image
              source={{ uri: preview.uri }}
              aria-label={t('dashboard.image.preview', { title: preview.title })}
              style={[styles.preview, { aspectRatio: preview.aspectRatio }]}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  preview: { width: '100%', borderRadius: RADIUS.card, borderWidth: 1, borderColor: theme.line },
}));
