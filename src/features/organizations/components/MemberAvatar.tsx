import type { ReactElement } from 'react';
import type { SignedImage } from '../../../api';
import { useCachedImage } from '../../../sync';
import { Avatar } from '../../../ui';

interface MemberAvatarProps {
  name: string;
  photo: SignedImage | null | undefined;
  size?: number;
}

export function MemberAvatar({ name, photo, size }: MemberAvatarProps): ReactElement {
  return <Avatar name={name} size={size} photoUri={useCachedImage(photo, 'thumbnail').uri} />;
}
