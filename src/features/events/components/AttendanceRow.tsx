import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { DirectoryEntry } from '../../../api';
import { sizes } from '../../../theme';
import { Icon, ItemRow, Touchable, useIsLargeText } from '../../../ui';
import { MemberAvatar } from '../../organizations';
import { getAttendancePill } from '../describeEvent';

const OPTIONS = [
  { value: true, icon: 'check-circle', outlineIcon: 'check-circle-outline', color: 'success' },
  { value: false, icon: 'close-circle', outlineIcon: 'close-circle-outline', color: 'danger' },
] as const;

interface AttendanceRowProps {
  member: DirectoryEntry;
  attended: boolean | null;
  /** Tapping the selected option clears the mark. */
  onChange(attended: boolean | null): void;
}

export function AttendanceRow({ member: { name, photo }, attended, onChange }: AttendanceRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <ItemRow
      title={name}
      subtitle={getAttendancePill(t, attended).label}
      leading={!isLargeText && <MemberAvatar name={name} photo={photo} />}
      trailing={
        <Options role="radiogroup" aria-label={name} $isStacked={isLargeText}>
          {OPTIONS.map(({ value, icon, outlineIcon, color }) => {
            const isSelected = value === attended;
            return (
              <Option
                key={icon}
                role="radio"
                aria-label={`${name}: ${getAttendancePill(t, value).label}`}
                aria-checked={isSelected}
                onPress={() => onChange(isSelected ? null : value)}
              >
                <Icon name={isSelected ? icon : outlineIcon} size={32} color={isSelected ? color : 'outline'} />
              </Option>
            );
          })}
        </Options>
      }
    />
  );
}

const Options = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  margin: -4px -8px -4px 0px;
`;

const Option = styled(Touchable)`
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
`;
