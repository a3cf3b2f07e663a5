/** react-native-web derives `AppState` from the document's visibility. */
export function setAppState(appState: 'active' | 'background'): void {
  if (appState === 'background') {
    Object.defineProperty(document, 'visibilityState', {
      value: 'hidden',
      configurable: true,
    });
  } else {
    Reflect.deleteProperty(document, 'visibilityState');
  }
  document.dispatchEvent(new Event('visibilitychange'));
}
