import { queryOptions } from '@tanstack/react-query';
import { cancelAccountDeletion, editProfile, getAccountDeletion, readData, requestAccountDeletion } from '../../api';
import { type Operation, USER_SCOPE, useOnlineAction } from '../../sync';

export interface ProfileEditPayload {
  /** Omitted when it is unchanged, so that a rename on another phone is kept. */
  name?: string;
  /** The photo becomes the item's image. It is removed if the item has none. */
  isPhotoChanged: boolean;
  updatedAt: string;
}

export const editProfileOperation: Operation<ProfileEditPayload> = {
  name: 'profile.edit',
  resources: ['profile', 'membership'],
  send: ({ isPhotoChanged, ...body }, photoKey) =>
    readData(editProfile({ body: isPhotoChanged ? { ...body, photoKey } : body })),
  describe: (_payload, t) => ({ title: t('account.profile.unsyncedTitle') }),
  openEditor: navigation => navigation.navigate('EditProfile'),
};

export const deletionQuery = queryOptions({
  queryKey: [USER_SCOPE, 'deletion'],
  queryFn: () => readData(getAccountDeletion()),
  // No live update announces another admin's deletion request, which changes `blockingOrganizations`.
  staleTime: 0,
  meta: { resources: ['profile', 'membership'], isTransient: true },
});

export const useRequestDeletion = () => useOnlineAction<void, unknown>(['profile'], () => requestAccountDeletion());

export const useCancelDeletion = () => useOnlineAction<void, unknown>(['profile'], () => cancelAccountDeletion());
