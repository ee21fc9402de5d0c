export { api } from './api';
export * from './errors';
export * from './generated/api';
export type {
  AttachmentResponse as Attachment,
  DraftResponse as Draft,
  MessageResponse as Message,
  NotificationPrefsResponse as NotificationPrefs,
  RequesterResponse as Requester,
  SavedReplyResponse as SavedReply,
  SavedViewResponse as SavedView,
  TicketResponse as Ticket,
} from './generated/api';
