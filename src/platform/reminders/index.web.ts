import { createEmitter } from '@/lib/async/emitter';

import type { ReminderAnswer, Reminders } from './types';

const STATUSES = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

const answers = createEmitter<ReminderAnswer>();

export const reminders: Reminders = {
  permission: {
    status: async () => ('Notification' in window ? STATUSES[Notification.permission] : 'blocked'),
    request: async () => STATUSES[await Notification.requestPermission()],
  },
  async show({ id, title, body }) {
    // The window shows its own reminder, which is enough for someone looking at it.
    if (document.hasFocus()) return;
    const shownAt = Date.now();
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      answers.emit({ reminderId: id, shownAt, choice: 'open' });
    };
  },
  onAnswer: answers.subscribe,
  whileClosed: null,
};
