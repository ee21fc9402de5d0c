import type { ImageSource } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Attachment } from '@/api';
import type { OutgoingAttachment } from '@/services/adapters/files';
import { getImageSource } from '@/services/attachments/readAttachment';
import { useAppDispatch } from '@/store/hooks';

/** Returns an expo-image source for a stored attachment, or for the copy of an outgoing one. */
export function useAttachmentImage(attachment: Attachment | OutgoingAttachment) {
  const dispatch = useAppDispatch();
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<{ requestKey: string; source?: ImageSource }>();
  const requestKey = `${attachment.id}:${reloadCount}`;
  const loadSource = useEffectEvent(() => dispatch(getImageSource(attachment)));

  useEffect(() => {
    let isCurrent = true;
    void loadSource()
      .catch(() => undefined)
      .then((source) => isCurrent && setResult({ requestKey, source }));
    return () => {
      isCurrent = false;
    };
  }, [requestKey]);

  // A recycled row must not show the previous attachment.
  const isSettled = result?.requestKey === requestKey;
  return {
    source: isSettled ? result.source : undefined,
    hasError: isSettled && !result.source,
    reload: () => setReloadCount((count) => count + 1),
  };
}
