import type { Attachment } from '@/api';
import type { UnsentMessage } from '@/store/slices/unsentMessagesSlice';

export type ThreadAttachment = Attachment | UnsentMessage['attachments'][number];

export function isStoredAttachment(attachment: ThreadAttachment): attachment is Attachment {
  return 'isDamaged' in attachment;
}

export function isDamagedAttachment(attachment: ThreadAttachment): boolean {
  return isStoredAttachment(attachment) && attachment.isDamaged;
}
