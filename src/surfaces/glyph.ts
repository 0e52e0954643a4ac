import Ionicons from '@expo/vector-icons/Ionicons';

import { knownIcon } from '@/components/ui/icon';

/** The character of the icon font that a name stands for. */
export const glyph = (name: string): string => String.fromCodePoint(Number(Ionicons.glyphMap[knownIcon(name)]));
