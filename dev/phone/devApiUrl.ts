const DEV_API_PORT = 8000;

/**
 * The dev server runs on the computer that serves the bundle. Its address is
 * `localhost` for a simulator or through `adb reverse`, `10.0.2.2` for an
 * emulator, and a LAN address for a phone on Wi-Fi.
 */
export function getDevApiUrl(bundleUrl: string): string {
  // An embedded bundle has a file URL.
  const host =
    /^https?:\/\/(\[.+\]|[^:/]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return `http://${host}:${DEV_API_PORT}`;
}
