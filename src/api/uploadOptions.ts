import type { AxiosProgressEvent } from 'axios';
import type { Files, FormFile, PickedFile } from '../services';

// On Android the timeout covers the whole upload, not a pause in it.
const UPLOAD_TIMEOUT_MS = 90_000;
// The server also reads the file before it responds.
const TABLE_UPLOAD_TIMEOUT_MS = 180_000;

interface FileBodyOptions {
  body: { file: Blob };
  bodySerializer(): FormData;
  timeout: number;
}

/** Options for a generated call whose multipart body has the field `file`. */
export function toFileBodyOptions(file: FormFile): FileBodyOptions {
  const formData = new FormData();
  formData.append('file', file as Blob);
  // The generated serializer would JSON-encode React Native's file descriptor.
  return { body: { file: file as Blob }, bodySerializer: () => formData, timeout: UPLOAD_TIMEOUT_MS };
}

/** `onProgress` receives the sent fraction, from 0 to 1. */
export async function toUploadOptions(
  files: Files,
  file: PickedFile,
  onProgress?: (fraction: number) => void,
): Promise<FileBodyOptions & { onUploadProgress(event: AxiosProgressEvent): void }> {
  return {
    ...toFileBodyOptions(await files.toFormFile(file.uri, 'application/octet-stream')),
    timeout: TABLE_UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  };
}
