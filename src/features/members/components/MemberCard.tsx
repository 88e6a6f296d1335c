import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Card, Column, Divider, FigureRow, Pill, Row, Text, useFormat, useIsLargeText } from '../../../ui';
import { getParticipationQuery } from '../../events';
import { getMembershipPill, MemberAvatar } from '../../organizations';
import { hasJoined, type Member } from '../memberRules';
import { QuickActions } from './QuickActions';

const UNKNOWN_VALUE = '–';
// A longer name gets smaller type, so that its words fit beside the avatar at 320 dp.
const MAX_HEADING_LENGTH = 20;

export function MemberCard({ member }: { member: Member }): ReactElement {
  const { name, photo, status, role, joinedAt } = member;
  const { t } = useTranslation();
  const { formatMonth, formatShortDate } = useFormat();
  const isLargeText = useIsLargeText();
  const caption = hasJoined(member)
    ? t(role === 'admin' ? 'members.adminSince' : 'members.memberSince', { month: formatMonth(joinedAt) })
    : t('members.appliedOn', { date: formatShortDate(joinedAt) });
  return (
    <Card $gap="md">
      <Row $gap="md">
        {!isLargeText && <MemberAvatar name={name} photo={photo} size={60} />}
        <Column $fill $gap="xs">
          <Text variant={name.length > MAX_HEADING_LENGTH ? 'section' : 'heading'} role="heading">
            {name}
          </Text>
          <Row $wrap $gap="xs" $justify="space-between">
            <Text variant="secondary" color="secondaryText">
              {caption}
            </Text>
            <Pill {...getMembershipPill(t, status)} />
          </Row>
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
