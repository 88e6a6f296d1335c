import { useQuery } from '@tanstack/react-query';
import { useCachedImage, usePendingWrites, useQueuedImage, useUnsyncedItems } from '../../sync';
import type { QueryState } from '../../ui';
import { profileQuery } from '../auth';
import { editProfileOperation } from './api';
import { type MergedProfile, mergeProfileEdits, type ProfileEditItem } from './mergeProfileEdits';

interface ProfileState {
  query: QueryState<MergedProfile>;
  photoUri: string | null;
  /** The oldest edit that the server does not have. If it was refused, it blocks the later ones. */
  unsentEdit: ProfileEditItem | undefined;
}

/** The user's profile, with their queued edits applied. */
export function useProfile(): ProfileState {
  const { data, error, dataUpdatedAt, refetch } = useQuery(profileQuery);
  const edits = usePendingWrites(editProfileOperation, null);
  const unsyncedItems = useUnsyncedItems();
  const profile = data && mergeProfileEdits(data, edits);
  const storedPhoto = useCachedImage(profile?.photo, 'thumbnail');
  const queuedPhoto = useQueuedImage(profile?.photoEdit);
  return {
    query: { data: profile, error, dataUpdatedAt, refetch },
    photoUri: queuedPhoto.uri ?? storedPhoto.uri,
    unsentEdit: edits.find(edit => unsyncedItems.includes(edit)),
  };
}
