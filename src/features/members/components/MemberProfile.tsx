import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { formatPhone } from '../../../lib/phone';
import { spacing } from '../../../theme';
import { Button, Detail, useFormat } from '../../../ui';
import { hasJoined, type Member } from '../memberRules';

const TOTAL_KEYS = ['totalSentPaise', 'totalReceivedPaise', 'owedToMePaise', 'advancePaise'] as const;

export function MemberProfile({ member }: { member: Member }): ReactElement {
  const { userId, name, accountName, phone, loginPhone, totals } = member;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormat();
  return (
    <Body>
      <Detail label={t('members.profile.phone')} value={phone && formatPhone(phone)} />
      <Detail label={t('members.profile.number')} value={member.memberNumber?.toString()} />
      {hasJoined(member) && <Detail label={t('members.profile.role')} value={t(`common.role.${member.role}`)} />}
      <Detail
        label={t(hasJoined(member) ? 'members.profile.joined' : 'members.profile.applied')}
        value={formatDate(member.joinedAt)}
      />
      {accountName !== name && <Detail label={t('members.profile.accountName')} value={accountName} />}
      {loginPhone && loginPhone !== phone ? (
        <Detail label={t('members.profile.loginPhone')} value={formatPhone(loginPhone)} />
      ) : null}
      {!member.hasLogin && <Detail label={t('members.profile.login')} value={t('members.profile.noLogin')} />}
      {TOTAL_KEYS.map(key => (
        <Detail key={key} label={t(`members.totals.${key}`)} value={totals?.[key] ? formatMoney(totals[key]) : null} />
      ))}
      <Button
        isCompact
        variant="tonal"
        icon="pencil-outline"
        label={t('members.edit.action')}
        onPress={() => navigation.navigate('EditMember', { userId })}
      />
    </Body>
  );
}

const Body = styled.View`
  padding: ${spacing.lg}px;
  gap: ${spacing.md}px;
`;
