import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { Button, EmptyState, Header, QueryView, Screen } from '../../../ui';
import { getPaymentQuery } from '../../payments';
import { Comparison } from '../components/Comparison';

export function ComparePaymentsScreen({ route }: ScreenProps<'ComparePayments'>): ReactElement {
  const { paymentId, otherPaymentId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(getPaymentQuery(useActiveMembership().orgId, paymentId));
  const duplicate = query.data?.duplicates.find(({ payment }) => payment.id === otherPaymentId);
  return (
    <Screen
      header={<Header title={t('verification.compareTitle')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <QueryView query={query}>
        {payment =>
          duplicate ? (
            <>
              <Comparison payment={payment} duplicate={duplicate} />
              <Button
                variant="text"
                label={t('verification.openOther')}
                onPress={() => navigation.navigate('PaymentDetail', { paymentId: otherPaymentId })}
              />
            </>
          ) : (
            <EmptyState
              icon="compare-horizontal"
              title={t('verification.compareEmptyTitle')}
              message={t('verification.compareEmptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
