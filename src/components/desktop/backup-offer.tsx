import type { ReactNode } from 'react';

import { Button, Icon, IconButton, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useApp, type App } from '@/context/app';
import { translate } from '@/context/language';
import { useLayout } from '@/context/layout';
import { setPreference, usePreference, type Preference } from '@/context/preferences';
import { ask } from '@/context/questions';
import { useSync } from '@/context/sync';
import { themedStyles, useCalendar, useLiveQuery, useT, useTheme } from '@/hooks';
import { isWorthBackingUp, mayOfferBackup } from '@/lib/backups/offer';
import type { Day } from '@/lib/time/days';
import { backUp } from '@/operations/backups';
import { chooseFolder } from '@/operations/sync';
import { loggedDaysQuery } from '@/queries/extent';

const ANSWERED_ON: Preference<Day | null> = { name: 'backupOfferAnswered', initial: null };

async function askHowToBackUp(app: App, putOff: () => void): Promise<void> {
  const hasFolders = app.services.syncFolders.supported;
  const risk = translate('desktop.backupOffer.risk');
  const way = await ask({
    title: translate('desktop.backupOffer.question'),
    message: hasFolders ? risk : `${risk} ${translate('desktop.backupOffer.noFolders')}`,
    answers: (hasFolders ? (['folder', 'once'] as const) : (['once'] as const)).map((value) => ({
      value,
      label: translate(`desktop.backupOffer.${value}`),
      hint: translate(`desktop.backupOffer.${value}Hint`),
    })),
  });
  if (way === 'folder') await chooseFolder(app);
  else if (way === 'once') await backUp(app).then(putOff);
}

function OpenOffer({ putOff }: { putOff(): void }): ReactNode {
  const t = useT();
  const app = useApp();
  const theme = useTheme();
  const styles = useStyles();
  const { wide } = useLayout();
  if (!isWorthBackingUp(useLiveQuery(loggedDaysQuery()).data)) return null;
  const title = t('desktop.backupOffer.title');
  return (
    <Row fill={wide} style={wide && styles.room}>
      <Row fill={!wide} role="group" aria-label={title} style={styles.offer}>
        <Icon name="shield-outline" size={15} color={theme.warning.text} />
        <Text variant="label" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Button
          size="small"
          label={t('desktop.backupOffer.accept')}
          onPress={() => void askHowToBackUp(app, putOff)}
          style={styles.accept}
        />
        <IconButton icon="close" label={t('desktop.backupOffer.later')} onPress={putOff} style={styles.close} />
      </Row>
    </Row>
  );
}

/** Without a folder nothing backs a computer up, so the menu bar offers to, now and then. In a narrow window, Trackers does. */
export function BackupOffer(): ReactNode {
  const { today } = useCalendar();
  const hasNoFolder = useSync(({ started, folderName }) => started && folderName === null);
  const isDue = mayOfferBackup(usePreference(ANSWERED_ON), today);
  return hasNoFolder && isDue && <OpenOffer putOff={() => setPreference(ANSWERED_ON, today)} />;
}

const useStyles = themedStyles((theme) => ({
  room: { justifyContent: 'flex-end', marginHorizontal: SPACE.sm },
  offer: {
    flexShrink: 1,
    paddingLeft: SPACE.md - 2,
    borderRadius: RADIUS.control - 2,
    backgroundColor: theme.warning.wash,
  },
  title: { flexGrow: 1, flexShrink: 1, marginLeft: SPACE.sm - 2, marginRight: SPACE.md - 2 },
  accept: {
    minHeight: 24,
    paddingVertical: 0,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.xs,
    backgroundColor: theme.card,
  },
  close: { width: 32, height: 32 },
}));
