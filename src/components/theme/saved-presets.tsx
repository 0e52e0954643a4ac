import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { deletePreset, namePreset, savedPresets } from '@/actions/themes';
import { Button, Card, Column, FailureBanner, IconButton, Row, Text, Touchable } from '@/components/ui';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { themedStyles, useCatalog, useT, useTheme } from '@/hooks';
import { useSave } from '@/hooks/use-save';
import type { Stored } from '@/lib/records';
import { usesPreset } from '@/lib/theme/looks';
import { perform } from '@/operations/perform';
import { applyPreset } from '@/operations/themes';

import { Miniature } from './miniature';

type Preset = Stored<'theme'>;

function NameSheet({ preset, onClose }: { preset: Preset | undefined; onClose(): void }): ReactNode {
  const t = useT();
  const { save, errors, failure } = useSave();
  const [name, setName] = useState(preset?.name ?? '');
  const step = preset ? 'themes.preset.renameTitle' : 'themes.preset.saveTitle';
  const submit = (): void => save({ name: { key: step }, write: (tx) => namePreset(tx, name, preset?.id) }, onClose);
  return (
    <Sheet
      title={preset ? t('themes.preset.rename', { name: preset.name }) : t('themes.preset.save')}
      width={400}
      onClose={onClose}
      onSubmit={submit}
      footer={<Button kind="main" icon="checkmark" label={t('common.save')} onPress={submit} />}
    >
      <TextField
        label={t('themes.preset.name')}
        placeholder={t('themes.preset.example')}
        autoFocus
        value={name}
        error={errors.name}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <FailureBanner failure={failure} />
    </Sheet>
  );
}

function PresetRow({ preset, onRename }: { preset: Preset; onRename(): void }): ReactNode {
  const t = useT();
  const app = useApp();
  const styles = useStyles();
  const inUse = usesPreset(useTheme().look, preset);
  const { id, name } = preset;
  const remove = (): void =>
    void perform(app, {
      name: { key: 'themes.preset.deleteStep' },
      write: (tx) => deletePreset(tx, id),
      notice: () => t('themes.preset.deleted', { name }),
    });
  return (
    <Row>
      <Touchable
        label={t('themes.preset.use', { name })}
        aria-pressed={inUse}
        pressedScale={0.985}
        onPress={() => applyPreset(app, preset)}
        style={styles.use}
      >
        <View style={styles.miniature}>
          <Miniature preset={preset} />
        </View>
        <Column fill>
          <Text variant="strong">{name}</Text>
          {inUse && (
            <Text variant="fine" tone="tint">
              {t('themes.preset.inUse')}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton icon="create-outline" label={t('themes.preset.rename', { name })} onPress={onRename} />
      <IconButton icon="trash-outline" label={t('themes.preset.delete', { name })} onPress={remove} />
    </Row>
  );
}

export function SavedPresets(): ReactNode {
  const t = useT();
  const presets = savedPresets(useCatalog());
  const [naming, setNaming] = useState<{ preset?: Preset }>();
  return (
    <Section title={t('themes.yours')}>
      <Card>
        {presets.length === 0 && (
          <Text variant="small" tone="supporting">
            {t('themes.preset.none')}
          </Text>
        )}
        {presets.map((preset) => (
          <PresetRow key={preset.id} preset={preset} onRename={() => setNaming({ preset })} />
        ))}
        <Button icon="bookmark-outline" label={t('themes.preset.save')} onPress={() => setNaming({})} />
      </Card>
      {naming && <NameSheet preset={naming.preset} onClose={() => setNaming(undefined)} />}
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  use: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, borderRadius: RADIUS.control },
  miniature: {
    width: 60,
    height: 52,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.line,
  },
}));
