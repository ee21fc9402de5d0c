import type { FileSource } from '@/services/adapters/files';
import { getAttachmentError } from '@/services/sending/rules';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { attachmentAdded, selectDraft } from '@/store/slices/draftsSlice';
import type { AppThunk } from '@/store/types';
import { createUuid } from '@/utils/uuid';

import { uploadAttachment } from './uploadAttachment';

/**
 * Lets the user pick files, and adds those within the limits to the ticket's draft.
 * Resolves with the reason why a file was left out, if one was.
 */
export const attachFiles =
  (ticketId: string, source: FileSource): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, { files }) => {
    let refusal: string | null = null;
    for (const file of await files.pickFiles(source)) {
      const limitError = getAttachmentError([
        ...selectDraft(getState(), ticketId).attachments,
        file,
      ]);
      if (limitError) {
        refusal ??= limitError;
        continue;
      }
      const { fileName, contentType, sizeBytes } = file;
      const attachment = { id: createUuid(), fileName, contentType, sizeBytes };
      await files.keepCopy(attachment.id, file);
      dispatch(attachmentAdded({ ticketId, attachment }));
      if (selectIsOnline(getState())) void dispatch(uploadAttachment(attachment));
    }
    return refusal;
  };
