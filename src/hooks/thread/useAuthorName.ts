import type { Message } from '@/api';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';
import { isolateName } from '@/utils/text';

/** Returns "You" for the user's own message. */
export function useAuthorName(message: Pick<Message, 'authorId' | 'authorName'>): string | null {
  const userId = useAppSelector(selectCurrentUser)?.id;
  if (message.authorId === userId) return 'You';
  return message.authorName && isolateName(message.authorName);
}
