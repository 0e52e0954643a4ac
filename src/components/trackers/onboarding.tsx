import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Chip, Column, Icon, Mark, Row, Text } from '@/components/ui';
import { NAMED_COLORS } from '@/constants/colors';
import { SPACE } from '@/constants/tokens';
import { grown, useLayout } from '@/context/layout';
import { themedStyles, useCatalog, useT, useTheme } from '@/hooks';
import { openNewTracker } from '@/operations/navigation';

const EXAMPLES = [
  { name: 'water', icon: 'water', color: NAMED_COLORS.sky },
  { name: 'sleep', icon: 'moon', color: NAMED_COLORS.indigo },
  { name: 'mood', icon: 'happy', color: NAMED_COLORS.teal },
  { name: 'meds', icon: 'medkit', color: NAMED_COLORS.green },
  { name: 'knitting', icon: 'color-wand', color: NAMED_COLORS.pink },
] as const;

/** The welcome that stands in for a tab's content until there is a tracker. */
export function Onboarding(): ReactNode {
  const t = useT();
  const styles = useStyles();
  const theme = useTheme();
  const catalog = useCatalog();
  const { wide } = useLayout();
  return (
    <Column gap={wide ? 'xxl' : 'xl'} style={styles.welcome}>
      <Column gap="sm" style={styles.centred}>
        <View style={styles.halo}>
          <Mark size={72} />
        </View>
        <Text variant={wide ? 'figure' : 'heading'} level={2} center>
          {t('trackers.welcome.promise')}
        </Text>
        <Text tone="supporting" center style={styles.words}>
          {t('trackers.welcome.text')}
        </Text>
      </Column>

      <Column gap="sm" style={styles.buttons}>
        <Button
          kind="main"
          size="large"
          icon="add"
          label={t('trackers.welcome.create')}
          onPress={() => openNewTracker(catalog)}
          style={styles.create}
        />
        <Button
          icon="library-outline"
          label={t('library.browse')}
          onPress={() => router.push('/library')}
          style={styles.create}
        />
        <Button kind="plain" label={t('trackers.welcome.returning')} onPress={() => router.push('/settings/sync')} />
      </Column>

      <Column gap="md" style={styles.centred}>
        <Text variant="caps" level={3} center>
          {t('trackers.welcome.examplesTitle')}
        </Text>
        <Row wrap gap="sm" style={styles.examples}>
          {EXAMPLES.map(({ name, icon, color }) => {
            const line = t(`trackers.welcome.examples.${name}`);
            const start = (): void => openNewTracker(catalog, line);
            return <Chip key={name} text={line} icon={icon} accent={theme.accent(color)} onPress={start} />;
          })}
        </Row>
      </Column>

      <Column gap="xs" style={[styles.centred, styles.buttons]}>
        <Icon name="lock-closed" size={16} color={theme.faint} />
        <Text variant="fine" center>
          {t('trackers.welcome.privacy')}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  centred: { alignItems: 'center', width: '100%' },
  halo: {
    margin: SPACE.xl,
    marginBottom: SPACE.xxl,
    borderRadius: 19,
    boxShadow: `0 0 0 10px ${theme.tint.wash}, 0 0 0 20px ${theme.tint.wash}77`,
  },
  words: { maxWidth: grown(400) },
  buttons: { width: '100%', maxWidth: grown(320) },
  create: { minHeight: 52 },
  examples: { justifyContent: 'center', width: '100%', maxWidth: grown(480) },
}));
