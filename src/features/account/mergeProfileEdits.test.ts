import type { Profile } from '../../api';
import type { ProfileEditPayload } from './api';
import { mergeProfileEdits, type ProfileEditItem } from './mergeProfileEdits';

const photo = { key: 'stored', url: '/full', thumbnailUrl: '/thumbnail' };
const profile = { name: 'Sunita', photo, updatedAt: '2027-01-10T10:00:00Z' } as Profile;

function createEdit(payload: Partial<ProfileEditPayload>, isFailed = false): ProfileEditItem {
  return {
    isFailed,
    payload: { isPhotoChanged: false, updatedAt: '2027-01-10T11:00:00.000Z', ...payload },
  } as ProfileEditItem;
}

test('a rename keeps the stored photo', () => {
  expect(mergeProfileEdits(profile, [createEdit({ name: 'Sunita Devi' })])).toMatchObject({
    name: 'Sunita Devi',
    photo,
  });
});

test('a later rename keeps a queued photo', () => {
  const photoEdit = createEdit({ isPhotoChanged: true });
  const merged = mergeProfileEdits(profile, [photoEdit, createEdit({ name: 'Sunita Devi' })]);
  expect(merged).toMatchObject({ name: 'Sunita Devi', photo: null, photoEdit });
});

test('a refused edit is not applied', () => {
  expect(mergeProfileEdits(profile, [createEdit({ name: 'Sunita Devi' }, true)])).toEqual(profile);
});

test('an edit older than the profile is not applied', () => {
  const edit = createEdit({ name: 'Sunita Devi', updatedAt: '2027-01-10T09:00:00.000Z' });
  expect(mergeProfileEdits(profile, [edit])).toEqual(profile);
});
