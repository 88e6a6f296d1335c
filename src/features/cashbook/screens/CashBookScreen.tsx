import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Header, Screen } from '../../../ui';
import { GroupTotals } from '../components/GroupTotals';
import { Register } from '../components/Register';

export function CashBookScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useActiveMembership();
  return <Screen header={<Header title={t('cashbook.title')} />}>{isAdmin ? <Register /> : <GroupTotals />}</Screen>;
}
