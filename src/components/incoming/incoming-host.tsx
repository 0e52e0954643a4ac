import { useEffect, useState, type ReactNode } from 'react';

import { useApp } from '@/context/app';
import { asProblem, notifyFailure } from '@/context/notices';
import { useTimerPress } from '@/context/timer-press';
import { useFormatContext } from '@/hooks';
import { useStable } from '@/hooks/use-stable';
import { launcherShortcuts } from '@/lib/incoming/shortcuts';
import { Problem } from '@/lib/text/problem';
import { followLogLink } from '@/operations/log-links';
import { openContent } from '@/operations/open-content';
import { followTimerPress } from '@/runtime/timer-notices';

import { DropOverlay } from './drop-overlay';

const onFailure = (cause: unknown): void =>
  notifyFailure(new Problem('incoming.problem.unreadable', undefined, { cause }));

export function IncomingHost(): ReactNode {
  const app = useApp();
  const [hovering, setHovering] = useState(false);
  const { press } = useTimerPress();
  const shortcuts = useStable(launcherShortcuts(useFormatContext()));

  useEffect(
    () =>
      app.services.incoming.listen({
        onLink: (query) => void followLogLink(app, query).catch(notifyFailure),
        onContent: (content) => void openContent(app, content).catch(onFailure),
        onHover: setHovering,
        onFailure,
      }),
    [app],
  );

  useEffect(() => void app.services.incoming.setShortcuts?.(shortcuts).catch(asProblem), [app, shortcuts]);

  useEffect(() => {
    if (press) void followTimerPress(app, press);
  }, [app, press]);

  return hovering && <DropOverlay />;
}
