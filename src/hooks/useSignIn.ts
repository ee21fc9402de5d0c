import { useState } from 'react';

import { startSignIn } from '@/services/session/signIn';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { selectIsVerifyingSignIn, selectSignInNotice } from '@/store/slices/sessionSlice';

export function useSignIn() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isVerifying = useAppSelector(selectIsVerifyingSignIn);
  const notice = useAppSelector(selectSignInNotice);
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);

  async function signIn(): Promise<void> {
    setIsBrowserOpen(true);
    await dispatch(startSignIn());
    setIsBrowserOpen(false);
  }

  return {
    isOnline,
    isSigningIn: isBrowserOpen || isVerifying,
    notice: isOnline ? notice : ('offline' as const),
    signIn,
  };
}
