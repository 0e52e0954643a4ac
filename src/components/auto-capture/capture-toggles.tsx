import type { ReactNode } from 'react';

import { Column } from '@/components/ui';
import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/switch';
import { useApp } from '@/context/app';
import { notifyFailure } from '@/context/notices';
import { useCatalog, useT } from '@/hooks';
import { useUnlock } from '@/hooks/use-unlock';
import { obstacleTo } from '@/lib/auto-capture/obstacles';
import { AUTO_CAPTURES, TOGGLES, type AutoCapture, type CaptureSettings } from '@/lib/auto-capture/rules';
import { accessTo } from '@/lib/purchases';
import { checkReadiness } from '@/runtime/auto-capture';

import { CaptureBadge } from './capture-badge';
import { clearObstacle } from './clear-obstacle';

const ICONS: Record<AutoCapture, string> = { place: 'location', weather: 'partly-sunny', calendarNote: 'calendar' };

interface CaptureTogglesProps {
  value: CaptureSettings;
  onChange(patch: Partial<CaptureSettings>): void;
}

export function CaptureToggles({ value, onChange }: CaptureTogglesProps): ReactNode {
  const t = useT();
  const app = useApp();
  const catalog = useCatalog();
  const whenUnlocked = useUnlock();
  const access = accessTo(catalog, 'attachments');

  const turnOn = async (what: AutoCapture): Promise<void> => {
    let obstacle = obstacleTo(what, app.store.catalog, await checkReadiness(app.services));
    if (obstacle === 'locked') return whenUnlocked('attachments', () => void turnOn(what).catch(notifyFailure));
    if (obstacle === 'address') obstacle = obstacleTo(what, app.store.catalog, await clearObstacle(app, obstacle));
    if (obstacle === 'locked' || obstacle === 'address') return;
    // A refused permission leaves it on: the tracker syncs, and another device may allow it.
    onChange({ [TOGGLES[what]]: true });
    if (obstacle) await clearObstacle(app, obstacle);
  };

  const detailOf = (what: AutoCapture): string =>
    what === 'calendarNote' && !app.services.calendar.permission
      ? t('autoCapture.calendarElsewhere')
      : t(`autoCapture.details.${what}`);

  return (
    <Field label={t('autoCapture.title')} hint={access === 'owned' ? undefined : t(`autoCapture.access.${access}`)}>
      <Column>
        {AUTO_CAPTURES.map((what) => (
          <SwitchRow
            key={what}
            icon={ICONS[what]}
            label={t(`attachments.kinds.${what}`)}
            detail={detailOf(what)}
            value={value[TOGGLES[what]]}
            onChange={(on) => (on ? void turnOn(what).catch(notifyFailure) : onChange({ [TOGGLES[what]]: false }))}
          />
        ))}
      </Column>
      <CaptureBadge tracker={value} />
    </Field>
  );
}
