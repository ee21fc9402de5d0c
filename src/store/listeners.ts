import { addAttachmentListeners } from '@/services/attachments/attachmentListeners';
import { addConnectivityListeners } from '@/services/connectivity/connectivityListeners';
import { addDraftSyncListeners } from '@/services/draftSync/draftSyncListeners';
import { addDismissalListeners } from '@/services/notifications/dismissalListeners';
import { addNotificationListeners } from '@/services/notifications/notificationListeners';
import { addPrefsListeners } from '@/services/notifications/prefsListeners';
import { addPresenceListeners } from '@/services/realtime/presenceListeners';
import { addReferenceDataListeners } from '@/services/referenceDataListeners';
import { addSessionListeners } from '@/services/session/sessionListeners';
import { addEvictionListeners } from '@/services/tickets/evictionListeners';
import { addReadMarkListeners } from '@/services/tickets/readMarkListeners';
import { addTicketCountListeners } from '@/services/tickets/ticketCountListeners';

import type { AppStartListening } from './types';

export function addListeners(startAppListening: AppStartListening): void {
  addSessionListeners(startAppListening);
  addConnectivityListeners(startAppListening);
  addReferenceDataListeners(startAppListening);
  addNotificationListeners(startAppListening);
  addDismissalListeners(startAppListening);
  addPrefsListeners(startAppListening);
  addEvictionListeners(startAppListening);
  addReadMarkListeners(startAppListening);
  addTicketCountListeners(startAppListening);
  addPresenceListeners(startAppListening);
  addDraftSyncListeners(startAppListening);
  addAttachmentListeners(startAppListening);
}
