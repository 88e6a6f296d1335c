import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentSummary } from '../../../api';
import { IconTile, ItemRow, RowGroup, Section } from '../../../ui';
import { PaymentRow, useWithPendingPayments } from '../../payments';
import { useAmountMask } from './amountPrivacy';

const MAX_ROW_COUNT = 3;

export function RecentPayments({ payments }: { payments: PaymentSummary[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amountMask = useAmountMask();
  const recentPayments = useWithPendingPayments(payments).slice(0, MAX_ROW_COUNT);
  return (
    <Section
      title={t('home.recentPayments')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Payments', params: {} }),
      }}
    >
      <RowGroup>
        {recentPayments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} amountMask={amountMask} />
        ))}
        {recentPayments.length === 0 && (
          <ItemRow
            title={t('home.noPayments')}
            subtitle={t('home.noPaymentsHint')}
            leading={<IconTile name="image-plus-outline" tone="neutral" />}
            onPress={() => navigation.navigate('UploadPayment')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
