import {fireEvent, screen} from '@testing-library/react-native';
import {selectMonthEntries} from '../src/store/records/entrySelectors';
import type {StoreOptions, TestDevice} from './openStore';
import {flushUpdates, openTab, pressControl, renderApp} from './renderApp';

export async function openBookkeeping(options?: StoreOptions) {
  const device = await renderApp(options);
  await openTab('Bookkeeping');
  return device;
}

export async function pressKeys(...keys: string[]) {
  for (const key of keys) {
    await pressControl(key);
  }
}

export function listEntries({store}: TestDevice) {
  return selectMonthEntries(store.getState(), '2027-03');
}

export async function runRowAction(name: RegExp, actionName: string) {
  fireEvent(screen.getByRole('button', {name}), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await flushUpdates();
}
