import createClient, { type Client } from 'openapi-fetch';

import { getPlatformServices } from '@/platform/platformServices';

import { ApiError, CodedError } from './errors';
import type { paths } from './schema';

const RESPONSE_TIMEOUT_MS = 30_000;

export type ApiClient = Client<paths>;

export interface ApiCredentials {
  token: string;
  onUnauthorized?: (error: ApiError) => void;
}

interface ApiClientOptions {
  baseUrl: string;
  credentials?: ApiCredentials;
  sendRequest?: typeof fetch;
}

/** Every call of the client rejects with an ApiError for a status outside 2xx. */
export function createApiClient({
  baseUrl,
  credentials,
  sendRequest,
}: ApiClientOptions): ApiClient {
  async function fetchOrThrow(request: Request): Promise<Response> {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), RESPONSE_TIMEOUT_MS);
    request.signal.addEventListener('abort', () => controller.abort());
    try {
      const response = await (sendRequest ?? fetch)(request, { signal: controller.signal });
      if (response.ok) return response;
      const isJson = response.headers.get('content-type')?.includes('json');
      const error = new ApiError(response.status, isJson ? await response.json() : {});
      if (error.status === 401) credentials?.onUnauthorized?.(error);
      throw error;
    } finally {
      clearTimeout(timeoutId);
    }
  }
  return createClient<paths>({
    baseUrl,
    fetch: fetchOrThrow,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });
}

let activeCredentials: ApiCredentials | undefined;

export function setActiveCredentials(credentials: ApiCredentials | undefined): void {
  activeCredentials = credentials;
}

/** Returns a client for the active club's session. */
export function getApi(): ApiClient {
  return createApiClient({ baseUrl: getPlatformServices().apiUrl, credentials: activeCredentials });
}

/** Returns a client for `token`, which need not be the active session's. */
export function createSessionApi(
  token: string,
  onUnauthorized?: ApiCredentials['onUnauthorized'],
): ApiClient {
  return createApiClient({
    baseUrl: getPlatformServices().apiUrl,
    credentials: { token, onUnauthorized },
  });
}

/** Returns a client without a token, whose 401 ends no session. */
export function getAnonymousApi(): ApiClient {
  return createApiClient({ baseUrl: getPlatformServices().apiUrl });
}

/** Returns the body of a call. A failure to send it or to read the reply gets the code `network`. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  try {
    return (await call).data as Data;
  } catch (error) {
    if (error instanceof CodedError) throw error;
    throw new CodedError('network', 'The request got no complete response', { cause: error });
  }
}
