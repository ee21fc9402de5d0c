import type { Message } from '@/api';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

/** Returns "You" for the user's own message. */
export function useAuthorName(message: Pick<Message, 'authorId' | 'authorName'>): string | null {
  const userId = useAppSelector(selectCurrentUser)?.id;
  return message.authorId === userId ? 'You' : message.authorName;
}
