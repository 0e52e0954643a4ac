import type { ReactNode } from 'react';

import { Card, Mark, Segmented } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useT, useTheme } from '@/hooks';
import { BACKDROPS, ICON_COLORS, ICON_VARIANTS, iconOf, MODES, PRESETS, usesPreset } from '@/lib/theme/looks';
import { applyLook, applyPreset } from '@/operations/themes';

import { ColorChoice } from './color-choice';
import { Gallery } from './gallery';
import { Miniature } from './miniature';
import { SavedPresets } from './saved-presets';
import { TextureChoice } from './texture-choice';

const PRESET_NAMES = Object.keys(PRESETS) as (keyof typeof PRESETS)[];
const BACKDROP_NAMES = Object.keys(BACKDROPS) as (keyof typeof BACKDROPS)[];
const ICON_SIZE = 46;

export function ThemeSettings(): ReactNode {
  const t = useT();
  const app = useApp();
  const { look } = useTheme();
  const { wide, split } = useLayout();
  return (
    <>
      <Section title={t('themes.mode')}>
        <Segmented
          label={t('themes.mode')}
          choices={MODES.map((value) => ({ value, label: t(`themes.modes.${value}`) }))}
          value={look.mode}
          onChange={(mode) => applyLook(app, { mode })}
        />
      </Section>
      <Section title={t('themes.presets')}>
        <Card>
          <Gallery
            label={t('themes.presets')}
            columns={4}
            height={split ? 96 : 76}
            choices={PRESET_NAMES.map((value) => ({
              value,
              label: t(`themes.presetNames.${value}`),
              picture: <Miniature preset={PRESETS[value]} />,
            }))}
            value={PRESET_NAMES.find((name) => usesPreset(look, PRESETS[name]))}
            onChange={(name) => applyPreset(app, PRESETS[name])}
          />
        </Card>
      </Section>
      <Section title={t('themes.colors')} note={t('themes.colorsNote')}>
        <Card>
          <ColorChoice
            label={t('themes.tint')}
            otherLabel={t('themes.otherTint')}
            value={look.tint}
            onChange={(tint) => applyLook(app, { tint })}
          />
          <ColorChoice
            label={t('themes.backdrop')}
            otherLabel={t('themes.otherBackdrop')}
            choices={BACKDROP_NAMES.map((name) => ({ value: BACKDROPS[name], label: t(`themes.backdrops.${name}`) }))}
            value={look.backdrop}
            onChange={(backdrop) => applyLook(app, { backdrop })}
          />
        </Card>
      </Section>
      <TextureChoice />
      <Section title={t('themes.icon')} note={t(`themes.iconNotes.${app.services.device.platform}`)}>
        <Card>
          <Gallery
            label={t('themes.icon')}
            columns={wide ? 6 : 3}
            width={ICON_SIZE}
            height={ICON_SIZE}
            choices={ICON_VARIANTS.map((value) => ({
              value,
              label: t(`themes.icons.${value}`),
              picture: <Mark size={ICON_SIZE} color={ICON_COLORS[value]} />,
            }))}
            value={iconOf(look)}
            onChange={(iconVariant) => applyLook(app, { iconVariant })}
          />
        </Card>
      </Section>
      <SavedPresets />
    </>
  );
}
