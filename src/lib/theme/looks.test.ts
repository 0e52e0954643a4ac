import { expect, test } from 'vitest';

import { DEFAULT_LOOK, MODES, PRESETS, usesPreset, withPreset } from './looks';

const dark = { ...DEFAULT_LOOK, mode: 'dark' } as const;

test.each(Object.entries(PRESETS))('the preset %s keeps Dark, and is then the only one in use', (_, preset) => {
  const look = withPreset(dark, preset);
  expect(look).toEqual({ ...preset, mode: 'dark' });
  expect(Object.values(PRESETS).filter((one) => usesPreset(look, one))).toEqual([preset]);
});

test.each(MODES)('from %s, only a preset that is made for light or dark changes the appearance', (mode) => {
  const look = { ...DEFAULT_LOOK, mode };
  expect(withPreset(look, PRESETS.meadow).mode).toBe(mode);
  expect(withPreset(look, PRESETS.midnight).mode).toBe('dark');
  expect(withPreset(look, { ...PRESETS.meadow, mode: 'light' }).mode).toBe('light');
});
