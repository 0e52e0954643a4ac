import Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

/** A stored icon name can come from a later release. */
export const knownIcon = (name: string): IconName =>
  Object.hasOwn(Ionicons.glyphMap, name) ? (name as IconName) : 'ellipse';

/** The character of the icon font that a name stands for. */
export const glyph = (name: string): string => String.fromCodePoint(Number(Ionicons.glyphMap[knownIcon(name)]));
