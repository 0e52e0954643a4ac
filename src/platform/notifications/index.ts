// What reminders and running timers share on a phone.

import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

/** Starts the id of a timer's notification. Any other is a reminder's. */
export const TIMER_PREFIX = 'timer ';

/** On iOS, a closed app gets a button press only if the button opens the app. Android runs a background task. */
export const BUTTONS_OPEN_APP = Platform.OS === 'ios';

export interface Press {
  id: string;
  /** The name of the button, or null for the notification itself. */
  button: string | null;
  shownAt: number;
}

/** Buttons belong to a category, so each set of labels gets its own. `labels` is keyed by the button's name. */
export async function categoryFor(labels: Record<string, string>): Promise<string> {
  const category = bytesToHex(utf8ToBytes(JSON.stringify(labels)));
  const options = { opensAppToForeground: BUTTONS_OPEN_APP };
  const buttons = Object.entries(labels).map(([identifier, buttonTitle]) => ({ identifier, buttonTitle, options }));
  await Notifications.setNotificationCategoryAsync(category, buttons);
  return category;
}

const pressOf = ({ actionIdentifier, notification }: Notifications.NotificationResponse): Press => ({
  id: notification.request.identifier,
  button: actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? null : actionIdentifier,
  // The library gives seconds on iOS.
  shownAt: Math.round(notification.date * (Platform.OS === 'ios' ? 1000 : 1)),
});

/** While the app is open, a silent notification goes straight to the list. */
function showWhileOpen(): void {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const alerts = Boolean(request.content.sound);
      return { shouldShowBanner: alerts, shouldShowList: true, shouldPlaySound: alerts, shouldSetBadge: false };
    },
  });
}

/** Hears each press once, on the notifications that `owns` picks by id. Call it as the entry file loads. */
export function onPress(task: string, owns: (id: string) => boolean, listener: (press: Press) => Promise<void>): void {
  // One press can arrive by the task, by the listener and as the response that launched the app.
  const heard = new Map<string, Promise<void>>();
  const handle = async (press: Press): Promise<void> => {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissNotificationAsync(press.id);
    await listener(press);
  };
  const hear = async (response: Notifications.NotificationResponse): Promise<void> => {
    const press = pressOf(response);
    if (!owns(press.id)) return;
    // A repeating notification keeps its id.
    const key = `${press.id} ${press.shownAt}`;
    if (!heard.has(key)) heard.set(key, handle(press));
    await heard.get(key);
  };
  showWhileOpen();
  Notifications.addNotificationResponseReceivedListener(hear);
  const launching = Notifications.getLastNotificationResponse();
  if (launching) void hear(launching);
  if (Platform.OS !== 'android') return;
  defineTask<Notifications.NotificationTaskPayload>(task, async ({ data }) => {
    if ('actionIdentifier' in data) await hear(data);
  });
  void Notifications.registerTaskAsync(task);
}
