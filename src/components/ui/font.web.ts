import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';

const face = new FontFace('Inter', `url("${Asset.fromModule(inter).uri}")`, { weight: '100 900' });
document.fonts.add(face);

export const loadFont = (): Promise<unknown> => face.load();

export const FONT_FAMILY: string | undefined = 'Inter, system-ui, sans-serif';
