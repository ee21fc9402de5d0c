import { sessionStarted } from '@/store/actions';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';
import type { AppThunk } from '@/store/types';

import { finishSignIn, restoreSession } from './signIn';
import { sendPendingRevocations } from './signOut';

/** Resumes the stored session and follows sign-in redirects. Returns the function that stops it. */
export const startSession =
  (): AppThunk<() => void> =>
  (dispatch, getState, { browserSignIn }) => {
    if (selectIsSignedIn(getState())) dispatch(sessionStarted());
    const unsubscribe = browserSignIn.addUrlListener((url) => void dispatch(finishSignIn(url)));
    // Both reject while the keychain is locked, and run again at the next resync.
    void Promise.allSettled([dispatch(restoreSession()), dispatch(sendPendingRevocations())]);
    return unsubscribe;
  };
