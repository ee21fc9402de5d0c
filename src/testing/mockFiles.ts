import type { Files, PickedFile } from '@/services/adapters/files';

export function buildPickedFile(fields: Partial<PickedFile> = {}): PickedFile {
  const file = { fileName: 'manual.pdf', contentType: 'application/pdf', sizeBytes: 2048 };
  return { uri: 'file:///cache/picked', ...file, ...fields };
}

export function createMockFiles(pickedFiles: PickedFile[] = []) {
  return {
    pickFiles: jest.fn().mockResolvedValue(pickedFiles),
    keepCopy: jest.fn(),
    getCopyUri: jest.fn(async (id: string) => `file:///outgoing/${id}`),
    deleteCopy: jest.fn(),
    createUploadForm: jest.fn(async () => new FormData()),
    openFile: jest.fn(),
    deleteDownloads: jest.fn(),
  } satisfies Files;
}
