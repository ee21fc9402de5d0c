import { buildNotificationPrefs, buildUser } from './factories';

/** The answers that a signed-in app needs in the background of any test. */
export const DEFAULT_RESPONSES = {
  'GET /health/live': { status: 'ok' },
  'POST /auth/token': {
    access_token: 'new-access-token',
    refresh_token: 'new-refresh-token',
    expires_in: 900,
  },
  'POST /auth/revoke': null,
  'GET /me': buildUser(),
  'PUT /me/device': null,
  'GET /me/notification-prefs': buildNotificationPrefs(),
  'GET /staff': { items: [] },
  'GET /saved-views': { items: [] },
  'GET /saved-replies': { items: [] },
  'GET /drafts': { items: [] },
  'GET /tickets': { items: [], nextCursor: null },
  'GET /tickets/counts': { allOpen: 0, mine: 0, unassigned: 0, unread: 0 },
  'PUT /tickets/:ticketId/read': { lastReadAt: '2026-03-02T09:00:00.000Z' },
};
