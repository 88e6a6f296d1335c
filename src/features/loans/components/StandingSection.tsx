import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BorrowerStanding } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Card, Divider, MissingData, Notice, Section, useFormat, ValueList } from '../../../ui';
import { getStandingQuery } from '../api';

/** What an approver checks: the borrower's record, and whether the group's funds cover `payoutPaise`. */
export function StandingSection({ userId, payoutPaise }: { userId: string; payoutPaise: number }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getStandingQuery(useActiveMembership().orgId, userId));
  return (
    <Section title={t('loans.standing.title')}>
      {query.data ? (
        <StandingFigures standing={query.data} payoutPaise={payoutPaise} />
      ) : (
        <MissingData query={query} skeletonRowCount={2} />
      )}
    </Section>
  );
}

function StandingFigures({ standing, payoutPaise }: { standing: BorrowerStanding; payoutPaise: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { overduePaise, attendedCount, eventCount, cashPaise, bankPaise, promisedPaise } = standing;
  const shortfallPaise = payoutPaise - (cashPaise + bankPaise - promisedPaise);
  return (
    <>
      {payoutPaise > 0 && shortfallPaise > 0 && (
        <Notice tone="warning" message={t('loans.standing.shortfall', { amount: formatMoney(shortfallPaise) })} />
      )}
      <Card $gap="md">
        <ValueList
          figures={[
            { label: t('loans.standing.savings'), value: formatMoney(standing.savingsPaise) },
            {
              label: t('loans.standing.overdue'),
              value: formatMoney(overduePaise),
              color: overduePaise > 0 ? 'danger' : 'success',
            },
            { label: t('loans.standing.otherLoans'), value: formatMoney(standing.loansOutstandingPaise) },
            {
              label: t('loans.standing.attendance'),
              value: t(eventCount ? 'loans.standing.attended' : 'loans.standing.noEvents', {
                attendedCount,
                eventCount,
              }),
            },
          ]}
        />
        <Divider />
        <ValueList
          figures={[
            { label: t('loans.standing.cash'), value: formatMoney(cashPaise) },
            { label: t('loans.standing.bank'), value: formatMoney(bankPaise) },
            promisedPaise > 0 && { label: t('loans.standing.promised'), value: formatMoney(promisedPaise) },
          ]}
        />
      </Card>
    </>
  );
}
