import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosInstance } from 'axios';

import { toApiError } from './client';
import type { ApiError } from './errors';

type QueryArguments = { url: string; method?: string; body?: unknown; params?: unknown };
type QueryOptions = { timeoutMs?: number };
type QueryDependencies = {
  httpClient: AxiosInstance;
  tokenManager: { getSessionNumber: () => number };
};

export const axiosBaseQuery: BaseQueryFn<QueryArguments, unknown, ApiError, QueryOptions> = async (
  { url, method, body, params },
  { extra, signal },
  options?: QueryOptions,
) => {
  const { httpClient, tokenManager } = extra as QueryDependencies;
  const sessionNumber = tokenManager.getSessionNumber();
  try {
    const response = await httpClient.request<unknown>({
      url,
      method,
      params,
      signal,
      data: body,
      timeout: options?.timeoutMs,
    });
    // A response that outlives its session must not refill the wiped cache.
    if (tokenManager.getSessionNumber() !== sessionNumber) {
      return { error: { status: null, problem: null } };
    }
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};
