import { queryOptions } from '@tanstack/react-query';
import {
  getMemberImportProgress,
  importMembers,
  type ImportMembersData,
  previewMemberImport,
  readData,
  toUploadOptions,
} from '../../api';
import { type Files, type PickedFile, useServices } from '../../services';
import { useActiveMembership } from '../../session';
import { useOnlineAction } from '../../sync';

const PROGRESS_INTERVAL_MS = 700;

/** By row number, the user id of an existing member, or null for a new member. */
export type Answers = Record<number, string | null>;

export type ImportQuery = ImportMembersData['query'];

export interface Upload {
  file: PickedFile;
  answers: Answers;
  onProgress(fraction: number): void;
}

async function toRegisterOptions(files: Files, { file, answers, onProgress }: Upload) {
  const options = await toUploadOptions(files, file, onProgress);
  const formData = options.bodySerializer();
  formData.append('answers', JSON.stringify(answers));
  return { ...options, bodySerializer: () => formData };
}

export function usePreviewImport() {
  const { files } = useServices();
  const { orgId } = useActiveMembership();
  return useOnlineAction([], async (upload: Upload) =>
    readData(previewMemberImport({ path: { orgId }, ...(await toRegisterOptions(files, upload)) })),
  );
}

export function useCommitImport() {
  const { files } = useServices();
  const { orgId } = useActiveMembership();
  return useOnlineAction(['membership', 'due', 'cash_entry'], async (upload: Upload & { query: ImportQuery }) =>
    readData(importMembers({ path: { orgId }, query: upload.query, ...(await toRegisterOptions(files, upload)) })),
  );
}

export const getProgressQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'memberImportProgress'],
    queryFn: () => readData(getMemberImportProgress({ path: { orgId } })),
    refetchInterval: PROGRESS_INTERVAL_MS,
    gcTime: 0,
    meta: { resources: [], isTransient: true },
  });
