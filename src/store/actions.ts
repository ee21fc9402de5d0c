import { createAction } from '@reduxjs/toolkit';

import type { SocketEvent } from '@/api';

export type SessionEndReason = 'signed_out' | 'expired' | 'deactivated' | 'not_staff';

/** Follows a sign-in, and a launch that is already signed in. */
export const sessionStarted = createAction('session/started');

/** Wipes everything that was loaded from the server. */
export const sessionEnded = createAction<SessionEndReason>('session/ended');

/** Also wipes drafts and unsent messages, which an expired session keeps for the same user. */
export const unsyncedTextDiscarded = createAction('session/unsyncedTextDiscarded');

export const socketEventReceived = createAction<SocketEvent>('socket/eventReceived');

/** Events may have been missed: the socket connected, or the app or the network came back. */
export const resyncRequested = createAction('connection/resyncRequested');

/** The user can no longer see the tickets with these ids. */
export const ticketsEvicted = createAction<string[]>('tickets/evicted');
