import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { EmptyState, Header, Notice, QueryView, Screen, SummaryCard, useFormat } from '../../../ui';
import { getContractName, useContracts } from '../../dues';
import { getOrganizationQuery } from '../../organizations';
import { UnverifiedNotice } from '../components/UnverifiedNotice';
import { useOpenDues } from '../openDues';
import { UpiInstructions } from '../payNow/UpiInstructions';
import { UploadButton } from '../payNow/UploadButton';

export function PayNowScreen({ route: { params } }: ScreenProps<'PayNow'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId, userId, isAdmin } = useActiveMembership();
  const { formatMoney, formatShortDate } = useFormat();
  // Money must not go to a replaced UPI id, so the cached one is checked on every visit.
  const query = useQuery({ ...getOrganizationQuery(orgId), refetchOnMount: 'always' });
  const dues = useOpenDues(userId, { payerUserId: userId, payeeUserId: null });
  const targetId = params?.targetId;
  const contract = useContracts(userId).find(({ id }) => id === targetId);
  const payableDues = dues?.filter(due => !targetId || due.contractId === targetId);
  const amountPaise = params?.amountPaise ?? (payableDues && sumBy(payableDues, due => due.openPaise));
  return (
    <Screen
      header={<Header title={t('payments.payNow.title')} />}
      footer={
        query.data && (
          <UploadButton hasUpiId={Boolean(query.data.upiId)} targetId={targetId} amountPaise={amountPaise} />
        )
      }
    >
      <QueryView query={query}>
        {({ name, upiId, upiIdChangedAt }) => (
          <>
            {amountPaise !== undefined && (
              <SummaryCard
                label={t('payments.payNow.payTo', { name })}
                amount={formatMoney(amountPaise)}
                caption={
                  amountPaise === 0 ? t('payments.payNow.nothingOwed') : contract && getContractName(t, contract)
                }
              />
            )}
            <UnverifiedNotice direction="to_org" memberUserId={userId} />
            {/* The server reports a change for 7 days. */}
            {upiId && upiIdChangedAt ? (
              <Notice
                tone="warning"
                title={t('payments.payNow.changedTitle', { date: formatShortDate(upiIdChangedAt) })}
                message={t('payments.payNow.changedMessage')}
              />
            ) : null}
            {upiId ? (
              <UpiInstructions upiId={upiId} amountPaise={amountPaise ?? 0} />
            ) : (
              <EmptyState
                icon="qrcode-remove"
                title={t('payments.payNow.noUpiTitle')}
                message={t(isAdmin ? 'payments.payNow.noUpiAdmin' : 'payments.payNow.noUpiMember')}
                action={
                  isAdmin
                    ? { label: t('payments.payNow.addUpiId'), onPress: () => navigation.navigate('GroupSettings') }
                    : undefined
                }
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
