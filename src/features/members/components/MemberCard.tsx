import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppError } from '../../../lib/AppError';
import { formatPhone } from '../../../lib/phone';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import {
  Button,
  type ButtonProps,
  Card,
  Column,
  Divider,
  FigureRow,
  Pill,
  Row,
  Text,
  useFormat,
  useToast,
} from '../../../ui';
import { useReminder } from '../../dues';
import { getParticipationQuery } from '../../events';
import { getMembershipPill, MemberAvatar } from '../../organizations';
import { hasJoined, type Member } from '../memberRules';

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

function QuickActions({ member }: { member: Member }): ReactElement | null {
  const { userId, name, phone, status, owedPaise } = member;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { links } = useServices();
  const sendReminder = useReminder();
  const isSelf = useActiveMembership().userId === userId;

  async function dialNumber(number: string): Promise<void> {
    if (!(await links.openUrl(`tel:${number}`))) {
      toast.showError(new AppError('dialer_unavailable', 'No app opens tel: URLs.', { phone: formatPhone(number) }));
    }
  }

  const actions: ButtonProps[] = [];
  if (phone && !isSelf) {
    actions.push({ icon: 'phone-outline', label: t('members.call'), onPress: () => dialNumber(phone) });
  }
  if (owedPaise > 0 && !isSelf) {
    const reminder = { name, phone, amountPaise: owedPaise };
    actions.push({ icon: 'bell-outline', label: t('members.remind'), onPress: () => sendReminder(reminder) });
  }
  if (status === 'active') {
    const openDueForm = (): void => navigation.navigate('DueForm', { debtorUserId: userId });
    actions.push({ icon: 'plus', label: t('members.addDue'), onPress: openDueForm });
  }
  return actions.length > 0 ? (
    <Row $wrap $gap="sm">
      {actions.map(action => (
        <ActionSlot key={action.label}>
          <Button isCompact variant="tonal" {...action} />
        </ActionSlot>
      ))}
    </Row>
  ) : null;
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

const ActionSlot = styled.View`
  flex-grow: 1;
`;
