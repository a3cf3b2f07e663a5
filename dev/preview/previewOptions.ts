import {z} from 'zod';

const previewOptionsSchema = z.object({
  /** Stops the clock at this local time, such as `2027-03-12T12:40`. */
  now: z.string().optional(),
  /** Deletes the stored data before the app starts. */
  reset: z.stringbool().optional(),
  /** Loads the sample data on the first launch. Implies `onboarded`. */
  sample: z.stringbool().optional(),
  onboarded: z.stringbool().optional(),
  /** Starts with the lifetime purchase. */
  premium: z.stringbool().optional(),
  /** Sets the app's theme preference. */
  theme: z.enum(['light', 'dark']).optional(),
  /** The phone's language. */
  language: z.enum(['en', 'zh-Hans']).optional(),
  apiUrl: z.url().optional(),
  insetTop: z.coerce.number().nonnegative().optional(),
  insetBottom: z.coerce.number().nonnegative().optional(),
  textScale: z.coerce.number().positive().optional(),
  biometry: z.enum(['face', 'fingerprint']).optional(),
  notificationPermission: z.enum(['granted', 'denied']).optional(),
  /** Makes every storage read fail, which opens the recovery screen. */
  readFailure: z.stringbool().optional(),
  /** Defaults to true in a window that is wider than a phone. */
  frame: z.stringbool().optional(),
});

/** The preview's URL parameters. */
export type PreviewOptions = z.output<typeof previewOptionsSchema>;

export function parsePreviewOptions(query: string): PreviewOptions {
  return previewOptionsSchema.parse(
    Object.fromEntries(new URLSearchParams(query)),
  );
}

export function formatPreviewQuery(options: PreviewOptions): string {
  const parameters = Object.entries(options)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return `?${new URLSearchParams(parameters)}`;
}
