import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useServices } from '@/context/app';
import { useFormatContext } from '@/hooks';
import { isLoggable } from '@/lib/kinds';
import { shownTrackers } from '@/lib/surfaces/subjects';

import { LinkMaker } from './link-maker';
import { SecretSection } from './secret-section';

const WAYS = [
  { name: 'siri', icon: 'mic', on: ['ios'] },
  { name: 'shortcuts', icon: 'layers', on: ['ios'] },
  { name: 'assistant', icon: 'chatbubble-ellipses', on: ['android'] },
  { name: 'icon', icon: 'apps', on: ['android', 'web'] },
  { name: 'share', icon: 'share', on: ['ios', 'android'] },
  { name: 'drop', icon: 'download', on: ['web'] },
] as const;

export function LinkSettings(): ReactNode {
  const { t, catalog } = useFormatContext();
  const { platform } = useServices().device;
  const trackers = shownTrackers(catalog).filter(isLoggable);
  const tracker = trackers.at(0)?.name ?? t('incoming.ways.example');

  const ways = (here: boolean): ReactNode => (
    <Section title={t(here ? 'incoming.ways.here' : 'incoming.ways.elsewhere')}>
      <ListCard>
        {WAYS.filter(({ on }) => on.some((name) => name === platform) === here).map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`incoming.ways.${name}`)}
            detail={t(`incoming.ways.${name}Detail`, { tracker })}
          />
        ))}
      </ListCard>
    </Section>
  );

  return (
    <>
      {ways(true)}
      <LinkMaker trackers={trackers} />
      <SecretSection />
      {ways(false)}
    </>
  );
}
