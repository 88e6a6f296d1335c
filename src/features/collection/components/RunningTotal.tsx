import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AmountText, Card, Pill, ProgressBar, Row, Text, useFormat } from '../../../ui';
import { type CollectionStore, selectSheet } from '../collectionStore';
import { getTotals } from '../sheet';

interface RunningTotalProps {
  store: CollectionStore;
  title: string;
  payablePaise: number;
  hasAttendance: boolean;
}

export function RunningTotal({ store, title, payablePaise, hasAttendance }: RunningTotalProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { cashPaise, presentCount } = getTotals(useStore(store.state, selectSheet));
  return (
    <Card $gap="sm">
      <Row $gap="sm" $justify="space-between">
        <Text variant="secondary" color="secondaryText" numberOfLines={2}>
          {title}
        </Text>
        {hasAttendance && <Pill tone="primary" label={t('collection.presentCount', { count: presentCount })} />}
      </Row>
      <Row $wrap $align="baseline" $gap="xs">
        <AmountText variant="title">{formatMoney(cashPaise)}</AmountText>
        <Text variant="secondary" color="secondaryText">
          {t('collection.ofTotal', { amount: formatMoney(payablePaise) })}
        </Text>
      </Row>
      <ProgressBar fraction={cashPaise / payablePaise} />
    </Card>
  );
}
