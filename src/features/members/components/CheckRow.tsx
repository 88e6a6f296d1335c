import type { ReactElement } from 'react';
import type { DirectoryEntry } from '../../../api';
import { Checkbox, CheckMark, ItemRow, useIsLargeText } from '../../../ui';
import { MemberAvatar } from '../../organizations';

interface CheckRowProps {
  member: DirectoryEntry;
  subtitle: string;
  isChecked: boolean;
  onPress(): void;
}

export function CheckRow({ member, subtitle, isChecked, onPress }: CheckRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Checkbox label={`${member.name}, ${subtitle}`} isChecked={isChecked} onChange={onPress}>
      <ItemRow
        title={member.name}
        subtitle={subtitle}
        leading={!isLargeText && <MemberAvatar name={member.name} photo={member.photo} />}
        trailing={<CheckMark isChecked={isChecked} />}
      />
    </Checkbox>
  );
}
