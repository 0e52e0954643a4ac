import type { ReactNode } from 'react';

import { EncryptionSection } from '@/components/encryption/encryption-section';
import { Skeleton } from '@/components/ui';
import { useSync } from '@/context/sync';

import { OtherDevices, ThisDevice } from './devices';
import { FolderCard } from './folder-card';
import { ReviewList } from './review-list';
import { SetAsideFiles } from './set-aside-files';
import { SyncIntro } from './sync-intro';
import { TwinTrackers } from './twin-trackers';

export function SyncSettings(): ReactNode {
  const started = useSync((state) => state.started);
  const connected = useSync((state) => state.folderName !== null);
  if (!started) return <Skeleton />;
  if (!connected)
    return (
      <>
        <ReviewList />
        <SyncIntro />
      </>
    );
  return (
    <>
      <FolderCard />
      <ReviewList />
      <TwinTrackers />
      <EncryptionSection />
      <ThisDevice />
      <OtherDevices />
      <SetAsideFiles />
    </>
  );
}
