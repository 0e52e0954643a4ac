import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Card, Column, IconButton, IconTile, Row, Text } from '@/components/ui';
import { SHADOW, SPACE } from '@/constants/tokens';
import { useApp } from '@/context/app';
import { dropReminders } from '@/context/automations';
import { useLayout } from '@/context/layout';
import { notify, notifyFailure } from '@/context/notices';
import { themedStyles, useFormatContext, useT } from '@/hooks';
import { reminderFor, type Occurrence } from '@/lib/automations/reminders';
import { answerReminder, snooze } from '@/runtime/automations/answering';

import { useDayAndTime } from './use-day-and-time';

const MOST_SHOWN = { wide: 3, narrow: 1 };
/** Clear of a page's title and its buttons. */
const BELOW_HEADER = { wide: 112, narrow: 72 };

function ReminderCard({ reminder, children }: { reminder: Occurrence; children: ReactNode }): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const format = useFormatContext();
  const dayAndTime = useDayAndTime();
  const { t } = format;
  const { target, moment } = reminder;
  const { title, logLabel, snoozeLabel } = reminderFor(format, reminder);
  const answer = (choice: 'open' | 'log'): void => void answerReminder(app, { reminder, choice });
  return (
    <Card role="alert" style={styles.card}>
      <Row gap="md">
        {target.hidden ? <IconTile icon="notifications" /> : <IconTile icon={target.icon} color={target.color} />}
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="fine">{t('automations.reminder.due', { when: dayAndTime(moment) })}</Text>
        </Column>
        <IconButton
          icon="close"
          label={t('automations.reminder.dismiss')}
          onPress={() => dropReminders((one) => one === reminder)}
        />
      </Row>
      <Row gap="sm" wrap>
        {logLabel !== null && (
          <Button kind="main" size="small" label={logLabel} onPress={() => answer('log')} style={styles.answer} />
        )}
        <Button
          kind={logLabel === null ? 'main' : 'quiet'}
          size="small"
          label={t(logLabel === null ? 'automations.reminder.open' : 'automations.reminder.other')}
          onPress={() => answer('open')}
          style={styles.answer}
        />
        <Button
          kind="quiet"
          size="small"
          label={snoozeLabel}
          onPress={() =>
            void snooze(app, reminder).then(() => notify({ text: t('today.reminder.snoozed') }), notifyFailure)
          }
          style={styles.answer}
        />
      </Row>
      {children}
    </Card>
  );
}

/** Reminders that wait in a corner of the window, without taking the keyboard. */
export function ReminderTray({ reminders }: { reminders: readonly Occurrence[] }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { wide, textScale } = useLayout();
  const insets = useSafeAreaInsets();
  const shown = reminders.slice(0, MOST_SHOWN[wide ? 'wide' : 'narrow']);
  return (
    <View
      role="region"
      aria-label={t('automations.reminder.group')}
      style={[styles.tray, { top: insets.top + BELOW_HEADER[wide ? 'wide' : 'narrow'] * textScale }]}
    >
      {shown.map((reminder) => (
        <ReminderCard key={reminder.rule.id} reminder={reminder}>
          {reminder === shown.at(-1) && reminders.length > shown.length && (
            <Button
              kind="plain"
              size="small"
              label={t('automations.reminder.dismissAll', { total: reminders.length })}
              onPress={() => dropReminders(() => true)}
              style={styles.rest}
            />
          )}
        </ReminderCard>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  tray: {
    position: 'absolute',
    right: 0,
    width: '100%',
    maxWidth: 400,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'box-none',
  },
  card: { gap: SPACE.md, padding: SPACE.md, borderColor: theme.strongLine, boxShadow: SHADOW.high },
  answer: { flexGrow: 1 },
  rest: { marginVertical: -SPACE.xs },
}));
