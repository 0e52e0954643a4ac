import { useEffect, type ReactNode } from 'react';

import { useApp } from '@/context/app';
import { useAutomations } from '@/context/automations';
import { askAboutBacklog } from '@/operations/automation-backlog';
import { answerReminder } from '@/runtime/automations/answering';

import { ReminderTray } from './reminder-tray';

export function AutomationsHost(): ReactNode {
  const app = useApp();
  const { answered, hasBacklog, reminders } = useAutomations();

  useEffect(() => {
    if (hasBacklog) void askAboutBacklog(app);
  }, [app, hasBacklog]);

  useEffect(() => {
    if (!answered) return;
    useAutomations.setState({ answered: null });
    void answerReminder(app, answered);
  }, [app, answered]);

  return reminders.length > 0 && <ReminderTray reminders={reminders} />;
}
