import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Period } from '../../../lib/periods';
import { useActiveMembership } from '../../../session';
import { spacing } from '../../../theme';
import { AmountText, Card, type Figure, Row, Text, Touchable, useFormat, useIsLargeText } from '../../../ui';
import { getArrearsQuery, getBalanceSheetQuery, getCollectionsQuery, getLoansReportQuery } from '../api';
import { formatPercent, formatRiskPercent, getPayablePaise, getSurplusTerm, MISSING_FIGURE } from '../figures';
import { getCutoff, type ReportRange } from '../reportDates';
import { useHasLoans } from '../useHasLoans';

const MAX_HALF_WIDTH_VALUE_LENGTH = 10;

interface Tile extends Figure {
  route: 'CollectionsReport' | 'ArrearsReport' | 'LoansReport' | 'BalanceSheet';
}

/** Each tile opens the report that its figure comes from. */
export function HeadlineTiles({ period, range }: { period: Period; range: ReportRange }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { formatMoney, getToday } = useFormat();
  const { orgId, isAdmin } = useActiveMembership();
  const { date } = getCutoff(period, getToday());
  const liabilities = useQuery(getBalanceSheetQuery(orgId, date)).data?.liabilities;
  const totals = useQuery({ ...getCollectionsQuery(orgId, range), enabled: isAdmin }).data?.totals;
  const arrears = useInfiniteQuery({ ...getArrearsQuery(orgId, date), enabled: isAdmin }).data?.pages[0];
  const hasLoans = useHasLoans();
  const portfolio = useInfiniteQuery({ ...getLoansReportQuery(orgId, date), enabled: hasLoans }).data?.pages[0];
  const formatAmount = (paise?: number): string => (paise === undefined ? MISSING_FIGURE : formatMoney(paise));

  const adminTiles: Tile[] = [
    {
      label: t('reports.term.paidShare'),
      value: totals ? formatPercent(totals.settledPaise, getPayablePaise(totals)) : MISSING_FIGURE,
      route: 'CollectionsReport',
    },
    {
      label: t('reports.term.overdue'),
      value: formatAmount(arrears?.totalPaise),
      color: arrears?.totalPaise ? 'danger' : 'text',
      route: 'ArrearsReport',
    },
  ];
  const tiles: Tile[] = [
    { label: t('reports.term.savings'), value: formatAmount(liabilities?.savingsPaise), route: 'BalanceSheet' },
    {
      label: t(`reports.term.${getSurplusTerm(liabilities?.surplusPaise ?? 0)}`),
      value: formatAmount(liabilities?.surplusPaise),
      route: 'BalanceSheet',
    },
    ...(isAdmin ? adminTiles : []),
  ];
  if (hasLoans) {
    tiles.push(
      { label: t('reports.term.loans'), value: formatAmount(portfolio?.outstandingPaise), route: 'LoansReport' },
      {
        label: t('reports.term.atRisk'),
        value: portfolio ? formatRiskPercent(portfolio) : MISSING_FIGURE,
        color: portfolio?.atRiskPaise ? 'danger' : 'text',
        route: 'LoansReport',
      },
    );
  }
  const isFullWidth = isLargeText || tiles.some(({ value }) => value.length > MAX_HALF_WIDTH_VALUE_LENGTH);
  return (
    <Row $wrap $align="stretch" $gap="sm">
      {tiles.map(({ label, value, color, route }) => (
        <TileSlot
          key={label}
          aria-label={`${label} ${value}`}
          $isFullWidth={isFullWidth}
          onPress={() => navigation.navigate(route, { period })}
        >
          <TileCard $justify="space-between">
            <Text variant="secondary" color="secondaryText">
              {label}
            </Text>
            <AmountText variant="section" color={color}>
              {value}
            </AmountText>
          </TileCard>
        </TileSlot>
      ))}
    </Row>
  );
}

const TileSlot = styled(Touchable)<{ $isFullWidth: boolean }>`
  flex-grow: 1;
  width: ${({ $isFullWidth }) => ($isFullWidth ? 100 : 45)}%;
`;

const TileCard = styled(Card)`
  flex-grow: 1;
  padding: ${spacing.md}px ${spacing.lg}px;
`;
