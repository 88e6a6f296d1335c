import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { Button, Header, Notice, QueryView, RowGroup, Screen, Text, useFormat } from '../../../ui';
import { ContractRow } from '../components/ContractRow';
import { DueActions } from '../components/DueActions';
import { DueAllocations } from '../components/DueAllocations';
import { DueOverview } from '../components/DueOverview';
import { DueTimeline } from '../components/DueTimeline';
import { getSettlementAction } from '../getSettlementAction';
import { type LoadedDue, useDue } from '../useDue';

export function DueDetailScreen({ route }: ScreenProps<'DueDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const membership = useActiveMembership();
  const query = useDue(route.params.dueId);
  const action = query.data && getSettlementAction(query.data, membership);
  const footer = query.data && action && (
    <>
      {query.data.debtorUserId !== null && (
        <Text variant="secondary" color="secondaryText" align="center">
          {t(query.data.contract ? `dues.contract.oldestFirst.${query.data.contract.kind}` : 'dues.detail.oldestFirst')}
        </Text>
      )}
      <Button
        label={t(`dues.detail.action.${action.kind}`, { amount: formatMoney(query.data.openPaise) })}
        onPress={() => action.openScreen(navigation)}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('dues.detail.title')} />} footer={footer}>
      <QueryView query={query}>
        {due => (
          <>
            <DueOverview due={due} />
            {due.contract && (
              <RowGroup>
                <ContractRow contract={due.contract} />
              </RowGroup>
            )}
            {due.openPaise > 0 && !action && <Notice tone="info" message={t('dues.detail.awaitingPayout')} />}
            {action?.kind === 'verifyPayout' && <Notice tone="info" message={t('dues.detail.payoutSubmitted')} />}
            <SourcePaymentNotice due={due} />
            {due.openPaise > 0 && <DueActions due={due} />}
            <DueAllocations allocations={due.allocations ?? []} />
            {due.timeline && <DueTimeline due={due} entries={due.timeline} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Explains a refund, or the shortfall that a reversal left. */
function SourcePaymentNotice({ due }: { due: LoadedDue }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paymentId = due.sourcePaymentId;
  return paymentId ? (
    <Notice
      tone="neutral"
      message={t(due.category === 'advance_refund' ? 'dues.detail.refundSource' : 'dues.detail.shortfallSource')}
      action={{
        label: t('dues.detail.openPayment'),
        onPress: () => navigation.navigate('PaymentDetail', { paymentId }),
      }}
    />
  ) : null;
}
