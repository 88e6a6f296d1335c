import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DirectoryEntry } from '../../api';
import { useActiveMembership } from '../../session';
import { getDirectoryQuery } from './api';

/** The active organization's members by user id, in the order of their names. Available offline. */
export function useDirectory({ isCacheOnly = false } = {}): Map<string, DirectoryEntry> {
  const { data } = useQuery({ ...getDirectoryQuery(useActiveMembership().orgId), enabled: !isCacheOnly });
  return useMemo(() => new Map(data?.map(entry => [entry.userId, entry])), [data]);
}
