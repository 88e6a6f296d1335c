import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BalanceSheet } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { SummaryCard, useFormat } from '../../../ui';
import { getBalanceSheetQuery } from '../api';
import { AmountChart, type AmountLine, useHeadLines } from '../components/AmountChart';
import { CutoffFilter } from '../components/CutoffFilter';
import { Glossary } from '../components/Glossary';
import { ReportBody, ReportScreen } from '../components/ReportScreen';
import { getSurplusTerm } from '../figures';
import { getCutoff } from '../reportDates';

const ASSETS = ['cash', 'bank', 'loans'] as const;
const LIABILITIES = ['savings', 'advances', 'chitFunds', 'grants', 'openingReserve'] as const;
const ALWAYS_SHOWN = ['cash', 'bank', 'savings'];

export function BalanceSheetScreen({ route }: ScreenProps<'BalanceSheet'>): ReactElement {
  const { getToday } = useFormat();
  const [cutoff, setCutoff] = useState(getCutoff(route.params.period, getToday()));
  const query = useQuery(getBalanceSheetQuery(useActiveMembership().orgId, cutoff.date));
  return (
    <ReportScreen name="balance-sheet" dates={{ date: cutoff.date }} canExport={Boolean(query.data)}>
      <ReportBody query={query} filter={<CutoffFilter cutoff={cutoff} onChange={setCutoff} />}>
        {sheet => <Balances sheet={sheet} date={cutoff.date} />}
      </ReportBody>
    </ReportScreen>
  );
}

function Balances({ sheet, date }: { sheet: BalanceSheet; date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const toHeadLines = useHeadLines();
  const { assets, liabilities, incomeStatement } = sheet;
  const balances = { ...assets, ...liabilities };
  const surplusTerm = getSurplusTerm(liabilities.surplusPaise);
  const surplusLabel = t(`reports.term.${surplusTerm}`);

  type Account = (typeof ASSETS | typeof LIABILITIES)[number];
  const isShown = (account: Account): boolean => ALWAYS_SHOWN.includes(account) || balances[`${account}Paise`] !== 0;
  const toLine = (account: Account): AmountLine => ({
    label: t(`reports.term.${account}`),
    amountPaise: balances[`${account}Paise`],
  });
  const expenseLines = toHeadLines(incomeStatement.expenses, 'accent').map(line => ({
    ...line,
    label: `− ${line.label}`,
  }));
  return (
    <>
      <SummaryCard
        label={t('reports.balance-sheet.total')}
        amount={formatMoney(assets.totalPaise)}
        caption={t('reports.balance-sheet.caption', { date: formatDate(date) })}
      />
      <AmountChart
        title={t('reports.balance-sheet.assets')}
        lines={ASSETS.filter(isShown).map(toLine)}
        totalPaise={assets.totalPaise}
      />
      <AmountChart
        title={t('reports.balance-sheet.liabilities')}
        lines={[
          ...LIABILITIES.filter(isShown).map(toLine),
          { label: surplusLabel, amountPaise: liabilities.surplusPaise },
        ]}
        totalPaise={liabilities.totalPaise}
      />
      <AmountChart
        title={t('reports.balance-sheet.incomeStatement')}
        lines={[...toHeadLines(incomeStatement.income), ...expenseLines]}
        totalLabel={surplusLabel}
        totalPaise={incomeStatement.surplusPaise}
      />
      <Glossary terms={[surplusTerm, ...(['loans', ...LIABILITIES] as const).filter(isShown)]} />
    </>
  );
}
