import { useState } from 'react';

import { CameraPermissionError, type FileSource } from '@/services/adapters/files';
import { attachFiles } from '@/services/attachments/attachFiles';
import { useAppDispatch } from '@/store/hooks';
import { showToast } from '@/utils/toast';

export function useFilePicker(ticketId: string) {
  const dispatch = useAppDispatch();
  const [isCameraBlocked, setIsCameraBlocked] = useState(false);

  async function pickFiles(source: FileSource): Promise<void> {
    try {
      const refusal = await dispatch(attachFiles(ticketId, source));
      if (refusal) showToast(refusal, { tone: 'error' });
    } catch (error) {
      if (error instanceof CameraPermissionError) setIsCameraBlocked(true);
      else showToast("Couldn't attach that file. Try again.", { tone: 'error' });
    }
  }

  return { pickFiles, isCameraBlocked, dismissCameraNotice: () => setIsCameraBlocked(false) };
}
