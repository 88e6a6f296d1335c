import type { FormFile } from '../services';
import { uploadMedia } from './generated';
import { toFileBodyOptions } from './uploadOptions';

/** Resolves with the image key. `orgId` is null for a profile photo or a support screenshot. */
export async function uploadImage(file: FormFile, orgId: string | null): Promise<string> {
  const { data } = await uploadMedia({ query: { orgId }, ...toFileBodyOptions(file) });
  return data.imageKey;
}
