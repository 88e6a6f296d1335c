import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { Header, QueryView, Screen } from '../../../ui';
import { getLoanQuery } from '../api';
import {
  ActionDialog,
  type DialogAction,
  getPrimaryAction,
  PrimaryButton,
  SecondaryActions,
} from '../components/LoanActions';
import { LoanNotices } from '../components/LoanNotices';
import { LoanOverview, TermsSection } from '../components/LoanOverview';
import { LoanSchedule } from '../components/LoanSchedule';
import { StandingSection } from '../components/StandingSection';
import { getLoanTitle, hasStarted, isPending } from '../describeLoan';

export function LoanDetailScreen({ route: { params } }: ScreenProps<'LoanDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getLoanQuery(useActiveMembership().orgId, params.loanId));
  const [action, setAction] = useState<DialogAction | null>(null);
  const footer = query.data && getPrimaryAction(query.data) && (
    <PrimaryButton loan={query.data} onOpenDialog={setAction} />
  );
  return (
    <Screen header={<Header title={getLoanTitle(t, query.data)} />} footer={footer}>
      <QueryView query={query}>
        {loan => (
          <>
            <LoanOverview loan={loan} />
            <LoanNotices loan={loan} />
            {loan.actions.includes('approve') && (
              <StandingSection userId={loan.borrowerUserId} payoutPaise={loan.principalPaise - loan.feePaise} />
            )}
            {hasStarted(loan) && <LoanSchedule loan={loan} />}
            <SecondaryActions loan={loan} onOpenDialog={setAction} />
            <TermsSection loan={loan} />
            {isPending(loan) && <LoanSchedule loan={loan} />}
          </>
        )}
      </QueryView>
      {query.data && action && <ActionDialog loan={query.data} action={action} onClose={() => setAction(null)} />}
    </Screen>
  );
}
