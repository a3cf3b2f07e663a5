import {
  AxiosError,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {FakeNetwork} from '../../dev/fakes/network';
import {createResponse} from '../../dev/server/httpAdapter';

export type Interceptor = (
  config: InternalAxiosRequestConfig,
  forward: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

/** Intercepts the requests whose URL contains `path`, until the returned function is called. */
export function interceptRequests(
  network: FakeNetwork,
  path: string,
  interceptor: Interceptor,
): () => void {
  const {backend} = network;
  if (!backend) {
    throw new Error('network.backend is null');
  }
  const sendRequest = getAdapter(backend.httpAdapter);
  network.backend = {
    openSocket: (url, listeners) => backend.openSocket(url, listeners),
    httpAdapter: config =>
      config.url?.includes(path)
        ? interceptor(config, () => sendRequest(config))
        : sendRequest(config),
  };
  return () => {
    network.backend = backend;
  };
}

export function respondWith(
  status: number,
  body?: object,
  headers?: Record<string, string>,
): Interceptor {
  return async config => createResponse(config, status, body, headers);
}

export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export const loseResponse: Interceptor = async (_config, forward) => {
  await forward();
  throw createNetworkError();
};

/** Forwards the first `count` requests, and passes the later ones to `interceptor`. */
export function afterRequests(
  count: number,
  interceptor: Interceptor,
): Interceptor {
  let requestCount = 0;
  return (config, forward) =>
    ++requestCount > count ? interceptor(config, forward) : forward();
}

export const failConnection: Interceptor = () =>
  Promise.reject(createNetworkError());

interface HeldResponses {
  /** Resolves when the server has handled the first request. */
  handled: Promise<void>;
  release(): void;
}

/** Lets the server handle the requests, and delays its responses until `release`. */
export function holdResponses(
  network: FakeNetwork,
  path: string,
): HeldResponses {
  let release = (): void => {};
  const released = new Promise<void>(resolve => (release = resolve));
  const handled = new Promise<void>(resolve => {
    interceptRequests(network, path, async (_config, forward) => {
      const response = await forward();
      resolve();
      await released;
      return response;
    });
  });
  return {handled, release};
}
