import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { formatPhone } from '../../../lib/phone';
import { spacing } from '../../../theme';
import { Button, Detail, FieldPair, useFormat } from '../../../ui';
import { hasJoined, type Member } from '../memberRules';

const TOTAL_KEYS = ['totalSentPaise', 'totalReceivedPaise', 'owedToMePaise', 'advancePaise'] as const;

export function MemberProfile({ member }: { member: Member }): ReactElement {
  const { userId, name, accountName, phone, loginPhone, totals } = member;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormat();
  const details = [
    { label: t('members.profile.phone'), value: phone && formatPhone(phone) },
    { label: t('members.profile.number'), value: member.memberNumber?.toString() },
    { label: t('members.profile.role'), value: hasJoined(member) ? t(`common.role.${member.role}`) : null },
    {
      label: t(hasJoined(member) ? 'members.profile.joined' : 'members.profile.applied'),
      value: formatDate(member.joinedAt),
    },
    { label: t('members.profile.accountName'), value: accountName === name ? null : accountName },
    {
      label: t('members.profile.loginPhone'),
      value: loginPhone === phone ? null : loginPhone && formatPhone(loginPhone),
    },
    ...TOTAL_KEYS.map(key => ({
      label: t(`members.totals.${key}`),
      value: totals?.[key] ? formatMoney(totals[key]) : null,
    })),
  ].filter(detail => detail.value);
  return (
    <Body>
      {chunk(details, 2).map((pair, index) => (
        <FieldPair key={index}>
          {pair.map(detail => (
            <Detail key={detail.label} {...detail} />
          ))}
        </FieldPair>
      ))}
      {!member.hasLogin && <Detail label={t('members.profile.login')} value={t('members.profile.noLogin')} />}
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
  gap: ${spacing.lg}px;
`;
