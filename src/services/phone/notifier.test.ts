import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {createNotifier} from './notifier';

jest.mock('react-native', () => ({
  Linking: {openSettings: jest.fn()},
  Platform: {OS: 'android'},
}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const mockNotifee = notifee as unknown as Record<
  keyof typeof notifee,
  jest.Mock
>;
const TEXT = {
  title: 'Time to save',
  body: 'Make a deposit',
  channelName: 'Reminders',
};

function emitEvent(
  registerHandler: jest.Mock,
  id: string,
  type = EventType.PRESS,
) {
  return registerHandler.mock.lastCall[0]({type, detail: {notification: {id}}});
}

function waitForPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  Platform.OS = 'android';
  mockNotifee.getInitialNotification.mockResolvedValue(null);
});

describe('schedule', () => {
  it.each([
    [
      'later today',
      '2027-03-12T12:40-05:00',
      '20:00',
      '2027-03-12T20:00-05:00',
    ],
    [
      'tomorrow once the time has come',
      '2027-03-12T20:00-05:00',
      '20:00',
      '2027-03-13T20:00-05:00',
    ],
    [
      'at the same wall-clock time across daylight saving',
      '2027-03-13T21:00-05:00',
      '20:00',
      '2027-03-14T20:00-04:00',
    ],
    [
      'at its own time after a day that skipped it',
      '2027-03-14T12:00-04:00',
      '02:30',
      '2027-03-15T02:30-04:00',
    ],
  ])('starts a reminder %s', async (_name, now, time, expectedStart) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));

    await createNotifier().schedule('deposit', time, TEXT);

    expect(
      mockNotifee.createTriggerNotification.mock.lastCall[1].timestamp,
    ).toBe(Date.parse(expectedStart));
  });

  it('repeats daily with an alarm that needs no exact-alarm permission', async () => {
    await createNotifier().schedule('entry', '21:00', TEXT);

    expect(mockNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
      {
        id: 'entry',
        title: 'Time to save',
        android: {pressAction: {id: 'default'}},
      },
      {
        repeatFrequency: RepeatFrequency.DAILY,
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    ]);
  });
});

it.each([
  [AuthorizationStatus.AUTHORIZED, false, 'granted'],
  [AuthorizationStatus.PROVISIONAL, false, 'granted'],
  [AuthorizationStatus.NOT_DETERMINED, false, 'undetermined'],
  [AuthorizationStatus.DENIED, false, 'denied'],
  [AuthorizationStatus.AUTHORIZED, true, 'denied'],
])(
  'maps status %i with isChannelBlocked %p to %s',
  async (authorizationStatus, isChannelBlocked, expected) => {
    mockNotifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });
    mockNotifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);

    expect(await createNotifier().getPermission()).toBe(expected);
  },
);

it('opens the system settings through Linking on iOS', async () => {
  Platform.OS = 'ios';

  await createNotifier().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('subscribeToPresses', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports a press from %s',
    async method => {
      const listener = jest.fn();
      createNotifier().subscribeToPresses(listener);

      await emitEvent(mockNotifee[method], 'entry');

      expect(listener.mock.calls).toEqual([['entry']]);
    },
  );

  it('ignores the delivery of a reminder', async () => {
    const listener = jest.fn();
    createNotifier().subscribeToPresses(listener);

    await emitEvent(
      mockNotifee.onForegroundEvent,
      'entry',
      EventType.DELIVERED,
    );

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the launching press to the first subscriber only', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue({
      notification: {id: 'deposit'},
    });
    const notifier = createNotifier();
    const listener = jest.fn();

    const unsubscribe = notifier.subscribeToPresses(listener);
    await waitForPromises();
    unsubscribe();
    notifier.subscribeToPresses(listener);
    await waitForPromises();

    expect(listener.mock.calls).toEqual([['deposit']]);
  });

  it('reports a launching press once when it also arrives as an event', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue({
      notification: {id: 'deposit'},
    });
    const notifier = createNotifier();
    const listener = jest.fn();

    await emitEvent(mockNotifee.onBackgroundEvent, 'deposit');
    notifier.subscribeToPresses(listener);
    await waitForPromises();

    expect(listener.mock.calls).toEqual([['deposit']]);
  });
});
