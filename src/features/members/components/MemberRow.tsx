import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberSummary } from '../../../api';
import { ItemRow, useFormat, useIsLargeText } from '../../../ui';
import { MemberAvatar } from '../../organizations';
import { describeMember, getMemberPill } from '../describeMember';

interface MemberRowProps {
  member: MemberSummary;
  /** Leaves its space to the name, in a list whose rows all have one status. */
  isPillHidden: boolean;
}

export const MemberRow = memo(function MemberRowContent({ member, isPillHidden }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const isLargeText = useIsLargeText();
  return (
    <ItemRow
      title={member.name}
      subtitle={describeMember(t, member)}
      leading={!isLargeText && <MemberAvatar name={member.name} photo={member.photo} />}
      amount={member.owedPaise > 0 ? formatMoney(member.owedPaise) : undefined}
      status={isPillHidden ? null : getMemberPill(t, member)}
      onPress={() => navigation.navigate('MemberDetail', { userId: member.userId })}
    />
  );
});
