import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '../../../api';
import { IconTile, ItemRow, RowGroup } from '../../../ui';

/** One row for each kind of loan whose next action belongs to the user. */
export function WaitingLoans({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = [
    { kind: 'loanOffers', count: dashboard.loanOfferCount },
    { kind: 'loanRequests', count: dashboard.admin?.loanRequestCount },
    { kind: 'loanPayouts', count: dashboard.admin?.undisbursedLoanCount },
  ] as const;
  const rows = counts.filter(({ count }) => count);
  return rows.length === 0 ? null : (
    <RowGroup>
      {rows.map(({ kind, count }) => (
        <ItemRow
          key={kind}
          title={t(`home.${kind}`, { count })}
          subtitle={t(`home.${kind}Hint`)}
          leading={<IconTile name="hand-coin-outline" tone="warning" />}
          onPress={() => navigation.navigate('Loans')}
        />
      ))}
    </RowGroup>
  );
}
