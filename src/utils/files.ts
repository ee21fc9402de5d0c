const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

/** True for the image types that both platforms can display and the server serves as images. */
export function isImage(contentType: string): boolean {
  return /^image\/(png|jpeg|gif|webp|heic|heif|avif|bmp)$/.test(contentType);
}

/** "12 KB" or "3.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}
