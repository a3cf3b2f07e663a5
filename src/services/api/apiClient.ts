import {type Client, createClient} from '../../types/api/client';
import type {Services} from '../types';

const REQUEST_TIMEOUT_MS = 15_000;

export function createApiClient(
  services: Pick<Services, 'apiBaseUrl' | 'network'>,
): Client {
  return createClient({
    baseURL: services.apiBaseUrl,
    adapter: services.network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });
}
