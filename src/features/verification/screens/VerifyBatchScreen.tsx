import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentListItem } from '../../../api';
import { AppError } from '../../../lib/AppError';
import { useActiveMembership } from '../../../session';
import {
  Button,
  Dialog,
  Header,
  LinkButton,
  Notice,
  PagedList,
  Row,
  Screen,
  Text,
  useErrorText,
  useFormat,
  usePageItems,
  useToast,
} from '../../../ui';
import { getQueueQuery } from '../../payments';
import { useVerifyPayments } from '../api';
import { BatchRow } from '../components/BatchRow';
import { getMemberName, getQueueEmptyState } from '../describePayment';

/** Includes the version, so that a payment that is edited after it was selected loses its selection. */
const getSelectionKey = ({ id, version }: PaymentListItem): string => `${id}:${version}`;

export function VerifyBatchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const getErrorText = useErrorText();
  const { formatMoney } = useFormat();
  const queue = useInfiniteQuery(getQueueQuery(useActiveMembership().orgId));
  const verification = useVerifyPayments();
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  // A snapshot, so that a live update cannot change what the open confirmation states.
  const [batch, setBatch] = useState<PaymentListItem[] | null>(null);
  const skippedItems = verification.data?.filter(item => item.outcome !== 'verified') ?? [];

  function getWarning({ id, reviewFlags: [flag] = [] }: PaymentListItem): string | undefined {
    const outcome = skippedItems.find(item => item.id === id)?.outcome;
    return flag ? t(`verification.flag.${flag}.title`) : outcome && getErrorText(new AppError(outcome, outcome));
  }

  const [flagged, unflagged] = partition(usePageItems(queue.data), getWarning);
  const selected = unflagged.filter(payment => selectedKeys.includes(getSelectionKey(payment)));
  const isAllSelected = selected.length === unflagged.length;
  const summarize = (payments: PaymentListItem[]) => ({
    count: payments.length,
    amount: formatMoney(sumBy(payments, payment => payment.amountPaise)),
  });

  async function verifyBatch(payments: PaymentListItem[]): Promise<void> {
    const items = await verification.mutateAsync(payments);
    const verified = payments.filter(({ id }) => items.some(item => item.id === id && item.outcome === 'verified'));
    setSelectedKeys([]);
    if (verified.length > 0) {
      toast.showSuccess(t('verification.batch.verified', summarize(verified)));
    }
  }

  const footer = (skippedItems.length > 0 || unflagged.length > 0) && (
    <>
      {skippedItems.length > 0 && (
        <Notice tone="warning" message={t('verification.batch.skipped', { count: skippedItems.length })} />
      )}
      {unflagged.length > 0 && (
        <Button
          label={
            selected.length > 0 ? t('verification.batch.verify', summarize(selected)) : t('verification.batch.select')
          }
          isDisabled={selected.length === 0}
          onPress={() => setBatch(selected)}
        />
      )}
    </>
  );
  const listHeader = (
    <Row $wrap $justify="space-between" $gap="sm">
      <Text variant="secondary" color="secondaryText">
        {t('verification.batch.hint')}
      </Text>
      <LinkButton
        label={t(isAllSelected ? 'verification.batch.selectNone' : 'verification.batch.selectAll')}
        onPress={() => setSelectedKeys(isAllSelected ? [] : unflagged.map(getSelectionKey))}
      />
    </Row>
  );

  return (
    <Screen header={<Header title={t('verification.batch.title')} />} footer={footer}>
      <PagedList
        query={queue}
        items={[...unflagged, ...flagged]}
        getKey={payment => payment.id}
        getSectionTitle={payment => (getWarning(payment) ? t('verification.batch.flagged') : '')}
        renderItem={payment => (
          <BatchRow
            key={payment.id}
            payment={payment}
            warning={getWarning(payment)}
            isSelected={selected.includes(payment)}
            onToggle={() => setSelectedKeys(keys => xor(keys, [getSelectionKey(payment)]))}
          />
        )}
        header={unflagged.length > 0 && listHeader}
        empty={getQueueEmptyState(t, () => navigation.navigate('Tabs', undefined, { pop: true }))}
      />
      {batch && (
        <Dialog
          title={t('verification.batch.confirmTitle', summarize(batch))}
          message={t('verification.batch.confirmMessage')}
          confirmLabel={t('verification.verifyAmount', summarize(batch))}
          onConfirm={() => verifyBatch(batch)}
          onClose={() => setBatch(null)}
        >
          <Notice
            tone="primary"
            icon="account-multiple-outline"
            message={[...new Set(batch.map(getMemberName))].join(', ')}
          />
        </Dialog>
      )}
    </Screen>
  );
}
