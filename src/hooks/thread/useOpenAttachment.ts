import { useState } from 'react';

import type { Attachment } from '@/api';
import { openAttachment } from '@/services/attachments/readAttachment';
import { useAppDispatch } from '@/store/hooks';
import { showToast } from '@/utils/toast';

export function useOpenAttachment(attachment: Attachment) {
  const dispatch = useAppDispatch();
  const [isOpening, setIsOpening] = useState(false);

  return {
    isOpening,
    async openAttachment(): Promise<void> {
      if (isOpening) return;
      setIsOpening(true);
      await dispatch(openAttachment(attachment)).catch(() =>
        showToast("Couldn't open the file. Try again.", { tone: 'error' }),
      );
      setIsOpening(false);
    },
  };
}
