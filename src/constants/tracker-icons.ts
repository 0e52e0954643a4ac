import type { IconName } from './icons';

/** The icons offered for a tracker. The editor shows the rest of the chosen icon's family as quick picks. */
export const ICON_FAMILIES = [
  ['analytics', 'checkmark-circle', 'star', 'list', 'flag'],
  ['water', 'cafe', 'pint', 'beer', 'wine'],
  ['nutrition', 'restaurant', 'fast-food', 'ice-cream', 'egg'],
  ['scale', 'resize', 'body', 'heart', 'pulse'],
  ['medkit', 'bandage', 'thermometer', 'flask', 'ban'],
  ['moon', 'bed', 'cloudy-night', 'time', 'timer'],
  ['happy', 'flash', 'sparkles', 'flower', 'bulb'],
  ['footsteps', 'walk', 'bicycle', 'barbell', 'flame'],
  ['football', 'tennisball', 'basketball', 'golf', 'trophy'],
  ['book', 'pencil', 'journal', 'school', 'language'],
  ['color-wand', 'cut', 'color-palette', 'shirt', 'hammer'],
  ['musical-notes', 'headset', 'film', 'game-controller', 'camera'],
  ['briefcase', 'calendar', 'code-slash', 'phone-portrait', 'wifi'],
  ['people', 'chatbubbles', 'call', 'mail', 'balloon'],
  ['wallet', 'cash', 'cart', 'pricetag', 'trending-up'],
  ['home', 'trash', 'gift', 'leaf', 'rose'],
  ['car', 'speedometer', 'bus', 'airplane', 'boat'],
  ['sunny', 'rainy', 'thunderstorm', 'snow', 'earth'],
  ['paw', 'fish', 'eye', 'trail-sign', 'map'],
] as const satisfies IconName[][];

export type TrackerIcon = (typeof ICON_FAMILIES)[number][number];
