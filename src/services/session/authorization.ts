import { formatAuthorization } from '@/api/client';
import type { AppThunk } from '@/store/types';

export type AuthorizationHeaders = { Authorization: string };

/** Returns unexpired credentials for a request that a native module makes, such as a download. */
export const getAuthorizationHeaders =
  (): AppThunk<Promise<AuthorizationHeaders>> =>
  async (_dispatch, _getState, { tokenManager }) => ({
    Authorization: formatAuthorization(await tokenManager.getAccessToken()),
  });
