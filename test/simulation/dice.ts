import { randomLcg } from 'd3-random';

export type Dice = ReturnType<typeof diceFor>;

/** The only source of chance in a schedule, so that a seed replays it exactly. */
export function diceFor(seed: number) {
  // Neighbouring seeds would start alike, so they are spread first.
  const random = randomLcg(Math.imul(seed, 0x9e3779b1) >>> 0);
  const below = (limit: number) => Math.floor(random() * limit);
  return {
    below,
    chance: (probability: number) => random() < probability,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
    bytes: (count: number) => new Uint8Array(count).map(() => below(256)),
  };
}
