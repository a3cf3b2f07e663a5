import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createEntry} from '../../../test/factories';
import type {TestDevice} from '../../../test/openStore';
import {
  changeAppState,
  flushUpdates,
  openScreen,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  getRouteName,
} from '../../../test/renderApp';
import {listEntries} from '../../../test/syncHelpers';
import {navigationRef} from '../../navigation/navigationRef';
import type {ReminderId} from '../../services/types';

let phone: TestDevice;

async function openSettings(...options: Parameters<typeof renderApp>) {
  phone = await renderApp(...options);
  await openTab('Settings');
}

it('acceptance check 9: switching to EUR changes the symbol and no number', async () => {
  await renderApp({records: {entries: [createEntry({amount: '1234.50'})]}});
  await openTab('Bookkeeping');
  const amountCount = screen.getAllByText(/\$1,234\.50/).length;

  await openTab('Settings');
  await pressControl(/^Currency/);
  await pressControl(/Euro/, 'radio');
  await openTab('Bookkeeping');

  expect(screen.getAllByText(/€1,234\.50/)).toHaveLength(amountCount);
  expect(screen.queryByText(/\$/)).toBeNull();
});

describe('general settings', () => {
  it('swap the first two tabs', async () => {
    await openSettings();
    await pressControl(/^Bottom bar/);
    await pressControl(/^Bookkeeping/, 'radio');
    expect(screen.getAllByRole('tab')[0]).toHaveAccessibleName('Bookkeeping');
  });

  it('keep the theme across a restart', async () => {
    await openSettings();
    await pressControl(/^Theme/);
    await pressControl('Dark', 'radio');
    await restartApp(phone);
    await openTab('Settings');
    expect(screen.getByText('Dark')).toBeVisible();
  });

  it('change the language at once', async () => {
    await openSettings();
    await pressControl(/^Language/);
    await pressControl('简体中文', 'radio');
    expect(screen.getByText('每日提醒')).toBeOnTheScreen();
  });

  it('reset the data and cancel the reminders', async () => {
    const services = createFakeServices();
    services.notifier.permission = 'granted';
    await openSettings({
      services,
      records: {entries: [createEntry()]},
      preferences: {entryReminderTime: '21:00'},
    });
    await pressControl('Reset this phone’s data');
    await pressControl('Erase');
    expect(listEntries(phone)).toEqual([]);
    expect(services.notifier.scheduled.size).toBe(0);
  });
});

describe('reminders', () => {
  async function enableDepositReminder() {
    await pressControl(/^Deposit reminder/);
    await pressControl('Done');
  }

  async function pressNotification(id: ReminderId) {
    act(() => phone.services.notifier.simulatePress(id));
    await flushUpdates();
  }

  beforeEach(() => openSettings());

  it('are scheduled with a text that holds no amount', async () => {
    await enableDepositReminder();
    expect(phone.services.notifier.scheduled.get('deposit')).toEqual({
      time: '09:00',
      text: {
        title: 'Time to feed the jar',
        body: 'Make today’s deposit and tick it off.',
        channelName: 'Daily reminders',
      },
    });
  });

  it('are cancelled when turned off', async () => {
    await enableDepositReminder();
    await pressControl(/^Deposit reminder/);
    await pressControl('Turn off');
    expect(phone.services.notifier.scheduled.size).toBe(0);
  });

  it('are scheduled again on foreground', async () => {
    await enableDepositReminder();
    phone.services.notifier.scheduled.clear();
    await changeAppState('active');
    expect(phone.services.notifier.scheduled.has('deposit')).toBe(true);
  });

  it('link to system settings when permission is denied', async () => {
    phone.services.notifier.promptResponse = 'denied';
    await enableDepositReminder();
    await pressControl(/^Notifications off/, 'link');
    expect(phone.services.notifier.openSettingsCount).toBe(1);
  });

  it('start when permission is granted in system settings', async () => {
    phone.services.notifier.promptResponse = 'denied';
    await enableDepositReminder();
    phone.services.notifier.permission = 'granted';
    await changeAppState('active');
    expect(screen.queryByText('Notifications off')).toBeNull();
    expect(phone.services.notifier.scheduled.has('deposit')).toBe(true);
  });

  it('report a failure to schedule', async () => {
    phone.services.notifier.schedule = () => Promise.reject(new Error('Alarm'));
    await enableDepositReminder();
    expect(screen.getByText(/could not be scheduled/)).toBeOnTheScreen();
  });

  it('open Savings from the deposit notification', async () => {
    await openScreen('Privacy');
    await pressNotification('deposit');
    expect(getRouteName()).toBe('Savings');
    expect(navigationRef.getRootState()?.routes).toHaveLength(1);
  });

  it('open the editor from the notification that launched the app', async () => {
    screen.unmount();
    const services = createFakeServices();
    services.notifier.simulatePress('entry');
    await renderApp({services});
    expect(getRouteName()).toBe('EntryEditor');
  });
});

it('opens earlier imports without premium', async () => {
  const entries = [createEntry({source: 'import', importBatchId: 'batch'})];
  await openSettings({records: {entries}});
  await pressControl(/^Import bills/);
  expect(screen.getByText('Recent imports')).toBeOnTheScreen();
});

describe('the paywall', () => {
  beforeEach(async () => {
    await openSettings();
    await pressControl(/^Import bills/);
  });

  it('states the store’s price and the renewal terms', () => {
    expect(
      screen.getByText(/\$14\.99 now and every year.*renews automatically/),
    ).toBeOnTheScreen();
  });

  it('continues to the requested screen after a purchase', async () => {
    await pressControl(/^Lifetime/, 'radio');
    await pressControl('Buy for $39.99');
    await pressControl('Continue');
    expect(getRouteName()).toBe('Import');
  });

  it('returns to Settings when closed', async () => {
    await pressControl('Close');
    expect(getRouteName()).toBe('Settings');
  });

  it.each([
    ['cancel', /You were not charged/],
    ['fail', /did not go through. Try again/],
    ['pending', /waiting for approval/],
  ] as const)('explains the outcome %s', async (outcome, message) => {
    phone.services.billing.outcome = outcome;
    await pressControl(/^Subscribe/);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('grants a pending purchase that was approved', async () => {
    phone.services.billing.outcome = 'pending';
    await pressControl(/^Subscribe/);
    phone.services.billing.approvePendingPurchases();
    await changeAppState('active');
    expect(screen.getByText(/Paid until 11 Mar 2028/)).toBeOnTheScreen();
  });

  it('starts one purchase while the store is slow', async () => {
    const purchase = jest
      .spyOn(phone.services.billing, 'purchase')
      .mockReturnValue(new Promise(() => {}));
    await pressControl(/^Subscribe/);
    await pressControl(/^Subscribe/);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('says when there is nothing to restore', async () => {
    await pressControl('Restore purchases');
    expect(screen.getByText(/no active Premium purchase/)).toBeOnTheScreen();
  });

  it('loads the prices again after a failure', async () => {
    await pressControl('Close');
    phone.services.billing.outcome = 'unavailable';
    await pressControl(/^Import bills/);
    phone.services.billing.outcome = 'succeed';
    await pressControl('Try again');
    expect(screen.getByText('$39.99')).toBeOnTheScreen();
  });

  it('sells the lifetime purchase to a subscriber, with a reminder to cancel', async () => {
    await pressControl(/^Subscribe/);
    await pressControl('Continue');
    await openScreen('Paywall');
    await pressControl('Switch to Lifetime');
    await pressControl('Buy for $39.99');
    expect(screen.getByText(/subscription still renews/)).toBeOnTheScreen();
  });

  it('links to the store’s subscription page', async () => {
    await pressControl(/^Subscribe/);
    await pressControl('Manage subscription');
    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://apps.apple.com/account/subscriptions',
    );
  });
});

describe('an error thrown in a screen', () => {
  const error = new Error('Rendering failed');

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    phone = await renderApp();
    Object.defineProperty(phone.services, 'appVersion', {
      get() {
        throw error;
      },
    });
    await openTab('Settings');
  });

  it('reaches the crash reporter', () => {
    expect(phone.services.crashReporter.errors).toEqual([error]);
  });

  it('offers a restart that opens the first tab', async () => {
    await pressControl('Restart');
    expect(screen.getByRole('tab', {name: 'Savings'})).toBeSelected();
  });
});
