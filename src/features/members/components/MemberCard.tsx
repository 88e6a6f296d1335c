import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Card, Column, Divider, FigureRow, Pill, Row, Text, useFormat } from '../../../ui';
import { getParticipationQuery } from '../../events';
import { getMembershipPill, MemberAvatar } from '../../organizations';
import { hasJoined, type Member } from '../memberRules';
import { QuickActions } from './QuickActions';

const UNKNOWN_VALUE = '–';

export function MemberCard({ member }: { member: Member }): ReactElement {
  const { name, photo, status, role, joinedAt } = member;
  const { t } = useTranslation();
  const { formatMonth, formatShortDate } = useFormat();
  const caption = hasJoined(member)
    ? t(role === 'admin' ? 'members.adminSince' : 'members.memberSince', { month: formatMonth(joinedAt) })
    : t('members.appliedOn', { date: formatShortDate(joinedAt) });
  return (
    <Card $gap="md">
      <Row $gap="md">
        <MemberAvatar name={name} photo={photo} size={60} />
        <Column $fill>
          <Row $wrap $justify="space-between" $gap="xs">
            <Text variant="heading" role="heading">
              {name}
            </Text>
            <Pill {...getMembershipPill(t, status)} />
          </Row>
          <Text variant="secondary" color="secondaryText">
            {caption}
          </Text>
        </Column>
      </Row>
      <QuickActions member={member} />
      {hasJoined(member) && (
        <>
          <Divider />
          <MemberFigures member={member} />
        </>
      )}
    </Card>
  );
}

function MemberFigures({ member: { userId, owedPaise, totals } }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const participation = useInfiniteQuery(getParticipationQuery(useActiveMembership().orgId, userId)).data?.pages[0];
  const { attendedCount, markedCount } = participation ?? {};
  return (
    <FigureRow
      figures={[
        { label: t('members.totals.savingsPaise'), value: totals ? formatMoney(totals.savingsPaise) : UNKNOWN_VALUE },
        { label: t('members.owes'), value: formatMoney(owedPaise), color: owedPaise > 0 ? 'danger' : 'text' },
        {
          label: t('members.segment.attendance'),
          value: markedCount ? t('members.attendanceCount', { attendedCount, markedCount }) : UNKNOWN_VALUE,
        },
      ]}
    />
  );
}
