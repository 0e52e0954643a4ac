import { useState, type ReactNode } from 'react';

import { Button, Row } from '@/components/ui';
import { Layer } from '@/components/ui/layer';
import { WidgetSetup } from '@/components/widgets/widget-setup';
import { useApp } from '@/context/app';
import { notifyFailure } from '@/context/notices';
import { useCatalog } from '@/hooks';
import { MINUTE } from '@/lib/time/days';
import { receiveLog } from '@/runtime/outside-logs';

/** Opens the screens that only a watch or Android's launcher would. */
export function SurfaceControls(): ReactNode {
  const app = useApp();
  const limited = useCatalog().trackers.find(({ kind, max }) => kind === 'number' && max);
  const [isPlacing, setPlacing] = useState(false);

  // Above a tracker's maximum, or else for a tracker that has gone.
  const logRefused = (): void => {
    const { value, unitId } = limited?.max ?? { value: 1, unitId: 'cup' };
    const now = app.services.clock.now();
    const log = {
      id: `watch-${now}`,
      at: now - 90 * MINUTE,
      trackerId: limited?.id ?? 'gone',
      value: value + 1,
      unitId,
    };
    receiveLog(app, { ...log, origin: 'watch' }).catch(notifyFailure);
  };

  return (
    <Row gap="sm" wrap>
      <Button icon="watch-outline" label="Refuse a watch’s log" onPress={logRefused} />
      <Button icon="apps-outline" label="Place an Android widget" onPress={() => setPlacing(true)} />
      {isPlacing && (
        <Layer label="Widget setup" onClose={() => setPlacing(false)}>
          <WidgetSetup services={app.services} kind="streak" onPick={() => setPlacing(false)} />
        </Layer>
      )}
    </Row>
  );
}
