import type { Feature } from '../../sync';
import { getLoansQuery, getLoanTotalsQuery } from './api';
import { LoanCalculatorScreen } from './screens/LoanCalculatorScreen';
import { LoanDetailScreen } from './screens/LoanDetailScreen';
import { LoanFormScreen } from './screens/LoanFormScreen';
import { LoansScreen } from './screens/LoansScreen';

export const loansFeature: Feature = {
  screens: {
    member: {
      Loans: LoansScreen,
      LoanDetail: LoanDetailScreen,
      LoanCalculator: LoanCalculatorScreen,
      LoanForm: LoanFormScreen,
    },
  },
  prefetch: (queryClient, { orgId }) =>
    Promise.all([queryClient.infiniteQuery(getLoansQuery(orgId)), queryClient.query(getLoanTotalsQuery(orgId))]),
};
