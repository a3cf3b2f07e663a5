import {AxiosError, getAdapter} from 'axios';

import type {Network} from '../../src/services/types';

export interface FakeNetwork extends Network {
  /** Receives new requests and sockets. Null, the default, means offline. */
  backend: Network | null;
  /** The URL of every request, including those made offline. */
  readonly requestUrls: string[];
}

export function createFakeNetwork(backend: Network | null = null): FakeNetwork {
  const network: FakeNetwork = {
    backend,
    requestUrls: [],
    async httpAdapter(config) {
      network.requestUrls.push(config.url ?? '');
      if (!network.backend) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return getAdapter(network.backend.httpAdapter ?? ['xhr', 'http'])(config);
    },
    openSocket(url, listeners) {
      if (network.backend) {
        return network.backend.openSocket(url, listeners);
      }
      // A WebSocket reports a failed connection asynchronously.
      Promise.resolve().then(() => listeners.onClose());
      return {send() {}, close() {}};
    },
  };
  return network;
}
