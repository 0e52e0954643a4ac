import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Card, EmptyState, ListCard, Loaded, PAST_ICON } from '@/components/ui';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useFormatContext, useLiveQuery } from '@/hooks';
import { describeUnit, describeUsage } from '@/lib/units/describe';
import { PRESET_UNITS } from '@/lib/units/presets';
import type { Unit } from '@/lib/units/types';
import { managedUnits, usageOf } from '@/lib/units/usage';
import { loggedUnitsQuery } from '@/queries/entries';

function UnitList({ units }: { units: Unit[] }): ReactNode {
  const format = useFormatContext();
  const { t, catalog } = format;
  const live = useLiveQuery(loggedUnitsQuery());
  return (
    <Loaded live={live}>
      {(logged) => (
        <ListCard inset={PAST_ICON}>
          {units.map(({ id }) => {
            const { name, detail } = describeUnit(format, { unitId: id })!;
            const user = catalog.trackers.find(({ unitId }) => unitId === id);
            return (
              <ListRow
                key={id}
                icon={user?.icon ?? 'cube'}
                color={user?.color}
                title={name}
                detail={`${detail} · ${describeUsage(t, usageOf(catalog, logged, id))}`}
                onPress={() => router.push({ pathname: '/edit-unit/[id]', params: { id } })}
              />
            );
          })}
        </ListCard>
      )}
    </Loaded>
  );
}

export function UnitSettings(): ReactNode {
  const { t, catalog } = useFormatContext();
  const units = managedUnits(catalog);
  const add = { icon: 'add', label: t('units.form.add'), onPress: () => router.push('/new-unit') } as const;
  return (
    <Section
      title={t('units.categories.custom')}
      note={t('units.settings.note', { count: PRESET_UNITS.length })}
      action={units.length > 0 && <Button {...add} kind="plain" size="small" />}
    >
      {units.length > 0 ? (
        <UnitList units={units} />
      ) : (
        <Card>
          <EmptyState
            compact
            icon="cube-outline"
            title={t('units.settings.emptyTitle')}
            text={t('units.settings.emptyText')}
          >
            <Button {...add} kind="main" />
          </EmptyState>
        </Card>
      )}
    </Section>
  );
}
