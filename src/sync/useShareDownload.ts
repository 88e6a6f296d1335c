import type { UseMutationResult } from '@tanstack/react-query';
import qs from 'qs';
import { toApiUrl } from '../api';
import { AppError } from '../lib/AppError';
import { useServices } from '../services';
import { useActiveMembership, useSession } from '../session';
import { useOnlineAction } from './hooks';

export interface Download {
  /** Relative to `/orgs/{orgId}/`. */
  path: string;
  query?: object;
  fileName: string;
  mimeType: string;
}

/** Streams a file of the active organization to storage, since it can exceed memory, and opens the share sheet. */
export function useShareDownload(): UseMutationResult<void, Error, Download> {
  const { files, sharing } = useServices();
  const { orgId } = useActiveMembership();
  const token = useSession(state => state.token);
  return useOnlineAction([], async ({ path, query, fileName, mimeType }: Download) => {
    const url = toApiUrl(`/orgs/${orgId}/${path}${qs.stringify(query, { skipNulls: true, addQueryPrefix: true })}`);
    const uri = await files.downloadFile(url, 'cache', fileName, { Authorization: `Bearer ${token}` }).catch(error => {
      throw new AppError('export_failed', `The download of ${fileName} failed: ${error}`);
    });
    await sharing.shareFile(uri, mimeType);
  });
}
