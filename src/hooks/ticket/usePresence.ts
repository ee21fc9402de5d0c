import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSocketStatus } from '@/store/slices/connectionSlice';
import {
  type Activity,
  presenceAnnounced,
  selectViewers,
  type Viewer,
} from '@/store/slices/presenceSlice';

const ANNOUNCE_INTERVAL_MS = 15_000;

/** Announces this user's `activity` on the ticket, and returns the colleagues who are on it. */
export function usePresence(ticketId: string, activity: Activity): Viewer[] {
  const dispatch = useAppDispatch();
  const viewers = useAppSelector((state) => selectViewers(state, ticketId), shallowEqual);
  const isSocketOpen = useAppSelector(selectSocketStatus) === 'open';
  const isPresent = useIsOnScreen() && isSocketOpen;
  const viewerCount = viewers.length;

  // The server stores no presence, so a change of `viewerCount` repeats it for a new viewer.
  useEffect(() => {
    if (!isPresent) return;
    const announcePresence = () => dispatch(presenceAnnounced({ ticketId, activity }));
    announcePresence();
    const intervalId = setInterval(announcePresence, ANNOUNCE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [activity, dispatch, isPresent, ticketId, viewerCount]);

  useEffect(() => {
    if (!isPresent) return;
    return () => {
      dispatch(presenceAnnounced({ ticketId, activity: 'left' }));
    };
  }, [dispatch, isPresent, ticketId]);

  return viewers;
}
