import { useTransition, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { KeyNeeded, TurnedOffElsewhere } from '@/components/encryption/paused-sync';
import { Banner, Button, Card, Column, Divider, IconTile, ProgressBar, Row, Text } from '@/components/ui';
import { Fact } from '@/components/ui/fact';
import { SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useSync } from '@/context/sync';
import { useT, useTheme } from '@/hooks';
import { chooseFolder, disconnectFolder, reconnectFolder, syncNow } from '@/operations/sync';
import type { SyncFailure } from '@/sync/status';

import { headlineOf } from './headline';
import { useAgo } from './use-ago';

const WAITING = [
  { counted: 'waiting', icon: 'arrow-up-circle-outline', text: 'sync.waiting.changes' },
  { counted: 'arrivingFiles', icon: 'arrow-down-circle-outline', text: 'sync.waiting.files' },
  { counted: 'arrivingMedia', icon: 'image-outline', text: 'sync.waiting.media' },
  { counted: 'missingFiles', icon: 'build-outline', text: 'sync.waiting.missing' },
] as const;

function WayOut({ failure }: { failure: SyncFailure }): ReactNode {
  const t = useT();
  const app = useApp();
  if (failure === 'needsKey') return <KeyNeeded />;
  if (failure === 'turnedOff') return <TurnedOffElsewhere />;
  const special: Partial<Record<SyncFailure, { label: string; onPress(): void }>> = {
    permission: { label: t('sync.reconnect'), onPress: () => void reconnectFolder(app) },
    gone: { label: t('sync.choose'), onPress: () => void chooseFolder(app) },
  };
  const action = special[failure] ?? { label: t('common.tryAgain'), onPress: () => void syncNow(app) };
  return <Banner tone="danger" text={t(`sync.failure.${failure}.text`)} action={action} />;
}

function Waiting(): ReactNode {
  const t = useT();
  const state = useSync();
  const waiting = WAITING.filter(({ counted }) => state[counted] > 0);
  if (waiting.length > 0)
    return waiting.map(({ counted, icon, text }) => (
      <Fact key={counted} icon={icon} text={t(text, { count: state[counted] })} />
    ));
  const known = state.checkedAt !== null && !state.failure && state.newerFiles === 0;
  return known && <Fact icon="checkmark-circle-outline" text={t('sync.waiting.nothing')} />;
}

export function FolderCard(): ReactNode {
  const t = useT();
  const app = useApp();
  const ago = useAgo();
  const theme = useTheme();
  const state = useSync();
  const { wide } = useLayout();
  const [syncing, startSyncing] = useTransition();
  const { folderName, checkedAt, failure, progress, newerFiles } = state;
  const { title, icon, tone } = headlineOf(state);
  const checked = checkedAt !== null && !failure && t('sync.status.checked', { when: ago(checkedAt) });
  const buttonStyle = !wide && styles.shared;

  return (
    <Column gap="sm">
      <Card>
        <Row gap="md">
          <IconTile icon={icon} color={theme[tone].graphic} size={SPACE.huge} />
          <Column fill>
            <Text variant="subheading" level={2} aria-live="polite">
              {t(title)}
            </Text>
            <Text variant="small" tone="supporting">
              {[folderName, checked].filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
        {failure && <WayOut failure={failure} />}
        {newerFiles > 0 && <Banner tone="warning" text={t('sync.newer.text', { count: newerFiles })} />}
        {progress ? (
          <>
            <ProgressBar label={t(title)} share={progress.share} />
            <Fact icon="time-outline" text={t('sync.status.usable')} />
          </>
        ) : (
          <Waiting />
        )}
        <Divider />
        <Row gap="sm" wrap>
          <Button
            icon="sync"
            label={t('sync.now')}
            busy={syncing}
            onPress={() => startSyncing(async () => void (await syncNow(app)))}
            style={buttonStyle}
          />
          <Button
            kind="outlined"
            label={t('sync.disconnect.action')}
            onPress={() => void disconnectFolder(app)}
            style={buttonStyle}
          />
        </Row>
      </Card>
      <Text variant="fine">{t('sync.status.uploads')}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ shared: { flexGrow: 1 } });
