import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {App} from '../src/App';
import {navigationRef} from '../src/navigation/navigationRef';
import {getAppStore} from '../src/store/appStore';
import {waitUntilSaved} from '../src/store/storageThunks';
import {openStore, type StoreOptions, type TestDevice} from './openStore';

type Name = string | RegExp;

/** Lets pending promises, and the renders that they cause, finish. */
export async function flushUpdates(): Promise<void> {
  await act(async () => {
    await new Promise(resolve => setImmediate(resolve));
  });
}

/** Renders the app on `services` as a launch does, with whatever their storage holds. */
export async function launchApp(
  services: TestDevice['services'],
): Promise<TestDevice> {
  render(<App services={services} />);
  await flushUpdates();
  return {store: getAppStore(services), services};
}

/** Renders the whole app, past onboarding unless `preferences` says otherwise. */
export async function renderApp(
  options: StoreOptions = {},
): Promise<TestDevice> {
  const {services} = await openStore({
    ...options,
    preferences: {isOnboarded: true, ...options.preferences},
  });
  return launchApp(services);
}

export async function restartApp({
  store,
  services,
}: TestDevice): Promise<TestDevice> {
  await act(() => store.dispatch(waitUntilSaved()));
  screen.unmount();
  return launchApp({...services});
}

export async function pressControl(name: Name, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
}

export async function openTab(name: Name): Promise<void> {
  await pressControl(name, 'tab');
}

export async function fillField(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function openScreen(
  ...route: Parameters<typeof navigationRef.navigate>
): Promise<void> {
  act(() => navigationRef.navigate(...route));
  await flushUpdates();
}

export function getRouteName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}

/** Calls the listeners that are subscribed to React Native's AppState mock. */
export async function changeAppState(appState: AppStateStatus): Promise<void> {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(
      ([eventName], index) =>
        eventName === 'change' &&
        results[index]?.value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  AppState.currentState = appState;
  act(() => listeners.forEach(listener => listener(appState)));
  await flushUpdates();
}
