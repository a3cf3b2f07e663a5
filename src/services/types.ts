import type {AxiosRequestConfig} from 'axios';

/** The subset of async-storage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  clear(): Promise<void>;
}

export const SECURE_KEYS = ['pinHash', 'pinAttempts', 'authTokens'] as const;
export type SecureKey = (typeof SECURE_KEYS)[number];

export interface SecureStorage {
  /** Resolves null for a missing item. A rejection never means "missing". */
  getItem(key: SecureKey): Promise<string | null>;
  setItem(key: SecureKey, value: string): Promise<void>;
  removeItem(key: SecureKey): Promise<void>;
}

export type BiometryKind = 'face' | 'fingerprint';

export interface Biometrics {
  /** Resolves null when the phone has no enrolled biometry. */
  getKind(): Promise<BiometryKind | null>;
  /** Resolves false when the user cancels or is not recognised. */
  authenticate(prompt: {title: string; cancel: string}): Promise<boolean>;
}

export type ReminderId = 'deposit' | 'entry';
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderText {
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Repeats daily at the wall-clock `time` (HH:mm), replacing any with this id. */
  schedule(id: ReminderId, time: string, text: ReminderText): Promise<void>;
  cancel(id: ReminderId): Promise<void>;
  openSettings(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (id: ReminderId) => void): () => void;
}

export const PRODUCT_IDS = {
  yearly: 'app.tallyjar.premium.yearly',
  lifetime: 'app.tallyjar.premium.lifetime',
} as const;
export type ProductId = (typeof PRODUCT_IDS)[keyof typeof PRODUCT_IDS];

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the store's currency. */
  displayPrice: string;
}

/** What the server needs to verify a purchase with its store. */
export interface PurchaseProof {
  store: 'appStore' | 'playStore';
  productId: ProductId;
  proof: string;
}

export interface StoreEntitlement {
  /** Milliseconds since the Unix epoch. */
  premiumUntil: number | null;
  lifetime: boolean;
  proofs: PurchaseProof[];
}

export type PurchaseResult =
  | {status: 'purchased'; entitlement: StoreEntitlement}
  | {status: 'cancelled'}
  | {status: 'pending'};

/** Every method rejects when the store is unavailable or reports a failure. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report a size. */
  byteCount: number | null;
  /** Resolves null, without reading, when the file exceeds `maxByteCount`. */
  readBytes(maxByteCount: number): Promise<Uint8Array | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

export interface Files {
  /** Resolves null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface BackgroundTasks {
  /** Runs `task` whenever the system grants background time. */
  register(task: () => Promise<void>): void;
}

export interface CrashReporter {
  captureError(error: unknown): void;
}

export interface Haptics {
  trigger(feedback: 'selection' | 'success' | 'error'): void;
}

export interface Locale {
  /** BCP 47 tags, the most preferred first. */
  getLanguageTags(): string[];
  /** ISO 4217 codes, the most preferred first. */
  getCurrencyCodes(): string[];
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface ScreenPrivacy {
  /** Keeps the app's content out of the app switcher. */
  setEnabled(isEnabled: boolean): void;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface Network {
  /** Undefined selects axios's adapter for the platform. */
  httpAdapter?: AxiosRequestConfig['adapter'];
  openSocket(url: string, listeners: SocketListeners): Socket;
}

/** Everything outside the JavaScript engine. Each entry point supplies one. */
export interface Services {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  biometrics: Biometrics;
  notifier: Notifier;
  billing: BillingService;
  files: Files;
  backgroundTasks: BackgroundTasks;
  crashReporter: CrashReporter;
  haptics: Haptics;
  locale: Locale;
  clock: Clock;
  screenPrivacy: ScreenPrivacy;
  network: Network;
  apiBaseUrl: string;
  appVersion: string;
}
