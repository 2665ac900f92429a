import * as Notifications from 'expo-notifications';

import type { Notifier } from '@/models/services';

const CHANNELS = { alerts: 'Walking updates', reminders: 'Daily reminder' };

// Lock screens show these, so they hold no health detail.
const ALERT_TEXT = { title: 'Something new to look at', body: 'Open the app to see it.' };
const REMINDER_TEXT = {
  title: 'A moment for your journal',
  body: 'Today’s entry takes ten seconds.',
};

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows its prompt only once a channel exists. On iOS this does nothing. */
async function createChannels(): Promise<void> {
  for (const [id, name] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

const isAllowed = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

/** Touches only what differs, so that a launch does not reschedule sixty reminders. */
async function applyReminders(instants: Date[]): Promise<void> {
  const wanted = new Map(instants.map((date) => [`reminder-${date.getTime()}`, date]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!wanted.delete(identifier) && identifier.startsWith('reminder-'))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (wanted.size > 0) await createChannels();
  for (const [identifier, date] of wanted) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: REMINDER_TEXT,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: 'reminders',
      },
    });
  }
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Otherwise a slow change could put back a reminder that a later one removed. */
function inOrder(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(() => undefined);
  return done;
}

export const notifier: Notifier = {
  available: true,
  isAllowed,
  async requestPermission() {
    await createChannels();
    return (
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    ).granted;
  },
  async announceAlert(alertId) {
    if (!(await isAllowed())) return;
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      content: { ...ALERT_TEXT, data: { alertId } },
      trigger: { channelId: 'alerts' },
    });
  },
  setReminders: (instants) => inOrder(() => applyReminders(instants)),
  onAlertOpened(listener) {
    const handle = (response: Notifications.NotificationResponse | null): void => {
      const alertId = response?.notification.request.content.data?.alertId;
      if (typeof alertId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(alertId);
    };
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
  clear: () =>
    inOrder(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
};
