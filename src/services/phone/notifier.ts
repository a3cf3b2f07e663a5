import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {once} from 'lodash-es';
import moment from 'moment';
import {Linking, Platform} from 'react-native';
import type {LocalTime} from '../../domain/dates';
import type {NotificationPermission, Notifier, ReminderId} from '../types';

const CHANNEL_ID = 'reminders';
/** notifee refuses a timestamp that has passed by the time it validates it. */
const MIN_LEAD_TIME_MS = 1000;

function getNextTimestamp(time: LocalTime): number {
  const earliest = moment(Date.now() + MIN_LEAD_TIME_MS);
  const {hours, minutes} = moment.utc(time, 'HH:mm').toObject();
  const fields = {hours, minutes, seconds: 0, milliseconds: 0};
  const today = earliest.clone().set(fields);
  return (
    today.isAfter(earliest) ? today : earliest.add(1, 'day').set(fields)
  ).valueOf();
}

/** Android reports `denied` before the first request too, never `undetermined`. */
async function toPermission({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

/** Listens from launch, and holds a press until the app has subscribed. */
function listenToPresses(): Notifier['subscribeToPresses'] {
  const listeners = new Set<(id: ReminderId) => void>();
  let undeliveredId: ReminderId | null = null;
  let hasReceivedPress = false;

  function deliverPress(): void {
    const id = undeliveredId;
    if (id !== null && listeners.size > 0) {
      undeliveredId = null;
      listeners.forEach(listener => listener(id));
    }
  }

  function receivePress(notification: Notification | undefined): void {
    if (notification?.id === 'deposit' || notification?.id === 'entry') {
      hasReceivedPress = true;
      undeliveredId = notification.id;
      deliverPress();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      receivePress(detail.notification);
    }
  }

  // Android can emit the launching press before JavaScript runs; iOS queues it.
  const readLaunchPress = once(async () => {
    if (Platform.OS === 'android') {
      const launch = await notifee.getInitialNotification();
      if (!hasReceivedPress) {
        receivePress(launch?.notification);
      }
    }
  });

  notifee.onForegroundEvent(handleEvent);
  // Android delivers a press as a background event unless the app is visible.
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    deliverPress();
    readLaunchPress();
    return () => {
      listeners.delete(listener);
    };
  };
}

export function createNotifier(): Notifier {
  return {
    getPermission: () => notifee.getNotificationSettings().then(toPermission),

    requestPermission: () => notifee.requestPermission().then(toPermission),

    async schedule(id, time, {title, body, channelName}) {
      // Creating an existing channel renames it, which follows a language change.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        sound: 'default',
      });
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            pressAction: {id: 'default'},
          },
          ios: {sound: 'default'},
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: getNextTimestamp(time),
          repeatFrequency: RepeatFrequency.DAILY,
          // Without its permission, an exact alarm schedules nothing and reports no error.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    },

    cancel: id => notifee.cancelTriggerNotification(id),

    // notifee's own call does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),

    subscribeToPresses: listenToPresses(),
  };
}
