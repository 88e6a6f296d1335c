import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentStatus } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  ChipGroup,
  type EmptyStateProps,
  FloatingButton,
  PagedList,
  Screen,
  TabHeader,
  useFormat,
  usePageItems,
} from '../../../ui';
import { SyncBadge } from '../../unsynced';
import { getPaymentsQuery } from '../api';
import { PaymentRow } from '../components/PaymentRow';
import { useWithPendingPayments } from '../pendingPayments';

const STATUSES: PaymentStatus[] = ['submitted', 'verified', 'rejected'];

export function PaymentsScreen({ route: { params } }: ScreenProps<'Payments'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId } = useActiveMembership();
  const { formatMonth } = useFormat();
  const [status, setStatus] = useState<PaymentStatus | undefined>(params?.status);
  useEffect(() => setStatus(params?.status), [params]);

  const query = useInfiniteQuery(getPaymentsQuery(orgId, { status }));
  const payments = useWithPendingPayments(usePageItems(query.data));
  const openUpload = (): void => navigation.navigate('UploadPayment');
  const empty: EmptyStateProps = status
    ? {
        icon: 'filter-outline',
        title: t('payments.emptyFilterTitle'),
        message: t('payments.emptyFilterMessage'),
        action: { label: t('payments.showAll'), onPress: () => setStatus(undefined) },
      }
    : { icon: 'receipt-text-outline', title: t('payments.emptyTitle'), message: t('payments.emptyMessage') };

  return (
    <Screen header={<TabHeader title={t('common.tabs.Payments')} trailing={<SyncBadge />} />}>
      <PagedList
        hasFloatingButton
        query={query}
        items={payments.filter(payment => !status || payment.status === status)}
        getKey={payment => payment.id}
        getSectionTitle={payment => formatMonth(payment.paidAt)}
        renderItem={payment => <PaymentRow payment={payment} />}
        header={
          <ChipGroup
            label={t('payments.filterLabel')}
            choices={[
              { value: undefined, label: t('common.all') },
              ...STATUSES.map(value => ({ value, label: t(`payments.status.${value}`) })),
            ]}
            value={status}
            onChange={setStatus}
          />
        }
        empty={empty}
      />
      <FloatingButton label={t('payments.upload')} onPress={openUpload} />
    </Screen>
  );
}
