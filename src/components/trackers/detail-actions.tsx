import type { ReactNode } from 'react';

import { openMenu, runCommand } from '@/commands/run';
import { ShareButton } from '@/components/share/share-button';
import { TimerButton } from '@/components/timers/timer-button';
import { Button, IconButton, Row } from '@/components/ui';
import { useLayout } from '@/context/layout';
import { pictureHandlers, type Picture } from '@/context/pictures';
import { useCatalog, useT } from '@/hooks';
import type { Tracker } from '@/lib/catalog';
import { isQuitting } from '@/lib/goals/kinds';
import { isLoggable } from '@/lib/kinds';
import { isTimed } from '@/lib/timers';
import { openQuickLog } from '@/operations/open-log';

export function LogButton({ tracker }: { tracker: Tracker }): ReactNode {
  const t = useT();
  const { wide } = useLayout();
  return (
    <Button
      kind={isQuitting(tracker) ? 'quiet' : 'main'}
      size={wide ? 'medium' : 'large'}
      icon="add"
      label={t(isQuitting(tracker) ? 'goals.quit.logSlip' : 'common.log')}
      command="tracker.log"
      onPress={() => openQuickLog(tracker.id)}
    />
  );
}

export function DetailActions({ tracker, picture }: { tracker: Tracker; picture: Picture }): ReactNode {
  const t = useT();
  const timed = isTimed(useCatalog(), tracker);
  const { wide, split, dense } = useLayout();
  // Beside a tablet's list, four buttons would leave no room for the name.
  const tight = split && !dense;
  const target = { trackerId: tracker.id, handlers: { ...pictureHandlers(picture), 'tracker.open': undefined } };
  const edit = {
    icon: 'create-outline',
    label: t('common.edit'),
    command: 'tracker.edit',
    onPress: () => runCommand('tracker.edit', target),
  } as const;
  const more = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.more')}
      aria-haspopup="menu"
      onPress={() => openMenu('onTracker', target)}
    />
  );
  return wide ? (
    <>
      {!tight && <ShareButton picture={picture} />}
      {more}
      <Button {...edit} iconOnly={tight} />
      {timed && <TimerButton tracker={tracker} iconOnly />}
      {isLoggable(tracker) && <LogButton tracker={tracker} />}
    </>
  ) : (
    <Row>
      <IconButton {...edit} />
      {more}
    </Row>
  );
}
