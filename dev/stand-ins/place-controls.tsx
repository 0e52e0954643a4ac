import type { ReactNode } from 'react';

import { Button, Row } from '@/components/ui';
import { useApp } from '@/context/app';
import { useCatalog } from '@/hooks';
import { fenceIdOf } from '@/lib/automations/places';
import { allRules } from '@/lib/automations/rules';
import type { Fence } from '@/platform/geofences/types';
import { startAutomations } from '@/runtime/automations/running';

import { useWatchedFences } from './automations';

/** Walks the device in and out of each watched place. */
export function PlaceControls(): ReactNode {
  const app = useApp();
  const rules = allRules(useCatalog());
  const { fences } = useWatchedFences();

  const walk = async ({ id, lat, lon }: Fence, endsInside: boolean): Promise<void> => {
    for (const isInside of [!endsInside, endsInside]) {
      await startAutomations(app).cross({ fenceId: id, isInside, lat, lon });
    }
  };

  return fences.map((fence) => {
    const name = rules.find(({ place }) => place && fenceIdOf(place) === fence.id)?.place?.name;
    return (
      <Row key={fence.id} gap="sm" wrap>
        <Button icon="enter-outline" label={`Arrive at ${name}`} onPress={() => walk(fence, true)} />
        <Button icon="exit-outline" label={`Leave ${name}`} onPress={() => walk(fence, false)} />
      </Row>
    );
  });
}
