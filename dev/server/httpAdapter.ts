import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {HttpError} from './HttpError';

export interface RouteRequest {
  body: unknown;
  query: URLSearchParams;
  getHeader(name: string): string;
}

/** Keyed by method and path. A handler that returns nothing answers 204. */
export type Routes = Record<string, (request: RouteRequest) => object | void>;

/** Like axios's own adapters, throws for an error status. */
export function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: object | void,
  headers: Record<string, string> = {},
): AxiosResponse {
  const data = JSON.stringify(body) ?? '';
  const response = {config, status, statusText: '', headers, data};
  if (status >= 400) {
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(message, undefined, config, undefined, response);
  }
  return response;
}

export function createHttpAdapter(routes: Routes): AxiosAdapter {
  return async config => {
    const url = new URL(config.url ?? '');
    const route = `${config.method?.toUpperCase()} ${url.pathname}`;
    try {
      const handleRequest = routes[route];
      if (!handleRequest) {
        throw new HttpError(404, 'notFound', `No route for ${route}`);
      }
      const body = handleRequest({
        body: config.data ? JSON.parse(config.data) : undefined,
        query: url.searchParams,
        getHeader: name => String(config.headers.get(name) ?? ''),
      });
      return createResponse(config, body ? 200 : 204, body);
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const {status, code, message} = error;
      return createResponse(config, status, {code, message});
    }
  };
}
