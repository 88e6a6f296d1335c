declare namespace ReactNavigation {
  interface RootParamList {
    Loans: undefined;
    LoanDetail: { loanId: string };
  }
}
