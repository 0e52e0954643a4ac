import type { ReactNode } from 'react';

import { Button, Card, TexturePattern, TexturePicture } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { useApp, type App } from '@/context/app';
import { notifyFailure } from '@/context/notices';
import { useT, useTheme } from '@/hooks';
import { TEXTURES } from '@/lib/theme/looks';
import { storePhoto } from '@/operations/media';
import { applyLook } from '@/operations/themes';

import { Gallery } from './gallery';

// Stronger than on a page, so that a small sample can be made out.
const SAMPLE_OPACITY = 0.28;

async function choosePicture(app: App): Promise<void> {
  const [file] = await app.services.photos.pick(1);
  if (file) applyLook(app, { texture: null, mediaHash: await storePhoto(app.services, file) });
}

export function TextureChoice(): ReactNode {
  const t = useT();
  const app = useApp();
  const { texture, mediaHash } = useTheme().look;
  const choices = [
    { value: null, label: t('themes.textures.none'), picture: null },
    ...TEXTURES.map((value) => ({
      value,
      label: t(`themes.textures.${value}`),
      picture: <TexturePattern texture={value} opacity={SAMPLE_OPACITY} />,
    })),
    ...(mediaHash
      ? [
          {
            value: mediaHash,
            label: t('themes.textures.picture'),
            picture: <TexturePicture hash={mediaHash} opacity={1} />,
          },
        ]
      : []),
  ];
  return (
    <Section title={t('themes.texture')}>
      <Card>
        <Gallery<string | null>
          label={t('themes.texture')}
          columns={4}
          height={56}
          choices={choices}
          value={mediaHash ?? texture}
          onChange={(chosen) =>
            chosen !== (mediaHash ?? texture) && applyLook(app, { texture: chosen, mediaHash: null })
          }
        />
        <Button
          icon="image-outline"
          label={t('themes.choosePicture')}
          onPress={() => void choosePicture(app).catch(notifyFailure)}
        />
      </Card>
    </Section>
  );
}
