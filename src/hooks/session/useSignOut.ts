import { useState } from 'react';

import { endSession } from '@/services/session/signOut';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasUnsyncedText } from '@/store/slices/draftsSlice';

export function useSignOut() {
  const dispatch = useAppDispatch();
  const hasUnsyncedText = useAppSelector(selectHasUnsyncedText);
  const [isConfirming, setIsConfirming] = useState(false);

  const signOut = () => void dispatch(endSession('signed_out'));

  return {
    isConfirming,
    requestSignOut: hasUnsyncedText ? () => setIsConfirming(true) : signOut,
    cancelSignOut: () => setIsConfirming(false),
    signOut,
  };
}
