import { api } from '@/api';
import { revokeRefreshToken } from '@/api/oauth';
import { sessionEnded, type SessionEndReason, unsyncedTextDiscarded } from '@/store/actions';
import type { AppThunk } from '@/store/types';

import { readSecret, writeSecret } from './secrets';

export const endSession =
  (reason: SessionEndReason): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { tokenManager, tokenStorage }) => {
    const tokenRemoval = tokenManager.removeTokens();
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    if (reason === 'signed_out' || reason === 'deactivated') dispatch(unsyncedTextDiscarded());

    const tokens = await tokenRemoval;
    if (!tokens) return;
    const refreshTokens = (await readSecret(tokenStorage, 'pendingRevocations')) ?? [];
    await writeSecret(tokenStorage, 'pendingRevocations', [...refreshTokens, tokens.refreshToken]);
    await dispatch(sendPendingRevocations());
  };

/** Revokes ended sessions, with their device tokens. A failed one stays queued for the next resync. */
export const sendPendingRevocations =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { publicClient, tokenStorage }) => {
    const readQueue = async () => (await readSecret(tokenStorage, 'pendingRevocations')) ?? [];
    for (const refreshToken of await readQueue()) {
      try {
        await revokeRefreshToken(publicClient, refreshToken);
      } catch {
        return;
      }
      const remainingTokens = (await readQueue()).filter((token) => token !== refreshToken);
      await writeSecret(tokenStorage, 'pendingRevocations', remainingTokens);
    }
  };
