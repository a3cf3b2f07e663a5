import type {Page} from '@playwright/test';

/** Leaves the app, and returns to it at 09:00 on `date`. */
export function resumeOnDate(page: Page, date: string): Promise<void> {
  return page.evaluate(dateTime => {
    const {resumeAfter, services} = window.tallyjar;
    resumeAfter(new Date(dateTime).getTime() - services.clock.now());
  }, `${date}T09:00`);
}

/** Takes the device offline, and returns the function that reconnects it. */
export async function disconnectNetwork(
  page: Page,
): Promise<() => Promise<void>> {
  const backendHandle = await page.evaluateHandle(() => {
    const {resumeAfter, services} = window.tallyjar;
    const {backend} = services.network;
    services.network.backend = null;
    // Closes the open WebSocket.
    resumeAfter(0);
    return backend;
  });
  return () =>
    backendHandle.evaluate(backend => {
      window.tallyjar.services.network.backend = backend;
      window.tallyjar.resumeAfter(0);
    });
}
