import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Funds } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { SummaryCard, useFormat } from '../../../ui';
import { getReceiptsQuery } from '../api';
import { AmountChart, useHeadLines } from '../components/AmountChart';
import { Glossary } from '../components/Glossary';
import { ReportBody, ReportScreen } from '../components/ReportScreen';
import { usePeriod } from '../usePeriod';

export function ReceiptsScreen({ route }: ScreenProps<'ReceiptsReport'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const toLines = useHeadLines();
  const { range, rangeText, periodFilter } = usePeriod(route.params.period);
  const query = useQuery(getReceiptsQuery(useActiveMembership().orgId, range));
  const describeFunds = ({ cashPaise, bankPaise }: Funds): string =>
    t('reports.receipts-and-payments.funds', { cash: formatMoney(cashPaise), bank: formatMoney(bankPaise) });
  return (
    <ReportScreen name="receipts-and-payments" dates={range} canExport={Boolean(query.data)}>
      <ReportBody query={query} filter={periodFilter}>
        {({ opening, closing, receipts, receiptsPaise, payments, paymentsPaise }) => (
          <>
            <SummaryCard
              label={t('reports.term.closing')}
              amount={formatMoney(closing.totalPaise)}
              caption={rangeText}
              figures={[
                { label: t('reports.term.cash'), value: formatMoney(closing.cashPaise) },
                { label: t('reports.term.bank'), value: formatMoney(closing.bankPaise) },
              ]}
            />
            <AmountChart
              title={t('reports.receipts-and-payments.summary')}
              lines={[
                {
                  label: t('reports.term.opening'),
                  amountPaise: opening.totalPaise,
                  caption: describeFunds(opening),
                  color: 'chartBar',
                },
                { label: `+ ${t('reports.term.receipts')}`, amountPaise: receiptsPaise },
                { label: `− ${t('reports.term.payments')}`, amountPaise: paymentsPaise, color: 'accent' },
              ]}
              totalLabel={t('reports.term.closing')}
              totalPaise={closing.totalPaise}
            />
            <AmountChart title={t('reports.term.receipts')} lines={toLines(receipts)} totalPaise={receiptsPaise} />
            <AmountChart
              title={t('reports.term.payments')}
              lines={toLines(payments, 'accent')}
              totalPaise={paymentsPaise}
            />
            <Glossary terms={['opening', 'closing', 'netAdvances']} />
          </>
        )}
      </ReportBody>
    </ReportScreen>
  );
}
