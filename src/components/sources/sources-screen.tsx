import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, ListCard, PAST_ICON, Screen } from '@/components/ui';
import { Fact } from '@/components/ui/fact';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { useLayout } from '@/context/layout';
import { useFormatContext, useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { hasSource } from '@/lib/kinds';
import { accessTo } from '@/lib/purchases';
import { DEVICE_MEASURES } from '@/lib/records/sources';
import { SOURCE_MEASURES } from '@/lib/sources/measures';
import { openTracker } from '@/operations/open-tracker';
import { openPurchases } from '@/operations/refusals';

import { OfferRow, OfferTile } from './offers';
import { StaleBadge } from './stale-badge';
import { useSourceStatus } from './use-source-status';

/** Each source that only some devices have, with the measure whose icon stands for it. */
const PHONE_SOURCES = [
  ['health', 'heartRate'],
  ['photos', 'photos'],
  ['calendar', 'events'],
  ['reminders', 'reminders'],
] as const;

function ConnectedRow({ tracker }: { tracker: Tracker }): ReactNode {
  const status = useSourceStatus(tracker.id);
  return (
    <ListRow
      title={tracker.name}
      detail={status && `${status.origin} · ${status.freshness}`}
      icon={tracker.icon}
      color={tracker.color}
      role="link"
      stacks
      trailing={status?.failure && <StaleBadge trackerId={tracker.id} />}
      onPress={() => openTracker(tracker.id)}
    />
  );
}

/** Says where the sources that this device lacks do work. */
function Elsewhere(): ReactNode {
  const t = useT();
  const { deviceSources, device } = useServices();
  const lacking = PHONE_SOURCES.filter(([, measure]) => !deviceSources[measure]);
  if (lacking.length === 0) return null;
  return (
    <Section
      title={t(device.platform === 'web' ? 'sources.sections.onPhones' : 'sources.sections.onIPhones')}
      note={t('sources.elsewhere.note')}
    >
      <ListCard inset={PAST_ICON}>
        {lacking.map(([source, measure]) => (
          <ListRow
            key={source}
            title={t(`sources.origins.${source}`)}
            detail={t(`sources.elsewhere.${source}`)}
            icon={SOURCE_MEASURES[measure].icon}
            color={SOURCE_MEASURES[measure].color}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function SourcesScreen(): ReactNode {
  const { t, catalog } = useFormatContext();
  const { deviceSources } = useServices();
  const { wide } = useLayout();
  const access = accessTo(catalog, 'connected');
  const connected = catalog.trackers.filter(hasSource);
  const offered = DEVICE_MEASURES.filter((measure) => deviceSources[measure]);
  const health = offered.filter((measure) => SOURCE_MEASURES[measure].source === 'health');
  const others = offered.filter((measure) => !health.includes(measure));

  return (
    <Screen title={t('common.pages.sources')} summary={t('sources.summary')} back={wide ? undefined : '/trackers'}>
      {access === 'freeTry' && <Banner icon="gift" text={t('sources.freeTry')} />}
      {connected.length > 0 && (
        <Section title={t('sources.sections.connected')}>
          <ListCard inset={PAST_ICON}>
            {connected.map((tracker) => (
              <ConnectedRow key={tracker.id} tracker={tracker} />
            ))}
          </ListCard>
        </Section>
      )}
      {access === 'locked' && (
        <Banner
          icon="lock-closed"
          text={t('purchases.locked.connected')}
          action={{ label: t('sources.unlock'), onPress: () => openPurchases('connected') }}
        />
      )}
      {health.length > 0 && (
        <Section title={t('sources.origins.health')}>
          <View style={styles.tiles}>
            {health.map((measure) => (
              <OfferTile key={measure} measure={measure} />
            ))}
          </View>
        </Section>
      )}
      <Section title={t('sources.sections.web')}>
        <ListCard>
          <OfferRow measure="web" />
        </ListCard>
      </Section>
      {others.length > 0 && (
        <Section title={t('sources.sections.apps')}>
          <ListCard inset={PAST_ICON}>
            {others.map((measure) => (
              <OfferRow key={measure} measure={measure} />
            ))}
          </ListCard>
        </Section>
      )}
      <Elsewhere />
      <Fact icon="lock-closed-outline" text={t('sources.privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm } });
