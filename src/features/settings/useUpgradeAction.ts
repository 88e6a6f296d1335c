import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../lib/AppError';
import { ActiveMembershipContext } from '../../session';
import type { Action } from '../../ui';

const PLAN_LIMIT_CODES = ['member_limit_reached', 'event_limit_reached'];

/** Returns the action that goes with a plan limit's message. `onNavigate` closes the dialog that shows it. */
export function useUpgradeAction(onNavigate?: () => void): (error: unknown) => Action | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useContext(ActiveMembershipContext)?.isAdmin;
  function openPlans(): void {
    onNavigate?.();
    navigation.navigate('Plans');
  }
  return error =>
    isAdmin && PLAN_LIMIT_CODES.includes(getErrorCode(error) ?? '')
      ? { label: t('settings.upgrade'), onPress: openPlans }
      : undefined;
}
