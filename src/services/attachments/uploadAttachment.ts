import { type Attachment, getErrorMessage } from '@/api';
import { toApiError } from '@/api/client';
import type { OutgoingAttachment } from '@/services/adapters/files';
import {
  selectUpload,
  type Upload,
  uploadStarted,
  uploadUpdated,
} from '@/store/slices/uploadsSlice';
import type { AppThunk } from '@/store/types';
import { waitForState } from '@/store/waitForState';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

const postFile =
  (attachment: OutgoingAttachment, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { files, httpClient }) => {
    const setUpload = (upload: Upload) => dispatch(uploadUpdated({ id: attachment.id, upload }));
    try {
      const form = await files.createUploadForm(attachment);
      const { data } = await httpClient.post<Attachment>('/attachments', form, {
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        // Outside a browser, axios would label the form as URL-encoded.
        headers: { 'Content-Type': 'multipart/form-data' },
        onUploadProgress: ({ progress = 0 }) => setUpload({ state: 'uploading', progress }),
      });
      setUpload({ state: 'uploaded', serverId: data.id });
    } catch (error) {
      const fallbackMessage = `Couldn't upload ${attachment.fileName}.`;
      setUpload({
        state: 'failed',
        errorMessage: getErrorMessage(toApiError(error), fallbackMessage),
      });
    }
  };

/**
 * Uploads the file unless that is done or under way, and resolves with the settled upload.
 * Discarding the upload cancels the request and resolves with undefined.
 */
export const uploadAttachment =
  (attachment: OutgoingAttachment): AppThunk<Promise<Upload | undefined>> =>
  async (dispatch, getState) => {
    const { id } = attachment;
    const abortController = new AbortController();
    const upload = selectUpload(getState(), id);
    if (!upload || upload.state === 'failed') {
      dispatch(uploadStarted(id));
      void dispatch(postFile(attachment, abortController.signal));
    }
    await dispatch(waitForState((state) => selectUpload(state, id)?.state !== 'uploading'));
    abortController.abort();
    return selectUpload(getState(), id);
  };
