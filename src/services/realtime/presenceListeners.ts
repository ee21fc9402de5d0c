import { socketEventReceived } from '@/store/actions';
import { isSameViewer, viewerExpired } from '@/store/slices/presenceSlice';
import type { AppStartListening } from '@/store/types';

const VIEWER_TIMEOUT_MS = 40_000;

export function addPresenceListeners(startAppListening: AppStartListening): void {
  startAppListening({
    actionCreator: socketEventReceived,
    effect: async ({ payload: event }, { condition, dispatch }) => {
      if (event.type !== 'presence.changed' || event.activity === 'left') return;
      const wasRenewed = await condition(
        (action) =>
          socketEventReceived.match(action) &&
          action.payload.type === 'presence.changed' &&
          isSameViewer(action.payload, event),
        VIEWER_TIMEOUT_MS,
      );
      if (!wasRenewed) dispatch(viewerExpired(event));
    },
  });
}
