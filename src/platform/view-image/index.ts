import { File } from 'expo-file-system';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewImage } from './types';

export const viewImage: ViewImage = {
  async capture(view) {
    // iOS's usual way gives a blank for a view that is much taller than the screen.
    const uri = await captureRef(view as View, { useRenderInContext: true });
    return { uri, bytes: await new File(uri.startsWith('file:') ? uri : `file://${uri}`).bytes() };
  },
  copy: null,
};
