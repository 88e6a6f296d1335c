import type { Profile } from '../../api';
import type { OutboxItem } from '../../sync';
import type { ProfileEditPayload } from './api';

export type ProfileEditItem = OutboxItem<ProfileEditPayload>;

export interface MergedProfile extends Profile {
  /** The queued edit whose image replaces `photo`. */
  photoEdit?: ProfileEditItem;
}

/** Applies `edits` in order. Like the server, it skips an edit that is older than the profile. */
export function mergeProfileEdits(profile: Profile, edits: ProfileEditItem[]): MergedProfile {
  return edits.reduce<MergedProfile>((merged, edit) => {
    const { name = merged.name, isPhotoChanged, updatedAt } = edit.payload;
    if (edit.isFailed || Date.parse(updatedAt) < Date.parse(merged.updatedAt)) {
      return merged;
    }
    return { ...merged, name, updatedAt, ...(isPhotoChanged && { photo: null, photoEdit: edit }) };
  }, profile);
}
