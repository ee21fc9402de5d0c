import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

export type FileSource = 'camera' | 'photos' | 'files';
export type FileInfo = { fileName: string; contentType: string; sizeBytes: number };
export type PickedFile = FileInfo & { uri: string };

/** A file that the app keeps under `id`. It has no URI, because iOS moves the app's directory. */
export type OutgoingAttachment = FileInfo & { id: string };

export type RemoteFile = FileInfo & { id: string; url: string; headers: Record<string, string> };

export class CameraPermissionError extends Error {}

export interface Files {
  /** Resolves with no files when the user cancels. Rejects with CameraPermissionError. */
  pickFiles(source: FileSource): Promise<PickedFile[]>;
  /** Copies a picked file to storage that the system does not purge. */
  keepCopy(id: string, file: PickedFile): Promise<void>;
  getCopyUri(id: string): Promise<string>;
  deleteCopy(id: string): Promise<void>;
  /** Returns a multipart body with the kept copy in its `file` field. */
  createUploadForm(attachment: OutgoingAttachment): Promise<FormData>;
  /** Downloads the file and offers it to other apps. */
  openFile(file: RemoteFile): Promise<void>;
  deleteDownloads(): Promise<void>;
}

const BINARY_CONTENT_TYPE = 'application/octet-stream';

// expo-file-system leaves these unescaped in a file's URI, which Android then refuses to parse.
const URI_UNSAFE_PATTERN = /[[\]|]/g;
const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // Without it iOS returns HEIC, which many mail clients cannot display.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const getCopy = (id: string) => new File(Paths.document, 'outgoing', id);
const getDownloadDirectory = () => new Directory(Paths.cache, 'attachments');

function describeFile(uri: string, fileName?: string | null, contentType?: string): PickedFile {
  const file = new File(uri);
  return {
    uri,
    fileName: fileName ?? file.name,
    contentType: contentType ?? BINARY_CONTENT_TYPE,
    sizeBytes: file.size,
  };
}

function describeImage({ uri, fileName, mimeType }: ImagePicker.ImagePickerAsset): PickedFile {
  const image = describeFile(uri, fileName, mimeType);
  if (Platform.OS !== 'android' || mimeType === 'image/png' || mimeType === 'image/jpeg') {
    return image;
  }
  // Android re-encodes any other format as JPEG, but reports the name and type of the original.
  const stem = image.fileName.replace(/\.\w+$/, '');
  return { ...image, fileName: `${stem}.jpg`, contentType: 'image/jpeg' };
}

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError('The camera permission is not granted.');
  return ImagePicker.launchCameraAsync(IMAGE_OPTIONS);
}

export const deviceFiles: Files = {
  async pickFiles(source) {
    if (source === 'files') {
      const { assets } = await DocumentPicker.getDocumentAsync({ multiple: true });
      return (assets ?? []).map(({ uri, name, mimeType }) => describeFile(uri, name, mimeType));
    }
    const { assets } = await (source === 'camera'
      ? launchCamera()
      : ImagePicker.launchImageLibraryAsync({ ...IMAGE_OPTIONS, allowsMultipleSelection: true }));
    return (assets ?? []).map(describeImage);
  },

  async keepCopy(id, { uri }) {
    const copy = getCopy(id);
    copy.parentDirectory.create({ idempotent: true });
    await new File(uri).copy(copy);
  },

  getCopyUri: async (id) => getCopy(id).uri,

  async deleteCopy(id) {
    const copy = getCopy(id);
    if (copy.exists) copy.delete();
  },

  async createUploadForm({ id, fileName, contentType }) {
    const form = new FormData();
    // React Native streams a part of this shape from disk. The DOM's types do not know it.
    const part = { uri: getCopy(id).uri, name: fileName, type: contentType };
    form.append('file', part as unknown as Blob);
    return form;
  },

  async openFile({ id, url, headers, fileName, contentType, sizeBytes }) {
    const file = new File(getDownloadDirectory(), id, fileName.replace(URI_UNSAFE_PATTERN, '_'));
    // An interrupted download leaves a shorter file.
    if (!file.exists || file.size !== sizeBytes) {
      file.parentDirectory.create({ idempotent: true, intermediates: true });
      await File.downloadFileAsync(url, file, { headers, idempotent: true });
    }
    await Sharing.shareAsync(file.uri, { mimeType: contentType, dialogTitle: fileName });
  },

  async deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
