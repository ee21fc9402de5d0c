import { usePendingTask } from '@/hooks/usePendingTask';
import { startSignIn } from '@/services/session/signIn';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { selectIsVerifyingSignIn, selectSignInNotice } from '@/store/slices/sessionSlice';

export function useSignIn() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isVerifying = useAppSelector(selectIsVerifyingSignIn);
  const notice = useAppSelector(selectSignInNotice);
  const [isBrowserOpen, signIn] = usePendingTask(() => dispatch(startSignIn()));

  return {
    isOnline,
    isSigningIn: isBrowserOpen || isVerifying,
    notice: isOnline ? notice : ('offline' as const),
    signIn,
  };
}
