declare namespace ReactNavigation {
  interface RootParamList {
    Loans: undefined;
    LoanDetail: { loanId: string };
    LoanCalculator: undefined;
    /** `terms` prefill a new loan. With `loan`, an admin approves that request on changed terms. */
    LoanForm: { terms?: import('../../api').LoanTerms; loan?: import('../../api').LoanDetail } | undefined;
  }
}
