import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MatchReport } from '../../../api';
import { Notice, ProgressBar, SummaryCard, Text, useFormat } from '../../../ui';
import type { Statement } from '../api';
import { countUnbackedProofs } from '../reportLists';
import { ListTiles, type ListTilesProps } from './ListTiles';

interface ReportHeaderProps extends ListTilesProps {
  statement: Statement;
  report: MatchReport;
}

export function ReportHeader({ statement: { credits }, report, ...tileProps }: ReportHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormat();
  const { lists, value, onChange } = tileProps;
  const { accounted, outside } = report;
  const dates = { from: formatShortDate(report.firstDate), to: formatShortDate(report.lastDate) };
  return (
    <>
      <SummaryCard
        label={t(dates.from === dates.to ? 'bankMatching.receivedOn' : 'bankMatching.received', dates)}
        amount={formatMoney(sumBy(credits, 'amountPaise'))}
        caption={t('bankMatching.accounted', {
          accountedCount: accounted.count,
          count: credits.length,
          amount: formatMoney(accounted.amountPaise),
        })}
      >
        <ProgressBar isOnBrand fraction={accounted.count / credits.length} />
      </SummaryCard>
      <ListTiles {...tileProps} />
      {(['proofsWithoutCredit', 'amountMismatches'] as const).map(name => {
        const count = countUnbackedProofs(lists, name);
        const action = value === name ? undefined : { label: t('bankMatching.show'), onPress: () => onChange(name) };
        return count > 0 ? (
          <Notice key={name} tone="danger" message={t(`bankMatching.unbacked.${name}`, { count })} action={action} />
        ) : null;
      })}
      {outside.count > 0 && (value === 'proofsWithoutCredit' || value === 'matches') && (
        <Notice
          tone="neutral"
          message={t('bankMatching.outside', { count: outside.count, amount: formatMoney(outside.amountPaise) })}
        />
      )}
      {lists[value].length > 0 && (
        <Text variant="secondary" color="secondaryText">
          {t(`bankMatching.hint.${value}`)}
        </Text>
      )}
    </>
  );
}
