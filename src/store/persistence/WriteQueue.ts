import {mapValues} from 'lodash-es';
import type {KeyValueStorage} from '../../services/types';

export const WRITE_RETRY_DELAY_MS = 3000;

export interface WriteListeners {
  onWriteFailed(error: unknown): void;
  onWriteRecovered(): void;
}

type Encoders = Record<string, () => string>;

/**
 * Writes changed keys one batch at a time, and retries until a batch succeeds.
 * Everything enqueued in one synchronous run shares a batch, which makes an
 * action atomic.
 */
export class WriteQueue {
  private encoders: Encoders = {};
  private drainPromise: Promise<void> | null = null;
  private endRetryDelay: (() => void) | null = null;
  private isDiscarding = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly listeners: WriteListeners,
  ) {}

  /** `encode` runs when the batch is written, so it returns the latest value. */
  enqueue(key: string, encode: () => string): void {
    this.encoders[key] = encode;
    this.drainPromise ??= Promise.resolve().then(() => this.drain());
  }

  /** Resolves when everything enqueued is stored; stays pending while writes fail. */
  async flush(): Promise<void> {
    await this.drainPromise;
  }

  retryNow(): void {
    this.endRetryDelay?.();
  }

  /** Drops the unwritten values, and waits for a write in progress. */
  async discard(): Promise<void> {
    this.isDiscarding = true;
    this.retryNow();
    await this.flush();
    this.encoders = {};
    this.isDiscarding = false;
  }

  private async drain(): Promise<void> {
    let hasFailed = false;
    while (Object.keys(this.encoders).length > 0 && !this.isDiscarding) {
      const batch = this.encoders;
      this.encoders = {};
      try {
        await this.storage.setMany(mapValues(batch, encode => encode()));
      } catch (error) {
        this.encoders = {...batch, ...this.encoders};
        if (!hasFailed) {
          hasFailed = true;
          this.listeners.onWriteFailed(error);
        }
        await this.waitForRetry();
      }
    }
    this.drainPromise = null;
    if (hasFailed) {
      this.listeners.onWriteRecovered();
    }
  }

  private waitForRetry(): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, WRITE_RETRY_DELAY_MS);
      this.endRetryDelay = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}
