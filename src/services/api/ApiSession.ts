import type {Client} from '../../types/api/client';
import {refreshTokens} from '../../types/api/sdk.gen';
import type {Tokens} from '../../types/api/types.gen';
import type {Services} from '../types';
import {createApiClient} from './apiClient';
import {getFailureCode, SessionExpiredError} from './apiFailure';
import {readTokens, writeTokens} from './tokenStorage';

/** To be spread into the options of a generated API function. */
export interface RequestOptions {
  client: Client;
  auth: string;
  signal: AbortSignal;
}

export type SendRequest<Data> = (
  options: RequestOptions,
) => Promise<{data: Data}>;

/** One user's authorised requests, from sign-in until `close`. */
export class ApiSession {
  private readonly client: Client;
  private readonly abortController = new AbortController();
  private tokens: Tokens | null = null;
  private refreshPromise: Promise<Tokens> | null = null;

  constructor(
    private readonly services: Services,
    private readonly userId: string,
    private readonly onExpired: () => void,
  ) {
    this.client = createApiClient(services);
  }

  get isClosed(): boolean {
    return this.abortController.signal.aborted;
  }

  /** Cancels the requests in flight. */
  close(): void {
    this.abortController.abort();
  }

  /** Call it between an `await` and a write, to discard a late response. */
  assertOpen(): void {
    if (this.isClosed) {
      throw new SessionExpiredError('The session is closed');
    }
  }

  async getAccessToken(): Promise<string> {
    return (await this.getTokens()).accessToken;
  }

  /** After a 401, refreshes the tokens and sends the request once more. */
  async request<Data>(send: SendRequest<Data>): Promise<Data> {
    try {
      return await this.sendWithRefresh(send);
    } catch (error) {
      if (!this.isClosed && getFailureCode(error) === 'unauthorized') {
        this.onExpired();
      }
      throw error;
    }
  }

  private async sendWithRefresh<Data>(send: SendRequest<Data>): Promise<Data> {
    const tokens = await this.getTokens();
    try {
      return await this.sendWithTokens(send, tokens);
    } catch (error) {
      if (getFailureCode(error) !== 'unauthorized') {
        throw error;
      }
      return this.sendWithTokens(send, await this.replaceTokens(tokens));
    }
  }

  private async sendWithTokens<Data>(
    send: SendRequest<Data>,
    {accessToken}: Tokens,
  ): Promise<Data> {
    const {signal} = this.abortController;
    const {data} = await send({client: this.client, auth: accessToken, signal});
    return data;
  }

  private async getTokens(): Promise<Tokens> {
    if (!this.tokens) {
      const tokens = await readTokens(this.services.secureStorage, this.userId);
      this.tokens ??= tokens;
    }
    if (!this.tokens) {
      throw new SessionExpiredError('The keychain has no tokens for the user');
    }
    return this.tokens;
  }

  /** Requests that were refused with the same tokens share one refresh. */
  private async replaceTokens(refusedTokens: Tokens): Promise<Tokens> {
    if (this.tokens !== refusedTokens) {
      return this.getTokens();
    }
    this.refreshPromise ??= this.rotateTokens(refusedTokens).finally(() => {
      this.refreshPromise = null;
    });
    return this.refreshPromise;
  }

  private async rotateTokens(oldTokens: Tokens): Promise<Tokens> {
    const tokens = await this.sendWithTokens(
      options =>
        refreshTokens({
          ...options,
          body: {refreshToken: oldTokens.refreshToken},
        }),
      oldTokens,
    );
    this.assertOpen();
    // Stored before use: using the new refresh token revokes the stored one.
    await writeTokens(this.services.secureStorage, this.userId, tokens);
    this.tokens = tokens;
    return tokens;
  }
}
