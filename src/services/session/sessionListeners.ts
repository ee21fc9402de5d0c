import { isRejectedWithValue } from '@reduxjs/toolkit';

import { getProblem } from '@/api';
import { resyncRequested } from '@/store/actions';
import { selectHasSession } from '@/store/slices/sessionSlice';
import type { AppStartListening } from '@/store/types';

import { restoreSession } from './signIn';
import { endSession, sendPendingRevocations } from './signOut';

export function addSessionListeners(startAppListening: AppStartListening): void {
  startAppListening({
    matcher: isRejectedWithValue,
    effect: async (action, { dispatch, getState }) => {
      if (!selectHasSession(getState())) return;
      const code = getProblem(action.payload)?.code;
      if (code === 'staff_account_required') await dispatch(endSession('not_staff'));
      if (code === 'account_deactivated') await dispatch(endSession('deactivated'));
    },
  });

  startAppListening({
    actionCreator: resyncRequested,
    effect: async (_action, { dispatch }) => {
      await Promise.all([dispatch(sendPendingRevocations()), dispatch(restoreSession())]);
    },
  });
}
