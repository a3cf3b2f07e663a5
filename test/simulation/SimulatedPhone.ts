import type {AxiosAdapter} from 'axios';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import type {InMemoryServer} from '../../dev/server/InMemoryServer';
import {PRODUCT_IDS, type Services} from '../../src/services/types';
import {type AppStore, createAppStore} from '../../src/store/appStore';
import {preferencesChanged} from '../../src/store/preferencesSlice';
import {loadStoredData} from '../../src/store/storageThunks';
import {createNetworkError} from '../support/interceptRequests';

export type NetworkFault = 'loseRequest' | 'loseResponse' | 'repeatRequest';

export interface PhoneEnvironment {
  server: InMemoryServer;
  /** Resolves after a varying number of microtasks. */
  waitForLatency(): Promise<void>;
  onStored(values: Record<string, string>): void;
}

/** One run of the app, from launch until it is killed. */
interface AppProcess {
  isKilled: boolean;
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** A real store whose storage and network are slow, and whose process can be killed. */
export class SimulatedPhone {
  readonly fakes = createFakeServices();
  store!: AppStore;
  isOffline = false;
  /** Each applies to one of the next requests. */
  faults: NetworkFault[] = [];
  /** Delivers the latest push to the server once more. */
  replayLastPush: () => Promise<unknown> = async () => {};
  private process: AppProcess = {isKilled: false};

  constructor(private readonly environment: PhoneEnvironment) {
    this.fakes.billing.grantPurchase(PRODUCT_IDS.lifetime);
  }

  /** Kills the running process, in the middle of whatever it is doing. */
  async restart(): Promise<void> {
    this.process.isKilled = true;
    this.process = {isKilled: false};
    this.store = createAppStore(this.createServices(this.process));
    await this.store.dispatch(loadStoredData());
    this.store.dispatch(
      preferencesChanged({
        storeEntitlement: {premiumUntil: null, lifetime: true},
      }),
    );
  }

  private createServices(process: AppProcess): Services {
    const {storage, secureStorage, network} = this.fakes;
    const {waitForLatency} = this.environment;
    const addLatency =
      <Args extends unknown[], Result>(
        operation: (...args: Args) => Promise<Result>,
      ) =>
      async (...args: Args): Promise<Result> => {
        await waitForLatency();
        try {
          return await (process.isKilled ? waitForever() : operation(...args));
        } finally {
          await waitForLatency();
          if (process.isKilled) {
            await waitForever();
          }
        }
      };
    return {
      ...this.fakes,
      storage: {
        ...storage,
        setMany: addLatency(values => {
          this.environment.onStored(values);
          return storage.setMany(values);
        }),
      },
      secureStorage: {
        getItem: addLatency(secureStorage.getItem),
        setItem: addLatency(secureStorage.setItem),
        removeItem: addLatency(secureStorage.removeItem),
      },
      network: {...network, httpAdapter: addLatency(this.sendRequest)},
    };
  }

  private readonly sendRequest: AxiosAdapter = async config => {
    const {server, waitForLatency} = this.environment;
    const fault = this.faults.shift();
    if (this.isOffline || fault === 'loseRequest') {
      throw createNetworkError();
    }
    // A request that has left the phone arrives even if the process is killed.
    await waitForLatency();
    const deliverRequest = (): Promise<unknown> =>
      server.httpAdapter(config).catch(() => {});
    if (config.url?.endsWith('/sync/push')) {
      this.replayLastPush = deliverRequest;
    }
    if (fault) {
      await deliverRequest();
    }
    if (fault === 'loseResponse') {
      throw createNetworkError();
    }
    return server.httpAdapter(config);
  };
}
