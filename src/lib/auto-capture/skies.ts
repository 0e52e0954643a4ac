export const SKIES = ['clear', 'partlyCloudy', 'cloudy', 'fog', 'rain', 'snow', 'storm'] as const;
export type Sky = (typeof SKIES)[number];

/** A stored symbol can come from a later release. */
export const knownSky = (symbol: string | null): Sky | undefined => SKIES.find((sky) => sky === symbol);

// The first match counts, so that "thunderstorm with rain" is a storm.
const WORDS: [Sky, RegExp][] = [
  ['storm', /thunder|lightning|tormenta/i],
  ['snow', /snow|sleet|blizzard|hail|nieve|nevad|granizo/i],
  ['rain', /rain|drizzle|shower|pouring|lluvi|llovizna|chubasco/i],
  ['fog', /fog|mist|haze|niebla|neblina|bruma/i],
  ['partlyCloudy', /partly|few clouds|scattered|parcial|poco nub|algo de nub|dispersas/i],
  ['cloudy', /cloud|overcast|nub|cubierto/i],
  ['clear', /clear|sunny|fair|despejado|soleado|claro/i],
];

// Each sky with the last of its WMO weather codes.
const CODES: [Sky | null, number][] = [
  ['clear', 1],
  ['partlyCloudy', 2],
  ['cloudy', 3],
  [null, 39],
  ['fog', 49],
  ['rain', 69],
  ['snow', 79],
  ['rain', 82],
  ['snow', 90],
  ['storm', 99],
];

/** Parses weather conditions from English or Spanish words or a WMO code. Returns null for anything else. */
export function readSky(given: unknown): Sky | null {
  if (typeof given !== 'string' && typeof given !== 'number') return null;
  const text = String(given).trim();
  const found = /^\d+$/.test(text)
    ? CODES.find(([, last]) => Number(text) <= last)
    : WORDS.find(([, words]) => words.test(text));
  return found?.[0] ?? null;
}
