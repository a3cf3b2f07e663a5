export interface BuildSettings {
  apiBaseUrl: string;
  /** Crash reports are off without it. */
  sentryDsn?: string;
}

/** Release builds forbid cleartext traffic, so any other scheme would fail on every request. */
export function parseReleaseApiUrl(apiUrl: string | undefined): string {
  if (apiUrl === undefined || !/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error(
      `TALLYJAR_API_URL must be an https URL, received "${apiUrl ?? ''}"`,
    );
  }
  return apiUrl.replace(/\/$/, '');
}
