import {nanoid} from 'nanoid';
import {createApiClient} from '../../src/services/api/apiClient';
import {RECORD_FORMAT_VERSION} from '../../src/services/api/syncRequests';
import {type Network, PRODUCT_IDS} from '../../src/services/types';
import * as api from '../../src/types/api/sdk.gen';
import type {
  Entitlement,
  PartialRecordSet,
  PullResponse,
  PurchaseProof,
  PushResponse,
  ServerMessage,
  SignInResponse,
  Tokens,
} from '../../src/types/api/types.gen';
import type {Client} from '../../src/types/api/client';
import {zServerMessage} from '../../src/types/api/zod.gen';
import type {Mailbox} from '../signIn';

export interface Backend extends Mailbox {
  apiBaseUrl: string;
  network: Network;
}

function createEmail(): string {
  return `user${nanoid().replace(/\W/g, '').toLowerCase()}@example.com`;
}

export function createProof(): PurchaseProof {
  const productId = PRODUCT_IDS.lifetime;
  return {store: 'appStore', productId, proof: `fake:${productId}:${nanoid()}`};
}

/** One user's calls through the generated client, which validates each response. */
export class ContractClient {
  readonly client: Client;
  tokens: Tokens = {accessToken: 'none', refreshToken: 'none'};
  formatVersion = RECORD_FORMAT_VERSION;

  constructor(
    private readonly backend: Backend,
    readonly email = createEmail(),
  ) {
    this.client = createApiClient(backend);
  }

  get options(): {
    client: Client;
    auth: string;
    headers: {'X-Record-Format-Version': number};
  } {
    return {
      client: this.client,
      auth: this.tokens.accessToken,
      headers: {'X-Record-Format-Version': this.formatVersion},
    };
  }

  async requestCode(): Promise<string> {
    const body = {email: this.email, language: 'en'} as const;
    await api.requestSignInCode({client: this.client, body});
    return this.backend.getLastCode(this.email);
  }

  async verifyCode(code: string): Promise<SignInResponse> {
    const body = {email: this.email, code};
    const {data} = await api.verifySignInCode({client: this.client, body});
    this.tokens = data;
    return data;
  }

  async signIn(): Promise<SignInResponse> {
    return this.verifyCode(await this.requestCode());
  }

  async refresh(refreshToken: string): Promise<Tokens> {
    return (
      await api.refreshTokens({client: this.client, body: {refreshToken}})
    ).data;
  }

  async purchase(body = createProof()): Promise<Entitlement> {
    return (await api.submitPurchase({...this.options, body})).data;
  }

  async push(records: PartialRecordSet): Promise<PushResponse> {
    return (await api.pushRecords({...this.options, body: {records}})).data;
  }

  async pull(since = 0, limit?: number): Promise<PullResponse> {
    return (await api.pullRecords({...this.options, query: {since, limit}}))
      .data;
  }

  /** Runs `action` once subscribed. Resolves the next message, or null if the socket closes. */
  async receiveMessageAfter(
    action: () => Promise<unknown>,
  ): Promise<ServerMessage | null> {
    const {apiBaseUrl, network} = this.backend;
    const {accessToken} = this.tokens;
    let actionPromise: Promise<unknown> | undefined;
    const received = await new Promise<ServerMessage | null>(
      (resolve, reject) => {
        const socket = network.openSocket(
          `${apiBaseUrl.replace('http', 'ws')}/sync/live`,
          {
            onOpen: () =>
              socket.send(JSON.stringify({type: 'authenticate', accessToken})),
            onClose: () => resolve(null),
            onMessage(data) {
              const message = zServerMessage.parse(JSON.parse(data));
              if (message.type === 'ready') {
                actionPromise = action().catch(reject);
              } else {
                resolve(message);
                socket.close();
              }
            },
          },
        );
      },
    );
    await actionPromise;
    return received;
  }
}
