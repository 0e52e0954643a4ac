import { useId, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks';
import { useMediaUri } from '@/hooks/use-media-uri';
import { PHOTO_TYPE } from '@/lib/attachments/content';
import { TEXTURES, type Texture } from '@/lib/theme/looks';
import { PICTURE_OPACITY, TEXTURE_OPACITY } from '@/lib/theme/neutrals';

const TILES: Record<Texture, { width: number; height: number; stroke: number; path: string }> = {
  dots: { width: 16, height: 16, stroke: 3, path: 'M8 8h.01' },
  grid: { width: 20, height: 20, stroke: 1, path: 'M0 10.5h20M10.5 0v20' },
  linen: { width: 12, height: 12, stroke: 0.8, path: 'M1 2h4M1 4h4M8 1v4M10 1v4M2 7v4M4 7v4M7 8h4M7 10h4' },
  waves: { width: 40, height: 16, stroke: 1.2, path: 'M0 8q10-8 20 0t20 0' },
  crosses: { width: 40, height: 40, stroke: 1.5, path: 'M7 10h6M10 7v6M27 30h6M30 27v6' },
  notches: {
    width: 72,
    height: 60,
    stroke: 1.5,
    path: 'M12 15v7M16 13v9M20 11v11M24 9v13M9 20l18-6M48 45v7M52 43v9M56 41v11M60 39v13M45 50l18-6',
  },
};

/** Fills its parent. */
export function TexturePattern({ texture, opacity }: { texture: Texture; opacity: number }): ReactNode {
  const theme = useTheme();
  const id = `texture${useId().replace(/\W/g, '')}`;
  const { width, height, stroke, path } = TILES[texture];
  return (
    <View aria-hidden style={styles.cover}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={width} height={height} patternUnits="userSpaceOnUse">
            <Path
              d={path}
              fill="none"
              stroke={theme.text}
              strokeOpacity={opacity}
              strokeWidth={stroke}
              strokeLinecap="round"
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** Fills its parent, once the picture has reached this device. */
export function TexturePicture({ hash, opacity }: { hash: string; opacity: number }): ReactNode {
  const uri = useMediaUri(hash, PHOTO_TYPE);
  if (!uri) return null;
  return (
    <View aria-hidden style={[styles.cover, { opacity }]}>
      <Image source={{ uri }} alt="" style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function PageTexture(): ReactNode {
  const { look } = useTheme();
  if (look.mediaHash) return <TexturePicture hash={look.mediaHash} opacity={PICTURE_OPACITY} />;
  const texture = TEXTURES.find((name) => name === look.texture);
  return texture && <TexturePattern texture={texture} opacity={TEXTURE_OPACITY} />;
}

const styles = StyleSheet.create({ cover: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
