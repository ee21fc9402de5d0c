import type { Files, PickedFile } from '@/services/adapters/files';

const STORE_NAME = 'copies';

function getResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function openCopyStore(): Promise<IDBObjectStore> {
  const request = indexedDB.open('counterdesk.dev.files');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  const database = await getResult(request);
  return database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
}

async function readCopy(id: string): Promise<Blob> {
  return getResult<Blob>((await openCopyStore()).get(id));
}

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return response.blob();
}

function describeFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return { uri, fileName: file.name, contentType: file.type, sizeBytes: file.size };
}

/** Picks with a file input, keeps copies in IndexedDB, and opens a file as a browser download. */
export const fakeFiles: Files = {
  pickFiles: (source) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = source === 'files' ? '' : 'image/*';
      input.multiple = source !== 'camera';
      input.onchange = () => resolve(Array.from(input.files ?? [], describeFile));
      input.oncancel = () => resolve([]);
      input.click();
    }),

  async keepCopy(id, { uri }) {
    const blob = await fetchBlob(uri);
    await getResult((await openCopyStore()).put(blob, id));
  },

  getCopyUri: async (id) => URL.createObjectURL(await readCopy(id)),

  deleteCopy: async (id) => getResult((await openCopyStore()).delete(id)),

  async createUploadForm({ id, fileName }) {
    const form = new FormData();
    form.append('file', await readCopy(id), fileName);
    return form;
  },

  async openFile({ url, headers, fileName }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await fetchBlob(url, headers));
    link.download = fileName;
    link.click();
  },

  deleteDownloads: async () => {},
};
