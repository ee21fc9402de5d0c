import { countCharacters, MAX_MESSAGE_LENGTH } from '@/services/sending/rules';
import type { DraftContent } from '@/store/draftMerging';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

const MIN_IMPROVE_LENGTH = 10;

export function useAiAvailability({ body, kind }: DraftContent) {
  const isOnline = useAppSelector(selectIsOnline);
  const isConfigured = useAppSelector((state) => selectCurrentUser(state)?.features.ai ?? false);
  const length = countCharacters(body);

  return {
    isConfigured,
    canRequest: {
      suggest: isOnline && kind === 'reply' && length === 0,
      improve: isOnline && length >= MIN_IMPROVE_LENGTH && length <= MAX_MESSAGE_LENGTH,
    },
  };
}
