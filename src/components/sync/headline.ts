import type { IconName } from '@/constants/icons';
import type { MessageKey } from '@/lib/text/problem';
import type { SyncState } from '@/sync/status';

export interface Headline {
  title: MessageKey;
  icon: IconName;
  tone: 'tint' | 'good' | 'warning' | 'danger';
}

const TASK_ICONS = { reading: 'cloud-download', writing: 'cloud-upload', media: 'images', clearing: 'trash' } as const;

/** The most important status of a connected folder. "Saved" is shown only if nothing else applies. */
export function headlineOf(state: SyncState): Headline {
  const { failure, progress } = state;
  if (failure === 'needsKey' || failure === 'turnedOff')
    return { title: `sync.failure.${failure}.title`, icon: 'key', tone: 'warning' };
  if (failure) return { title: `sync.failure.${failure}.title`, icon: 'cloud-offline', tone: 'danger' };
  if (progress) return { title: `sync.status.${progress.task}`, icon: TASK_ICONS[progress.task], tone: 'tint' };
  if (state.checkedAt === null) return { title: 'sync.status.checking', icon: 'cloud', tone: 'tint' };
  if (state.newerFiles > 0) return { title: 'sync.newer.title', icon: 'arrow-up-circle', tone: 'warning' };
  if (state.oldFiles.plain > 0) return { title: 'encryption.oldFiles.headline', icon: 'lock-open', tone: 'warning' };
  if (state.missingFiles > 0) return { title: 'sync.status.repairing', icon: 'cloud-upload', tone: 'warning' };
  if (state.arrivingFiles > 0) return { title: 'sync.status.arriving', icon: 'cloud-download', tone: 'tint' };
  if (state.waiting > 0) return { title: 'sync.status.writing', icon: 'cloud-upload', tone: 'tint' };
  return { title: 'sync.status.saved', icon: 'cloud-done', tone: 'good' };
}
