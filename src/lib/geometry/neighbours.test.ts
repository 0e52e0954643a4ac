import { expect, test } from 'vitest';

import { neighbour } from './neighbours';

const cell = (name, row, column, span = 1) => ({
  name,
  left: column * 100,
  right: (column + span) * 100 - 16,
  top: row * 100,
  bottom: row * 100 + 84,
});

// hero  hero  water knit
// bars  bars  line  line
// map
// mood  sleep steps run
const grid = [
  cell('line', 1, 2, 2),
  cell('knit', 0, 3),
  cell('hero', 0, 0, 2),
  cell('map', 2, 0),
  cell('water', 0, 2),
  cell('bars', 1, 0, 2),
  ...['mood', 'sleep', 'steps', 'run'].map((name, column) => cell(name, 3, column)),
];

test.each([
  ['hero', 'right', 'water'],
  ['water', 'left', 'hero'],
  ['knit', 'down', 'line'],
  ['line', 'up', 'water'],
  ['line', 'down', 'map'],
  ['knit', 'next', 'bars'],
  ['bars', 'previous', 'knit'],
  ['map', 'right', undefined],
  ['hero', 'up', undefined],
  ['hero', 'previous', undefined],
  ['run', 'next', undefined],
])('from %s, %s leads to %s', (from, direction, expected) => {
  expect(
    neighbour(
      grid,
      grid.find(({ name }) => name === from),
      direction,
    )?.name,
  ).toBe(expected);
});
