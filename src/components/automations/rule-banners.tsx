import { useEffect, type ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useApp } from '@/context/app';
import { NEEDS, useAccess, useAutomations } from '@/context/automations';
import { asProblem } from '@/context/notices';
import { useT } from '@/hooks';
import type { ActiveRule } from '@/lib/automations/rules';
import { checkAccess, hasNeed, obtainAccess } from '@/operations/automation-access';
import { askAboutBacklog } from '@/operations/automation-backlog';

/** Banners for missing permissions and overdue schedules, each with a button that fixes it. */
export function RuleBanners({ active }: { active: readonly ActiveRule[] }): ReactNode {
  const t = useT();
  const app = useApp();
  const access = useAccess();
  const hasBacklog = useAutomations((state) => state.hasBacklog);

  useEffect(() => {
    const check = (): void => void checkAccess(app).catch(asProblem);
    check();
    return app.services.lifecycle.onResume(check);
  }, [app]);

  const lacking = NEEDS.filter(
    (need) => (access[need] ?? 'granted') !== 'granted' && active.some(({ rule }) => hasNeed(rule, need)),
  );
  return (
    <>
      {hasBacklog && (
        <Banner
          tone="warning"
          text={t('automations.backlog.waiting')}
          action={{ label: t('automations.backlog.review'), onPress: () => void askAboutBacklog(app) }}
        />
      )}
      {lacking.map((need) => (
        <Banner
          key={need}
          tone="warning"
          text={t(`automations.access.${need}.lacking`)}
          action={{ label: t(`automations.access.${need}.title`), onPress: () => void obtainAccess(app, need) }}
        />
      ))}
    </>
  );
}
