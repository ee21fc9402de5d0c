import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {},
  File: class {
    exists = true;
    size = 10;
    uri?: string;
    constructor(...segments: string[]) {
      this.uri = segments.at(-1);
    }
  },
}));

async function pickPhoto(fileName: string, mimeType: string) {
  const assets = [{ uri: 'file:///photo', fileName, mimeType, width: 1, height: 1 }];
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  const [photo] = await deviceFiles.pickFiles('photos');
  return [photo?.fileName, photo?.contentType];
}

it('names a photo after the format that the picker wrote', async () => {
  expect(await pickPhoto('till.gif', 'image/gif')).toEqual(
    Platform.select({ ios: ['till.gif', 'image/gif'], android: ['till.jpg', 'image/jpeg'] }),
  );
});

it('keeps the name and type of a PNG', async () => {
  expect(await pickPhoto('till.png', 'image/png')).toEqual(['till.png', 'image/png']);
});

it('downloads to a name without the characters that Android refuses in a URI', async () => {
  await deviceFiles.openFile({
    id: 'A',
    url: 'https://example.com/attachments/A',
    headers: {},
    fileName: 'invoice[1]|copy.pdf',
    contentType: 'application/pdf',
    sizeBytes: 10,
  });

  expect(Sharing.shareAsync).toHaveBeenCalledWith('invoice_1__copy.pdf', expect.anything());
});
