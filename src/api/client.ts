import { type AxiosInstance, create, isAxiosError } from 'axios';

import type { ApiError } from './errors';
import type { Problem } from './generated/api';

const REQUEST_TIMEOUT_MS = 15_000;
const BEARER_PREFIX = 'Bearer ';

export type AccessTokenSource = {
  getAccessToken: () => Promise<string>;
  replaceAccessToken: (rejectedAccessToken: string) => Promise<string>;
};

export function formatAuthorization(accessToken: string): string {
  return BEARER_PREFIX + accessToken;
}

export function createPublicClient(apiUrl: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The default, `storeId[]=a`, is not a repeated parameter to the server.
    paramsSerializer: { indexes: null },
  });
}

/** Creates a client that sends the bearer token, and repeats a request once after a 401. */
export function createAuthorizedClient(apiUrl: string, tokens: AccessTokenSource): AxiosInstance {
  const client = createPublicClient(apiUrl);
  const retryClient = createPublicClient(apiUrl);

  client.interceptors.request.use(async (config) => {
    config.headers.Authorization = formatAuthorization(await tokens.getAccessToken());
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) throw error;
    const { config } = error.response;
    const rejectedToken = String(config.headers.Authorization).slice(BEARER_PREFIX.length);
    config.headers.Authorization = formatAuthorization(
      await tokens.replaceAccessToken(rejectedToken),
    );
    return retryClient.request(config);
  });

  return client;
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Problem | undefined>(error) || !error.response) {
    return { status: null, problem: null };
  }
  // A proxy answers with its own page, which has no `code`.
  const { status, data } = error.response;
  return { status, problem: data?.code ? data : null };
}
