import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppError } from '../../../lib/AppError';
import { formatPhone } from '../../../lib/phone';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { getColor, radii, sizes, spacing } from '../../../theme';
import { type Action, Icon, type IconName, Row, Text, Touchable, useToast } from '../../../ui';
import { getBalancesQuery } from '../../balances';
import { useReminder } from '../../dues';
import type { Member } from '../memberRules';

const PILL_HEIGHT = 40;

export function QuickActions({ member }: { member: Member }): ReactElement | null {
  const { userId, name, phone, status, owedPaise } = member;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { links } = useServices();
  const sendReminder = useReminder();
  const membership = useActiveMembership();
  const isSelf = membership.userId === userId;
  // `owedPaise` includes dues to other members, which a reminder in the group's name must not ask for.
  const { data: balances } = useQuery({ ...getBalancesQuery(membership.orgId, userId), enabled: owedPaise > 0 });
  const amountPaise = balances?.counterparties.find(counterparty => counterparty.userId === null)?.owedByMePaise;

  async function dialNumber(number: string): Promise<void> {
    if (!(await links.openUrl(`tel:${number}`))) {
      toast.showError(new AppError('dialer_unavailable', 'No app opens tel: URLs.', { phone: formatPhone(number) }));
    }
  }

  const actions: (Action & { icon: IconName })[] = [];
  if (phone && !isSelf) {
    actions.push({ icon: 'phone-outline', label: t('members.call'), onPress: () => dialNumber(phone) });
  }
  if (owedPaise > 0 && amountPaise && !isSelf) {
    const reminder = { name, phone, amountPaise };
    actions.push({ icon: 'bell-outline', label: t('members.remind'), onPress: () => sendReminder(reminder) });
  }
  if (status === 'active') {
    const openDueForm = (): void => navigation.navigate('DueForm', { debtorUserId: userId });
    actions.push({ icon: 'plus', label: t('members.addDue'), onPress: openDueForm });
  }
  return actions.length > 0 ? (
    <Row $wrap $gap="sm">
      {actions.map(({ icon, label, onPress }) => (
        <ActionPill key={label} hitSlop={(sizes.touchTarget - PILL_HEIGHT) / 2} onPress={() => onPress()}>
          <Icon name={icon} size={18} color="primary" />
          <Text variant="label" color="primary">
            {label}
          </Text>
        </ActionPill>
      ))}
    </Row>
  ) : null;
}

// Narrower than a compact `Button`, so that three fit on one line.
const ActionPill = styled(Touchable)`
  flex-grow: 1;
  min-height: ${PILL_HEIGHT}px;
  padding: ${spacing.xs}px ${spacing.sm}px;
  border-radius: ${radii.pill}px;
  background-color: ${getColor('primaryTint')};
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
`;
