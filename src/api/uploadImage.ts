import type { FormFile } from '../services';
import { uploadMedia } from './generated';

// On Android the timeout covers the whole upload, not a pause in it.
const UPLOAD_TIMEOUT_MS = 90_000;

/** Resolves with the image key. `orgId` is null for a profile photo or a support screenshot. */
export async function uploadImage(file: FormFile, orgId: string | null): Promise<string> {
  const formData = new FormData();
  formData.append('file', file as Blob);
  const { data } = await uploadMedia({
    query: { orgId },
    body: { file: file as Blob },
    // The generated serializer would JSON-encode React Native's file descriptor.
    bodySerializer: () => formData,
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return data.imageKey;
}
