import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BilledPeriod } from '../../../api';
import { IconTile, ItemRow, type PillProps, useFormat } from '../../../ui';

export function PeriodRow({ period }: { period: BilledPeriod }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney, getToday } = useFormat();
  const { id, dueDate, openCount } = period;
  const status: PillProps =
    openCount > 0
      ? { label: t('schedules.period.open', { count: openCount }), tone: dueDate < getToday() ? 'danger' : 'warning' }
      : { label: t('schedules.period.closed'), tone: 'success' };
  return (
    <ItemRow
      title={formatDate(dueDate)}
      subtitle={t('schedules.period.collected', {
        settled: formatMoney(period.settledPaise),
        total: formatMoney(period.totalPaise),
      })}
      leading={<IconTile name={openCount > 0 ? 'calendar-outline' : 'calendar-check-outline'} tone={status.tone} />}
      status={status}
      onPress={() => navigation.navigate('Dues', { batch: { id, dueDate } })}
    />
  );
}
