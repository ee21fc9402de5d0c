import type { ImageSource } from 'expo-image';

import type { Attachment } from '@/api';
import type { OutgoingAttachment, RemoteFile } from '@/services/adapters/files';
import { getAuthorizationHeaders } from '@/services/session/authorization';
import type { AppThunk } from '@/store/types';

const getRemoteFile =
  (attachment: Attachment): AppThunk<Promise<RemoteFile>> =>
  async (dispatch, _getState, { apiUrl }) => ({
    ...attachment,
    url: `${apiUrl}/attachments/${attachment.id}`,
    // Offline with an expired token, a file that was loaded before is still in the cache.
    headers: await dispatch(getAuthorizationHeaders()).catch(() => ({})),
  });

export const getImageSource =
  (attachment: Attachment | OutgoingAttachment): AppThunk<Promise<ImageSource>> =>
  async (dispatch, _getState, { files }) => {
    if (!('isDamaged' in attachment)) return { uri: await files.getCopyUri(attachment.id) };
    const { url, headers } = await dispatch(getRemoteFile(attachment));
    return { uri: url, headers, cacheKey: attachment.id };
  };

export const openAttachment =
  (attachment: Attachment): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { files }) =>
    files.openFile(await dispatch(getRemoteFile(attachment)));
