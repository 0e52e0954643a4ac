import { getDocumentAsync } from 'expo-document-picker';

import { PHOTO_QUALITY, PHOTO_TYPE } from '@/lib/attachments/content';
import { incomingFromBrowserFile } from '@/platform/file-picker/from-browser-file';

import type { Photos } from './types';

export const photos: Photos = {
  camera: null,
  async pick(most) {
    const { assets } = await getDocumentAsync({ type: 'image/*', multiple: most > 1, base64: false });
    return assets?.flatMap(({ file }) => (file ? [incomingFromBrowserFile(file)] : [])) ?? [];
  },
  async redraw(picture, longestSide) {
    const image = await createImageBitmap(new Blob([picture as Uint8Array<ArrayBuffer>]));
    const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
    const [width, height] = [image.width, image.height].map((side) => Math.max(1, Math.round(side * scale)));
    const canvas = new OffscreenCanvas(width, height);
    const drawing = canvas.getContext('2d')!;
    // JPEG has no transparency, which would otherwise turn black.
    drawing.fillStyle = 'white';
    drawing.fillRect(0, 0, width, height);
    drawing.imageSmoothingQuality = 'high';
    drawing.drawImage(image, 0, 0, width, height);
    image.close();
    const jpeg = await canvas.convertToBlob({ type: PHOTO_TYPE, quality: PHOTO_QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer());
  },
};
