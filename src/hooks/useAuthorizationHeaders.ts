import { useEffect, useState } from 'react';

import {
  type AuthorizationHeaders,
  getAuthorizationHeaders,
} from '@/services/session/authorization';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSocketStatus } from '@/store/slices/connectionSlice';

/** Returns the headers with which an image component can load an attachment. */
export function useAuthorizationHeaders(): AuthorizationHeaders | undefined {
  const dispatch = useAppDispatch();
  const socketStatus = useAppSelector(selectSocketStatus);
  const [headers, setHeaders] = useState<AuthorizationHeaders>();

  // The socket reconnects when the token expires, so `socketStatus` also signals a new token.
  useEffect(() => {
    dispatch(getAuthorizationHeaders()).then(
      (newHeaders) =>
        setHeaders((previous) =>
          previous?.Authorization === newHeaders.Authorization ? previous : newHeaders,
        ),
      // Offline with an expired token, the image component can still read its own cache.
      () => setHeaders((previous) => previous ?? { Authorization: '' }),
    );
  }, [dispatch, socketStatus]);

  return headers;
}
