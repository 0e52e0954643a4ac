import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { useSync } from '@/context/sync';
import { useCatalog, useT, useTheme } from '@/hooks';

import { headlineOf, type Headline } from './headline';
import { useAgo } from './use-ago';

interface Summary extends Pick<Headline, 'title' | 'icon'> {
  tone?: Headline['tone'];
  detail: string | null;
}

function useSummary(): Summary {
  const t = useT();
  const ago = useAgo();
  const state = useSync();
  const { supported } = useServices().syncFolders;
  const hasData = useCatalog().trackers.length > 0;
  const { folderName, failure, progress, setAside, devices, toReview } = state;

  if (folderName === null) {
    if (!supported)
      return { title: 'sync.status.atRisk', icon: 'cloud-offline-outline', detail: t('sync.status.unsupportedDetail') };
    return hasData
      ? { title: 'sync.status.atRisk', icon: 'folder-open', tone: 'warning', detail: t('sync.status.atRiskDetail') }
      : { title: 'sync.status.off', icon: 'cloud-outline', detail: t('sync.status.offDetail') };
  }

  const headline = headlineOf(state);
  if (progress) return { ...headline, detail: t('sync.status.percent', { percent: Math.floor(progress.share * 100) }) };
  if (failure) return { ...headline, detail: folderName };
  if (toReview > 0) return { ...headline, detail: t('conflicts.count', { count: toReview }) };
  if (setAside.length > 0) return { ...headline, detail: t('sync.setAside.count', { count: setAside.length }) };
  return { ...headline, detail: devices[0] ? `${devices[0].name} · ${ago(devices[0].changedAt)}` : folderName };
}

/** The sync status at the bottom of the sidebar. With no folder, it suggests one once the user has data. */
export function SyncStatus({ folded }: { folded?: boolean }): ReactNode {
  const t = useT();
  const theme = useTheme();
  const { title, icon, tone, detail } = useSummary();
  const needsUser = tone === 'danger' || tone === 'warning';
  return (
    <Touchable
      role="link"
      tooltip={folded}
      label={t('sync.status.label', { status: [t(title), detail].filter(Boolean).join(', ') })}
      onPress={() => router.navigate('/settings/sync')}
      style={[styles.status, folded && styles.folded, needsUser && { backgroundColor: theme[tone].wash }]}
    >
      <Icon name={icon} color={tone && theme[tone].graphic} />
      {!folded && (
        <Column fill>
          <Text variant="label">{t(title)}</Text>
          {detail !== null && (
            <Text variant="fine" tone={needsUser ? 'supporting' : 'faint'} numberOfLines={1}>
              {detail}
            </Text>
          )}
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm + 1,
    flexGrow: 1,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  folded: { justifyContent: 'center', paddingHorizontal: 0 },
});
