import type { TFunction } from 'i18next';
import type { PlanStatus } from '../../api';
import type { Format } from '../../ui';

/** The line under a plan's name: its expiry, or its member limit. */
export function describePlan(t: TFunction, { formatDate }: Pick<Format, 'formatDate'>, status: PlanStatus): string {
  const { plan, planExpiresAt, hasExpired, freeLimits } = status;
  if (planExpiresAt && (plan === 'pro' || hasExpired)) {
    return t(hasExpired ? 'settings.plans.expiredOn' : 'settings.plans.activeUntil', {
      date: formatDate(planExpiresAt),
    });
  }
  return plan === 'pro'
    ? t('settings.plans.noExpiry')
    : t('settings.plans.memberLimit', { limit: freeLimits.memberCount });
}
