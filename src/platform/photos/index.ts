import { requireOptionalNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { PHOTO_QUALITY } from '@/lib/attachments/content';
import { incomingFromUri } from '@/platform/file-picker/from-uri';
import type { IncomingFile } from '@/platform/file-picker/types';
import { takeFile } from '@/platform/media/take-file';
import { expoPermission } from '@/platform/permissions/expo-permission';

import type { Photos } from './types';

const filesOf = ({ assets }: ImagePickerResult): IncomingFile[] =>
  assets?.map(({ uri, fileName, mimeType }) => incomingFromUri(uri, fileName ?? undefined, mimeType)) ?? [];

// This native module is needed only on Android.
const opaqueJpeg = requireOptionalNativeModule<{
  encode(image: ImageRef, percent: number): Promise<Uint8Array>;
}>('OpaqueJpeg');

async function jpegOf(image: ImageRef): Promise<Uint8Array> {
  if (opaqueJpeg) return opaqueJpeg.encode(image, Math.round(PHOTO_QUALITY * 100));
  return takeFile((await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri);
}

export const photos: Photos = {
  camera: {
    permission: expoPermission(getCameraPermissionsAsync, requestCameraPermissionsAsync),
    take: async () => filesOf(await launchCameraAsync({ mediaTypes: 'images', quality: PHOTO_QUALITY })),
  },
  pick: async (most) =>
    filesOf(
      await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: most > 1, selectionLimit: most }),
    ),
  async redraw(picture, longestSide) {
    const original = new File(Paths.cache, randomUUID());
    original.create();
    try {
      original.write(picture);
      const drawing = ImageManipulator.manipulate(original.uri);
      const whole = await drawing.renderAsync();
      const { width, height } = whole;
      // Release it now, since a full-size photo takes 50 MB or more and garbage collection may come too late.
      whole.release();
      if (Math.max(width, height) > longestSide)
        drawing.resize(width > height ? { width: longestSide } : { height: longestSide });
      const image = await drawing.renderAsync();
      drawing.release();
      return await jpegOf(image).finally(() => image.release());
    } finally {
      original.delete();
    }
  },
};
