// @ts-nocheck

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { AcceptLoanData, AcceptLoanErrors, AcceptLoanResponses, AddMemberData, AddMemberErrors, AddMemberResponses, ApproveEventData, ApproveEventErrors, ApproveEventResponses, ApproveLoanData, ApproveLoanErrors, ApproveLoanResponses, ApproveMemberData, ApproveMemberErrors, ApproveMemberResponses, ApproveMembersData, ApproveMembersErrors, ApproveMembersResponses, AssignChitTicketsData, AssignChitTicketsErrors, AssignChitTicketsResponses, CancelAccountDeletionData, CancelAccountDeletionErrors, CancelAccountDeletionResponses, CancelEventData, CancelEventErrors, CancelEventResponses, CancelLoanData, CancelLoanErrors, CancelLoanPrepaymentData, CancelLoanPrepaymentErrors, CancelLoanPrepaymentResponses, CancelLoanResponses, CheckDuplicatePaymentData, CheckDuplicatePaymentErrors, CheckDuplicatePaymentResponses, CloseInboxTicketData, CloseInboxTicketErrors, CloseInboxTicketResponses, CloseOwnTicketData, CloseOwnTicketErrors, CloseOwnTicketResponses, ConfirmCreditData, ConfirmCreditErrors, ConfirmCreditResponses, CorrectChitAuctionData, CorrectChitAuctionErrors, CorrectChitAuctionResponses, CreateCashEntryData, CreateCashEntryErrors, CreateCashEntryResponses, CreateChitData, CreateChitErrors, CreateChitResponses, CreateDueBatchData, CreateDueBatchErrors, CreateDueBatchResponses, CreateDueData, CreateDueErrors, CreateDueResponses, CreateEventData, CreateEventErrors, CreateEventResponses, CreateLoanData, CreateLoanErrors, CreateLoanResponses, CreateOrganizationData, CreateOrganizationErrors, CreateOrganizationResponses, CreatePaymentData, CreatePaymentErrors, CreatePaymentResponses, CreateScheduleData, CreateScheduleErrors, CreateScheduleResponses, CreateTicketData, CreateTicketErrors, CreateTicketResponses, CreateWithdrawalData, CreateWithdrawalErrors, CreateWithdrawalResponses, DeactivateMemberData, DeactivateMemberErrors, DeactivateMemberResponses, DemoteMemberData, DemoteMemberErrors, DemoteMemberResponses, DiscardChitData, DiscardChitErrors, DiscardChitResponses, DownloadMediaData, DownloadMediaErrors, DownloadMediaResponses, DownloadMemberTemplateData, DownloadMemberTemplateErrors, DownloadMemberTemplateResponses, EditEventData, EditEventErrors, EditEventResponses, EditProfileData, EditProfileErrors, EditProfileResponses, EndScheduleData, EndScheduleErrors, EndScheduleResponses, ExportAnnualStatementData, ExportAnnualStatementErrors, ExportAnnualStatementResponses, ExportArrearsReportData, ExportArrearsReportErrors, ExportArrearsReportResponses, ExportAttendanceReportData, ExportAttendanceReportErrors, ExportAttendanceReportResponses, ExportBalanceSheetData, ExportBalanceSheetErrors, ExportBalanceSheetResponses, ExportCollectionsReportData, ExportCollectionsReportErrors, ExportCollectionsReportResponses, ExportLoansReportData, ExportLoansReportErrors, ExportLoansReportResponses, ExportPassbookCsvData, ExportPassbookCsvErrors, ExportPassbookCsvResponses, ExportPassbookPdfData, ExportPassbookPdfErrors, ExportPassbookPdfResponses, ExportReceiptsAndPaymentsReportData, ExportReceiptsAndPaymentsReportErrors, ExportReceiptsAndPaymentsReportResponses, ExportTransactionsData, ExportTransactionsErrors, ExportTransactionsResponses, FinishChitData, FinishChitErrors, FinishChitResponses, GetAccountDeletionData, GetAccountDeletionErrors, GetAccountDeletionResponses, GetArrearsReportData, GetArrearsReportErrors, GetArrearsReportResponses, GetAttendanceReportData, GetAttendanceReportErrors, GetAttendanceReportResponses, GetBalancesData, GetBalancesErrors, GetBalanceSheetData, GetBalanceSheetErrors, GetBalanceSheetResponses, GetBalancesResponses, GetBorrowerStandingData, GetBorrowerStandingErrors, GetBorrowerStandingResponses, GetCashBookTotalsData, GetCashBookTotalsErrors, GetCashBookTotalsResponses, GetCashEntryData, GetCashEntryErrors, GetCashEntryResponses, GetChitData, GetChitErrors, GetChitResponses, GetChitTicketData, GetChitTicketErrors, GetChitTicketResponses, GetCollectionSheetData, GetCollectionSheetErrors, GetCollectionSheetResponses, GetCollectionsReportData, GetCollectionsReportErrors, GetCollectionsReportResponses, GetDashboardData, GetDashboardErrors, GetDashboardResponses, GetDirectoryData, GetDirectoryErrors, GetDirectoryResponses, GetDueData, GetDueErrors, GetDueResponses, GetEventData, GetEventErrors, GetEventResponses, GetInboxTicketData, GetInboxTicketErrors, GetInboxTicketResponses, GetLoanData, GetLoanErrors, GetLoanResponses, GetLoansReportData, GetLoansReportErrors, GetLoansReportResponses, GetLoanTotalsData, GetLoanTotalsErrors, GetLoanTotalsResponses, GetMemberData, GetMemberErrors, GetMemberImportProgressData, GetMemberImportProgressErrors, GetMemberImportProgressResponses, GetMemberResponses, GetOrganizationData, GetOrganizationErrors, GetOrganizationResponses, GetOrganizationSettingsData, GetOrganizationSettingsErrors, GetOrganizationSettingsResponses, GetOwnTicketData, GetOwnTicketErrors, GetOwnTicketResponses, GetParticipationData, GetParticipationErrors, GetParticipationResponses, GetPassbookData, GetPassbookErrors, GetPassbookResponses, GetPaymentData, GetPaymentErrors, GetPaymentResponses, GetPlanData, GetPlanErrors, GetPlanResponses, GetProfileData, GetProfileErrors, GetProfileResponses, GetReceiptsAndPaymentsReportData, GetReceiptsAndPaymentsReportErrors, GetReceiptsAndPaymentsReportResponses, GetScheduleData, GetScheduleErrors, GetScheduleResponses, GetTransactionTotalsData, GetTransactionTotalsErrors, GetTransactionTotalsResponses, ImportMembersData, ImportMembersErrors, ImportMembersResponses, JoinEventData, JoinEventErrors, JoinEventResponses, JoinOrganizationData, JoinOrganizationErrors, JoinOrganizationResponses, LeaveEventData, LeaveEventErrors, LeaveEventResponses, ListActivityData, ListActivityErrors, ListActivityResponses, ListAdvancesData, ListAdvancesErrors, ListAdvancesResponses, ListChitsData, ListChitsErrors, ListChitsResponses, ListContractsData, ListContractsErrors, ListContractsResponses, ListDebtorsData, ListDebtorsErrors, ListDebtorsResponses, ListDuesData, ListDuesErrors, ListDuesResponses, ListEventsData, ListEventsErrors, ListEventsResponses, ListInboxTicketsData, ListInboxTicketsErrors, ListInboxTicketsResponses, ListLoansData, ListLoansErrors, ListLoansResponses, ListMemberAttendanceData, ListMemberAttendanceErrors, ListMemberAttendanceResponses, ListMemberSavingsData, ListMemberSavingsErrors, ListMemberSavingsResponses, ListMembersData, ListMembersErrors, ListMembersResponses, ListMovementsData, ListMovementsErrors, ListMovementsResponses, ListOpeningSavingsData, ListOpeningSavingsErrors, ListOpeningSavingsResponses, ListOwnMembershipsData, ListOwnMembershipsErrors, ListOwnMembershipsResponses, ListOwnTicketsData, ListOwnTicketsErrors, ListOwnTicketsResponses, ListPaymentsData, ListPaymentsErrors, ListPaymentsResponses, ListSchedulePeriodsData, ListSchedulePeriodsErrors, ListSchedulePeriodsResponses, ListSchedulesData, ListSchedulesErrors, ListSchedulesResponses, ListTransactionsData, ListTransactionsErrors, ListTransactionsResponses, LogOutData, LogOutErrors, LogOutResponses, MarkAttendanceData, MarkAttendanceErrors, MarkAttendanceResponses, MatchStatementData, MatchStatementErrors, MatchStatementResponses, ParseStatementData, ParseStatementErrors, ParseStatementResponses, PauseScheduleData, PauseScheduleErrors, PauseScheduleResponses, PrepayLoanData, PrepayLoanErrors, PrepayLoanResponses, PreviewChitAuctionData, PreviewChitAuctionErrors, PreviewChitAuctionResponses, PreviewChitData, PreviewChitErrors, PreviewChitResponses, PreviewLoanData, PreviewLoanErrors, PreviewLoanPrepaymentData, PreviewLoanPrepaymentErrors, PreviewLoanPrepaymentResponses, PreviewLoanResponses, PreviewMemberImportData, PreviewMemberImportErrors, PreviewMemberImportResponses, PreviewScheduleData, PreviewScheduleErrors, PreviewScheduleResponses, PreviewScheduleUpdateData, PreviewScheduleUpdateErrors, PreviewScheduleUpdateResponses, PromoteMemberData, PromoteMemberErrors, PromoteMemberResponses, ReactivateMemberData, ReactivateMemberErrors, ReactivateMemberResponses, RecordChitAuctionData, RecordChitAuctionErrors, RecordChitAuctionResponses, RecordCreditData, RecordCreditErrors, RecordCreditResponses, RedeemPlanReceiptData, RedeemPlanReceiptErrors, RedeemPlanReceiptResponses, RefundAdvanceData, RefundAdvanceErrors, RefundAdvanceResponses, RegenerateJoinCodeData, RegenerateJoinCodeErrors, RegenerateJoinCodeResponses, RejectEventData, RejectEventErrors, RejectEventResponses, RejectLoanData, RejectLoanErrors, RejectLoanResponses, RejectMemberData, RejectMemberErrors, RejectMemberResponses, RejectPaymentData, RejectPaymentErrors, RejectPaymentResponses, ReplyToInboxTicketData, ReplyToInboxTicketErrors, ReplyToInboxTicketResponses, ReplyToOwnTicketData, ReplyToOwnTicketErrors, ReplyToOwnTicketResponses, RequestAccountDeletionData, RequestAccountDeletionErrors, RequestAccountDeletionResponses, RequestCodeData, RequestCodeErrors, RequestCodeResponses, ResumeScheduleData, ResumeScheduleErrors, ResumeScheduleResponses, ReverseCashEntryData, ReverseCashEntryErrors, ReverseCashEntryResponses, ReversePaymentData, ReversePaymentErrors, ReversePaymentResponses, StartChitData, StartChitErrors, StartChitResponses, TransferChitTicketData, TransferChitTicketErrors, TransferChitTicketResponses, UnlinkMemberData, UnlinkMemberErrors, UnlinkMemberResponses, UpdateAdvanceTargetsData, UpdateAdvanceTargetsErrors, UpdateAdvanceTargetsResponses, UpdateChitData, UpdateChitErrors, UpdateChitResponses, UpdateMemberData, UpdateMemberErrors, UpdateMemberResponses, UpdateOrganizationSettingsData, UpdateOrganizationSettingsErrors, UpdateOrganizationSettingsResponses, UpdatePasswordData, UpdatePasswordErrors, UpdatePasswordResponses, UpdatePaymentData, UpdatePaymentErrors, UpdatePaymentResponses, UpdateScheduleData, UpdateScheduleErrors, UpdateScheduleResponses, UploadMediaData, UploadMediaErrors, UploadMediaResponses, VerifyCodeData, VerifyCodeErrors, VerifyCodeResponses, VerifyMatchesData, VerifyMatchesErrors, VerifyMatchesResponses, VerifyPaymentData, VerifyPaymentErrors, VerifyPaymentResponses, VerifyPaymentsData, VerifyPaymentsErrors, VerifyPaymentsResponses, WaiveDueData, WaiveDueErrors, WaiveDueResponses, WriteOffLoanData, WriteOffLoanErrors, WriteOffLoanResponses } from './types.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * Request Code
 */
export const requestCode = <ThrowOnError extends boolean = true>(options: Options<RequestCodeData, ThrowOnError>) => (options.client ?? client).post<RequestCodeResponses, RequestCodeErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/code',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Verify Code
 */
export const verifyCode = <ThrowOnError extends boolean = true>(options: Options<VerifyCodeData, ThrowOnError>) => (options.client ?? client).post<VerifyCodeResponses, VerifyCodeErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Update Password
 */
export const updatePassword = <ThrowOnError extends boolean = true>(options: Options<UpdatePasswordData, ThrowOnError>) => (options.client ?? client).post<UpdatePasswordResponses, UpdatePasswordErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/auth/password',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Log Out
 */
export const logOut = <ThrowOnError extends boolean = true>(options?: Options<LogOutData, ThrowOnError>) => (options?.client ?? client).post<LogOutResponses, LogOutErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/auth/logout',
    ...options
});

/**
 * Get Profile
 */
export const getProfile = <ThrowOnError extends boolean = true>(options?: Options<GetProfileData, ThrowOnError>) => (options?.client ?? client).get<GetProfileResponses, GetProfileErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

/**
 * Edit Profile
 */
export const editProfile = <ThrowOnError extends boolean = true>(options: Options<EditProfileData, ThrowOnError>) => (options.client ?? client).patch<EditProfileResponses, EditProfileErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Own Memberships
 */
export const listOwnMemberships = <ThrowOnError extends boolean = true>(options?: Options<ListOwnMembershipsData, ThrowOnError>) => (options?.client ?? client).get<ListOwnMembershipsResponses, ListOwnMembershipsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/memberships',
    ...options
});

/**
 * Join Organization
 */
export const joinOrganization = <ThrowOnError extends boolean = true>(options: Options<JoinOrganizationData, ThrowOnError>) => (options.client ?? client).post<JoinOrganizationResponses, JoinOrganizationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/memberships',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Organization
 */
export const createOrganization = <ThrowOnError extends boolean = true>(options: Options<CreateOrganizationData, ThrowOnError>) => (options.client ?? client).post<CreateOrganizationResponses, CreateOrganizationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Organization
 */
export const getOrganization = <ThrowOnError extends boolean = true>(options: Options<GetOrganizationData, ThrowOnError>) => (options.client ?? client).get<GetOrganizationResponses, GetOrganizationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}',
    ...options
});

/**
 * Get Directory
 */
export const getDirectory = <ThrowOnError extends boolean = true>(options: Options<GetDirectoryData, ThrowOnError>) => (options.client ?? client).get<GetDirectoryResponses, GetDirectoryErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/directory',
    ...options
});

/**
 * Get Dashboard
 */
export const getDashboard = <ThrowOnError extends boolean = true>(options: Options<GetDashboardData, ThrowOnError>) => (options.client ?? client).get<GetDashboardResponses, GetDashboardErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/dashboard',
    ...options
});

/**
 * List Payments
 */
export const listPayments = <ThrowOnError extends boolean = true>(options: Options<ListPaymentsData, ThrowOnError>) => (options.client ?? client).get<ListPaymentsResponses, ListPaymentsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments',
    ...options
});

/**
 * Create Payment
 */
export const createPayment = <ThrowOnError extends boolean = true>(options: Options<CreatePaymentData, ThrowOnError>) => (options.client ?? client).post<CreatePaymentResponses, CreatePaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Check Duplicate Payment
 */
export const checkDuplicatePayment = <ThrowOnError extends boolean = true>(options: Options<CheckDuplicatePaymentData, ThrowOnError>) => (options.client ?? client).post<CheckDuplicatePaymentResponses, CheckDuplicatePaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments/duplicate-check',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Verify Payments
 */
export const verifyPayments = <ThrowOnError extends boolean = true>(options: Options<VerifyPaymentsData, ThrowOnError>) => (options.client ?? client).post<VerifyPaymentsResponses, VerifyPaymentsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Payment
 */
export const getPayment = <ThrowOnError extends boolean = true>(options: Options<GetPaymentData, ThrowOnError>) => (options.client ?? client).get<GetPaymentResponses, GetPaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments/{id}',
    ...options
});

/**
 * Update Payment
 */
export const updatePayment = <ThrowOnError extends boolean = true>(options: Options<UpdatePaymentData, ThrowOnError>) => (options.client ?? client).put<UpdatePaymentResponses, UpdatePaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Verify Payment
 */
export const verifyPayment = <ThrowOnError extends boolean = true>(options: Options<VerifyPaymentData, ThrowOnError>) => (options.client ?? client).post<VerifyPaymentResponses, VerifyPaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments/{id}/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Reject Payment
 */
export const rejectPayment = <ThrowOnError extends boolean = true>(options: Options<RejectPaymentData, ThrowOnError>) => (options.client ?? client).post<RejectPaymentResponses, RejectPaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments/{id}/reject',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Reverse Payment
 */
export const reversePayment = <ThrowOnError extends boolean = true>(options: Options<ReversePaymentData, ThrowOnError>) => (options.client ?? client).post<ReversePaymentResponses, ReversePaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/payments/{id}/reverse',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Advances
 */
export const listAdvances = <ThrowOnError extends boolean = true>(options: Options<ListAdvancesData, ThrowOnError>) => (options.client ?? client).get<ListAdvancesResponses, ListAdvancesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/advances',
    ...options
});

/**
 * Update Advance Targets
 */
export const updateAdvanceTargets = <ThrowOnError extends boolean = true>(options: Options<UpdateAdvanceTargetsData, ThrowOnError>) => (options.client ?? client).put<UpdateAdvanceTargetsResponses, UpdateAdvanceTargetsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/advances/{id}/targets',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Refund Advance
 */
export const refundAdvance = <ThrowOnError extends boolean = true>(options: Options<RefundAdvanceData, ThrowOnError>) => (options.client ?? client).post<RefundAdvanceResponses, RefundAdvanceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/advances/{id}/refund',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Dues
 */
export const listDues = <ThrowOnError extends boolean = true>(options: Options<ListDuesData, ThrowOnError>) => (options.client ?? client).get<ListDuesResponses, ListDuesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/dues',
    ...options
});

/**
 * Create Due
 */
export const createDue = <ThrowOnError extends boolean = true>(options: Options<CreateDueData, ThrowOnError>) => (options.client ?? client).post<CreateDueResponses, CreateDueErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/dues',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Due Batch
 */
export const createDueBatch = <ThrowOnError extends boolean = true>(options: Options<CreateDueBatchData, ThrowOnError>) => (options.client ?? client).post<CreateDueBatchResponses, CreateDueBatchErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/dues/batch',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Due
 */
export const getDue = <ThrowOnError extends boolean = true>(options: Options<GetDueData, ThrowOnError>) => (options.client ?? client).get<GetDueResponses, GetDueErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/dues/{id}',
    ...options
});

/**
 * Waive Due
 */
export const waiveDue = <ThrowOnError extends boolean = true>(options: Options<WaiveDueData, ThrowOnError>) => (options.client ?? client).post<WaiveDueResponses, WaiveDueErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/dues/{id}/waive',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Withdrawal
 */
export const createWithdrawal = <ThrowOnError extends boolean = true>(options: Options<CreateWithdrawalData, ThrowOnError>) => (options.client ?? client).post<CreateWithdrawalResponses, CreateWithdrawalErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/withdrawals',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Balances
 */
export const getBalances = <ThrowOnError extends boolean = true>(options: Options<GetBalancesData, ThrowOnError>) => (options.client ?? client).get<GetBalancesResponses, GetBalancesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/balances',
    ...options
});

/**
 * List Debtors
 */
export const listDebtors = <ThrowOnError extends boolean = true>(options: Options<ListDebtorsData, ThrowOnError>) => (options.client ?? client).get<ListDebtorsResponses, ListDebtorsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/debtors',
    ...options
});

/**
 * Get Collection Sheet
 */
export const getCollectionSheet = <ThrowOnError extends boolean = true>(options: Options<GetCollectionSheetData, ThrowOnError>) => (options.client ?? client).get<GetCollectionSheetResponses, GetCollectionSheetErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/collection-sheet',
    ...options
});

/**
 * List Transactions
 */
export const listTransactions = <ThrowOnError extends boolean = true>(options: Options<ListTransactionsData, ThrowOnError>) => (options.client ?? client).get<ListTransactionsResponses, ListTransactionsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/transactions',
    ...options
});

/**
 * Get Transaction Totals
 */
export const getTransactionTotals = <ThrowOnError extends boolean = true>(options: Options<GetTransactionTotalsData, ThrowOnError>) => (options.client ?? client).get<GetTransactionTotalsResponses, GetTransactionTotalsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/transactions/totals',
    ...options
});

/**
 * Export Transactions
 */
export const exportTransactions = <ThrowOnError extends boolean = true>(options: Options<ExportTransactionsData, ThrowOnError>) => (options.client ?? client).get<ExportTransactionsResponses, ExportTransactionsErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/transactions.csv',
    ...options
});

/**
 * List Activity
 */
export const listActivity = <ThrowOnError extends boolean = true>(options: Options<ListActivityData, ThrowOnError>) => (options.client ?? client).get<ListActivityResponses, ListActivityErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/activity',
    ...options
});

/**
 * List Members
 */
export const listMembers = <ThrowOnError extends boolean = true>(options: Options<ListMembersData, ThrowOnError>) => (options.client ?? client).get<ListMembersResponses, ListMembersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members',
    ...options
});

/**
 * Add Member
 */
export const addMember = <ThrowOnError extends boolean = true>(options: Options<AddMemberData, ThrowOnError>) => (options.client ?? client).post<AddMemberResponses, AddMemberErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Approve Members
 */
export const approveMembers = <ThrowOnError extends boolean = true>(options: Options<ApproveMembersData, ThrowOnError>) => (options.client ?? client).post<ApproveMembersResponses, ApproveMembersErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/approve',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Member
 */
export const getMember = <ThrowOnError extends boolean = true>(options: Options<GetMemberData, ThrowOnError>) => (options.client ?? client).get<GetMemberResponses, GetMemberErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}',
    ...options
});

/**
 * Update Member
 */
export const updateMember = <ThrowOnError extends boolean = true>(options: Options<UpdateMemberData, ThrowOnError>) => (options.client ?? client).patch<UpdateMemberResponses, UpdateMemberErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Approve Member
 */
export const approveMember = <ThrowOnError extends boolean = true>(options: Options<ApproveMemberData, ThrowOnError>) => (options.client ?? client).post<ApproveMemberResponses, ApproveMemberErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}/approve',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Unlink Member
 *
 * Returns the member without a login, whose `userId` differs from the path's.
 */
export const unlinkMember = <ThrowOnError extends boolean = true>(options: Options<UnlinkMemberData, ThrowOnError>) => (options.client ?? client).post<UnlinkMemberResponses, UnlinkMemberErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}/unlink',
    ...options
});

/**
 * Reject Member
 */
export const rejectMember = <ThrowOnError extends boolean = true>(options: Options<RejectMemberData, ThrowOnError>) => (options.client ?? client).post<RejectMemberResponses, RejectMemberErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}/reject',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Deactivate Member
 */
export const deactivateMember = <ThrowOnError extends boolean = true>(options: Options<DeactivateMemberData, ThrowOnError>) => (options.client ?? client).post<DeactivateMemberResponses, DeactivateMemberErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}/deactivate',
    ...options
});

/**
 * Reactivate Member
 */
export const reactivateMember = <ThrowOnError extends boolean = true>(options: Options<ReactivateMemberData, ThrowOnError>) => (options.client ?? client).post<ReactivateMemberResponses, ReactivateMemberErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}/reactivate',
    ...options
});

/**
 * Promote Member
 */
export const promoteMember = <ThrowOnError extends boolean = true>(options: Options<PromoteMemberData, ThrowOnError>) => (options.client ?? client).post<PromoteMemberResponses, PromoteMemberErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}/promote',
    ...options
});

/**
 * Demote Member
 */
export const demoteMember = <ThrowOnError extends boolean = true>(options: Options<DemoteMemberData, ThrowOnError>) => (options.client ?? client).post<DemoteMemberResponses, DemoteMemberErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}/demote',
    ...options
});

/**
 * List Events
 */
export const listEvents = <ThrowOnError extends boolean = true>(options: Options<ListEventsData, ThrowOnError>) => (options.client ?? client).get<ListEventsResponses, ListEventsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events',
    ...options
});

/**
 * Create Event
 */
export const createEvent = <ThrowOnError extends boolean = true>(options: Options<CreateEventData, ThrowOnError>) => (options.client ?? client).post<CreateEventResponses, CreateEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Event
 */
export const getEvent = <ThrowOnError extends boolean = true>(options: Options<GetEventData, ThrowOnError>) => (options.client ?? client).get<GetEventResponses, GetEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}',
    ...options
});

/**
 * Edit Event
 */
export const editEvent = <ThrowOnError extends boolean = true>(options: Options<EditEventData, ThrowOnError>) => (options.client ?? client).put<EditEventResponses, EditEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Approve Event
 */
export const approveEvent = <ThrowOnError extends boolean = true>(options: Options<ApproveEventData, ThrowOnError>) => (options.client ?? client).post<ApproveEventResponses, ApproveEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/approve',
    ...options
});

/**
 * Reject Event
 */
export const rejectEvent = <ThrowOnError extends boolean = true>(options: Options<RejectEventData, ThrowOnError>) => (options.client ?? client).post<RejectEventResponses, RejectEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/reject',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Cancel Event
 */
export const cancelEvent = <ThrowOnError extends boolean = true>(options: Options<CancelEventData, ThrowOnError>) => (options.client ?? client).post<CancelEventResponses, CancelEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/cancel',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Join Event
 */
export const joinEvent = <ThrowOnError extends boolean = true>(options: Options<JoinEventData, ThrowOnError>) => (options.client ?? client).post<JoinEventResponses, JoinEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/join',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Leave Event
 */
export const leaveEvent = <ThrowOnError extends boolean = true>(options: Options<LeaveEventData, ThrowOnError>) => (options.client ?? client).post<LeaveEventResponses, LeaveEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/leave',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Mark Attendance
 */
export const markAttendance = <ThrowOnError extends boolean = true>(options: Options<MarkAttendanceData, ThrowOnError>) => (options.client ?? client).post<MarkAttendanceResponses, MarkAttendanceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/events/{id}/attendance',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Participation
 */
export const getParticipation = <ThrowOnError extends boolean = true>(options: Options<GetParticipationData, ThrowOnError>) => (options.client ?? client).get<GetParticipationResponses, GetParticipationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/members/{userId}/participation',
    ...options
});

/**
 * List Schedules
 */
export const listSchedules = <ThrowOnError extends boolean = true>(options: Options<ListSchedulesData, ThrowOnError>) => (options.client ?? client).get<ListSchedulesResponses, ListSchedulesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/schedules',
    ...options
});

/**
 * Create Schedule
 */
export const createSchedule = <ThrowOnError extends boolean = true>(options: Options<CreateScheduleData, ThrowOnError>) => (options.client ?? client).post<CreateScheduleResponses, CreateScheduleErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/schedules',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Preview Schedule
 */
export const previewSchedule = <ThrowOnError extends boolean = true>(options: Options<PreviewScheduleData, ThrowOnError>) => (options.client ?? client).post<PreviewScheduleResponses, PreviewScheduleErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/schedules/preview',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Schedule
 */
export const getSchedule = <ThrowOnError extends boolean = true>(options: Options<GetScheduleData, ThrowOnError>) => (options.client ?? client).get<GetScheduleResponses, GetScheduleErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/schedules/{id}',
    ...options
});

/**
 * Update Schedule
 */
export const updateSchedule = <ThrowOnError extends boolean = true>(options: Options<UpdateScheduleData, ThrowOnError>) => (options.client ?? client).put<UpdateScheduleResponses, UpdateScheduleErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/schedules/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Preview Schedule Update
 */
export const previewScheduleUpdate = <ThrowOnError extends boolean = true>(options: Options<PreviewScheduleUpdateData, ThrowOnError>) => (options.client ?? client).post<PreviewScheduleUpdateResponses, PreviewScheduleUpdateErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/schedules/{id}/preview',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Schedule Periods
 */
export const listSchedulePeriods = <ThrowOnError extends boolean = true>(options: Options<ListSchedulePeriodsData, ThrowOnError>) => (options.client ?? client).get<ListSchedulePeriodsResponses, ListSchedulePeriodsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/schedules/{id}/periods',
    ...options
});

/**
 * Pause Schedule
 */
export const pauseSchedule = <ThrowOnError extends boolean = true>(options: Options<PauseScheduleData, ThrowOnError>) => (options.client ?? client).post<PauseScheduleResponses, PauseScheduleErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/schedules/{id}/pause',
    ...options
});

/**
 * Resume Schedule
 */
export const resumeSchedule = <ThrowOnError extends boolean = true>(options: Options<ResumeScheduleData, ThrowOnError>) => (options.client ?? client).post<ResumeScheduleResponses, ResumeScheduleErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/schedules/{id}/resume',
    ...options
});

/**
 * End Schedule
 */
export const endSchedule = <ThrowOnError extends boolean = true>(options: Options<EndScheduleData, ThrowOnError>) => (options.client ?? client).post<EndScheduleResponses, EndScheduleErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/schedules/{id}/end',
    ...options
});

/**
 * Get Cash Book Totals
 */
export const getCashBookTotals = <ThrowOnError extends boolean = true>(options: Options<GetCashBookTotalsData, ThrowOnError>) => (options.client ?? client).get<GetCashBookTotalsResponses, GetCashBookTotalsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/cash-book',
    ...options
});

/**
 * List Movements
 */
export const listMovements = <ThrowOnError extends boolean = true>(options: Options<ListMovementsData, ThrowOnError>) => (options.client ?? client).get<ListMovementsResponses, ListMovementsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/cash-book/movements',
    ...options
});

/**
 * Create Cash Entry
 */
export const createCashEntry = <ThrowOnError extends boolean = true>(options: Options<CreateCashEntryData, ThrowOnError>) => (options.client ?? client).post<CreateCashEntryResponses, CreateCashEntryErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/cash-entries',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Cash Entry
 */
export const getCashEntry = <ThrowOnError extends boolean = true>(options: Options<GetCashEntryData, ThrowOnError>) => (options.client ?? client).get<GetCashEntryResponses, GetCashEntryErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/cash-entries/{id}',
    ...options
});

/**
 * Reverse Cash Entry
 */
export const reverseCashEntry = <ThrowOnError extends boolean = true>(options: Options<ReverseCashEntryData, ThrowOnError>) => (options.client ?? client).post<ReverseCashEntryResponses, ReverseCashEntryErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/cash-entries/{id}/reverse',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Member Savings
 */
export const listMemberSavings = <ThrowOnError extends boolean = true>(options: Options<ListMemberSavingsData, ThrowOnError>) => (options.client ?? client).get<ListMemberSavingsResponses, ListMemberSavingsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/savings',
    ...options
});

/**
 * List Opening Savings
 */
export const listOpeningSavings = <ThrowOnError extends boolean = true>(options: Options<ListOpeningSavingsData, ThrowOnError>) => (options.client ?? client).get<ListOpeningSavingsResponses, ListOpeningSavingsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/savings/opening',
    ...options
});

/**
 * Get Collections Report
 */
export const getCollectionsReport = <ThrowOnError extends boolean = true>(options: Options<GetCollectionsReportData, ThrowOnError>) => (options.client ?? client).get<GetCollectionsReportResponses, GetCollectionsReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/collections',
    ...options
});

/**
 * Get Arrears Report
 */
export const getArrearsReport = <ThrowOnError extends boolean = true>(options: Options<GetArrearsReportData, ThrowOnError>) => (options.client ?? client).get<GetArrearsReportResponses, GetArrearsReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/arrears',
    ...options
});

/**
 * Get Loans Report
 */
export const getLoansReport = <ThrowOnError extends boolean = true>(options: Options<GetLoansReportData, ThrowOnError>) => (options.client ?? client).get<GetLoansReportResponses, GetLoansReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/loans',
    ...options
});

/**
 * Get Receipts And Payments Report
 */
export const getReceiptsAndPaymentsReport = <ThrowOnError extends boolean = true>(options: Options<GetReceiptsAndPaymentsReportData, ThrowOnError>) => (options.client ?? client).get<GetReceiptsAndPaymentsReportResponses, GetReceiptsAndPaymentsReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/receipts-and-payments',
    ...options
});

/**
 * Get Balance Sheet
 */
export const getBalanceSheet = <ThrowOnError extends boolean = true>(options: Options<GetBalanceSheetData, ThrowOnError>) => (options.client ?? client).get<GetBalanceSheetResponses, GetBalanceSheetErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/balance-sheet',
    ...options
});

/**
 * Get Attendance Report
 */
export const getAttendanceReport = <ThrowOnError extends boolean = true>(options: Options<GetAttendanceReportData, ThrowOnError>) => (options.client ?? client).get<GetAttendanceReportResponses, GetAttendanceReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/attendance',
    ...options
});

/**
 * List Member Attendance
 */
export const listMemberAttendance = <ThrowOnError extends boolean = true>(options: Options<ListMemberAttendanceData, ThrowOnError>) => (options.client ?? client).get<ListMemberAttendanceResponses, ListMemberAttendanceErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/attendance/members',
    ...options
});

/**
 * Export Collections Report
 */
export const exportCollectionsReport = <ThrowOnError extends boolean = true>(options: Options<ExportCollectionsReportData, ThrowOnError>) => (options.client ?? client).get<ExportCollectionsReportResponses, ExportCollectionsReportErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/collections.csv',
    ...options
});

/**
 * Export Arrears Report
 */
export const exportArrearsReport = <ThrowOnError extends boolean = true>(options: Options<ExportArrearsReportData, ThrowOnError>) => (options.client ?? client).get<ExportArrearsReportResponses, ExportArrearsReportErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/arrears.csv',
    ...options
});

/**
 * Export Loans Report
 */
export const exportLoansReport = <ThrowOnError extends boolean = true>(options: Options<ExportLoansReportData, ThrowOnError>) => (options.client ?? client).get<ExportLoansReportResponses, ExportLoansReportErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/loans.csv',
    ...options
});

/**
 * Export Receipts And Payments Report
 */
export const exportReceiptsAndPaymentsReport = <ThrowOnError extends boolean = true>(options: Options<ExportReceiptsAndPaymentsReportData, ThrowOnError>) => (options.client ?? client).get<ExportReceiptsAndPaymentsReportResponses, ExportReceiptsAndPaymentsReportErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/receipts-and-payments.csv',
    ...options
});

/**
 * Export Balance Sheet
 */
export const exportBalanceSheet = <ThrowOnError extends boolean = true>(options: Options<ExportBalanceSheetData, ThrowOnError>) => (options.client ?? client).get<ExportBalanceSheetResponses, ExportBalanceSheetErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/balance-sheet.csv',
    ...options
});

/**
 * Export Attendance Report
 */
export const exportAttendanceReport = <ThrowOnError extends boolean = true>(options: Options<ExportAttendanceReportData, ThrowOnError>) => (options.client ?? client).get<ExportAttendanceReportResponses, ExportAttendanceReportErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/attendance.csv',
    ...options
});

/**
 * Get Passbook
 */
export const getPassbook = <ThrowOnError extends boolean = true>(options: Options<GetPassbookData, ThrowOnError>) => (options.client ?? client).get<GetPassbookResponses, GetPassbookErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/passbook',
    ...options
});

/**
 * Export Passbook Csv
 */
export const exportPassbookCsv = <ThrowOnError extends boolean = true>(options: Options<ExportPassbookCsvData, ThrowOnError>) => (options.client ?? client).get<ExportPassbookCsvResponses, ExportPassbookCsvErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/passbook.csv',
    ...options
});

/**
 * Export Passbook Pdf
 */
export const exportPassbookPdf = <ThrowOnError extends boolean = true>(options: Options<ExportPassbookPdfData, ThrowOnError>) => (options.client ?? client).get<ExportPassbookPdfResponses, ExportPassbookPdfErrors, ThrowOnError>({
    responseType: 'blob',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/passbook.pdf',
    ...options
});

/**
 * Export Annual Statement
 */
export const exportAnnualStatement = <ThrowOnError extends boolean = true>(options: Options<ExportAnnualStatementData, ThrowOnError>) => (options.client ?? client).get<ExportAnnualStatementResponses, ExportAnnualStatementErrors, ThrowOnError>({
    responseType: 'blob',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/reports/annual-statement.pdf',
    ...options
});

/**
 * Preview Member Import
 */
export const previewMemberImport = <ThrowOnError extends boolean = true>(options: Options<PreviewMemberImportData, ThrowOnError>) => (options.client ?? client).post<PreviewMemberImportResponses, PreviewMemberImportErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/member-imports/preview',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Import Members
 */
export const importMembers = <ThrowOnError extends boolean = true>(options: Options<ImportMembersData, ThrowOnError>) => (options.client ?? client).post<ImportMembersResponses, ImportMembersErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/member-imports',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Get Member Import Progress
 */
export const getMemberImportProgress = <ThrowOnError extends boolean = true>(options: Options<GetMemberImportProgressData, ThrowOnError>) => (options.client ?? client).get<GetMemberImportProgressResponses, GetMemberImportProgressErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/member-imports/progress',
    ...options
});

/**
 * Download Member Template
 */
export const downloadMemberTemplate = <ThrowOnError extends boolean = true>(options: Options<DownloadMemberTemplateData, ThrowOnError>) => (options.client ?? client).get<DownloadMemberTemplateResponses, DownloadMemberTemplateErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/member-imports/template.csv',
    ...options
});

/**
 * Parse Statement
 */
export const parseStatement = <ThrowOnError extends boolean = true>(options: Options<ParseStatementData, ThrowOnError>) => (options.client ?? client).post<ParseStatementResponses, ParseStatementErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/bank-statement/parse',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Match Statement
 */
export const matchStatement = <ThrowOnError extends boolean = true>(options: Options<MatchStatementData, ThrowOnError>) => (options.client ?? client).post<MatchStatementResponses, MatchStatementErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/bank-statement/match',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Verify Matches
 */
export const verifyMatches = <ThrowOnError extends boolean = true>(options: Options<VerifyMatchesData, ThrowOnError>) => (options.client ?? client).post<VerifyMatchesResponses, VerifyMatchesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/bank-statement/verify',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Record Credit
 */
export const recordCredit = <ThrowOnError extends boolean = true>(options: Options<RecordCreditData, ThrowOnError>) => (options.client ?? client).post<RecordCreditResponses, RecordCreditErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/bank-statement/record',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Confirm Credit
 */
export const confirmCredit = <ThrowOnError extends boolean = true>(options: Options<ConfirmCreditData, ThrowOnError>) => (options.client ?? client).post<ConfirmCreditResponses, ConfirmCreditErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/bank-statement/confirm',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Loans
 */
export const listLoans = <ThrowOnError extends boolean = true>(options: Options<ListLoansData, ThrowOnError>) => (options.client ?? client).get<ListLoansResponses, ListLoansErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans',
    ...options
});

/**
 * Create Loan
 */
export const createLoan = <ThrowOnError extends boolean = true>(options: Options<CreateLoanData, ThrowOnError>) => (options.client ?? client).post<CreateLoanResponses, CreateLoanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Preview Loan
 */
export const previewLoan = <ThrowOnError extends boolean = true>(options: Options<PreviewLoanData, ThrowOnError>) => (options.client ?? client).post<PreviewLoanResponses, PreviewLoanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/preview',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Loan Totals
 */
export const getLoanTotals = <ThrowOnError extends boolean = true>(options: Options<GetLoanTotalsData, ThrowOnError>) => (options.client ?? client).get<GetLoanTotalsResponses, GetLoanTotalsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/totals',
    ...options
});

/**
 * Get Borrower Standing
 */
export const getBorrowerStanding = <ThrowOnError extends boolean = true>(options: Options<GetBorrowerStandingData, ThrowOnError>) => (options.client ?? client).get<GetBorrowerStandingResponses, GetBorrowerStandingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/borrowers/{id}',
    ...options
});

/**
 * Get Loan
 */
export const getLoan = <ThrowOnError extends boolean = true>(options: Options<GetLoanData, ThrowOnError>) => (options.client ?? client).get<GetLoanResponses, GetLoanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/{id}',
    ...options
});

/**
 * Approve Loan
 */
export const approveLoan = <ThrowOnError extends boolean = true>(options: Options<ApproveLoanData, ThrowOnError>) => (options.client ?? client).post<ApproveLoanResponses, ApproveLoanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/{id}/approve',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Reject Loan
 */
export const rejectLoan = <ThrowOnError extends boolean = true>(options: Options<RejectLoanData, ThrowOnError>) => (options.client ?? client).post<RejectLoanResponses, RejectLoanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/{id}/reject',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Accept Loan
 */
export const acceptLoan = <ThrowOnError extends boolean = true>(options: Options<AcceptLoanData, ThrowOnError>) => (options.client ?? client).post<AcceptLoanResponses, AcceptLoanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/{id}/accept',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Cancel Loan
 */
export const cancelLoan = <ThrowOnError extends boolean = true>(options: Options<CancelLoanData, ThrowOnError>) => (options.client ?? client).post<CancelLoanResponses, CancelLoanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/{id}/cancel',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Preview Loan Prepayment
 */
export const previewLoanPrepayment = <ThrowOnError extends boolean = true>(options: Options<PreviewLoanPrepaymentData, ThrowOnError>) => (options.client ?? client).post<PreviewLoanPrepaymentResponses, PreviewLoanPrepaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/{id}/prepayments/preview',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Prepay Loan
 */
export const prepayLoan = <ThrowOnError extends boolean = true>(options: Options<PrepayLoanData, ThrowOnError>) => (options.client ?? client).post<PrepayLoanResponses, PrepayLoanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/{id}/prepayments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Cancel Loan Prepayment
 */
export const cancelLoanPrepayment = <ThrowOnError extends boolean = true>(options: Options<CancelLoanPrepaymentData, ThrowOnError>) => (options.client ?? client).post<CancelLoanPrepaymentResponses, CancelLoanPrepaymentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/{id}/prepayments/cancel',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Write Off Loan
 */
export const writeOffLoan = <ThrowOnError extends boolean = true>(options: Options<WriteOffLoanData, ThrowOnError>) => (options.client ?? client).post<WriteOffLoanResponses, WriteOffLoanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/loans/{id}/write-off',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Chits
 */
export const listChits = <ThrowOnError extends boolean = true>(options: Options<ListChitsData, ThrowOnError>) => (options.client ?? client).get<ListChitsResponses, ListChitsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chits',
    ...options
});

/**
 * Create Chit
 */
export const createChit = <ThrowOnError extends boolean = true>(options: Options<CreateChitData, ThrowOnError>) => (options.client ?? client).post<CreateChitResponses, CreateChitErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chits',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Preview Chit
 */
export const previewChit = <ThrowOnError extends boolean = true>(options: Options<PreviewChitData, ThrowOnError>) => (options.client ?? client).post<PreviewChitResponses, PreviewChitErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chits/preview',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Discard Chit
 */
export const discardChit = <ThrowOnError extends boolean = true>(options: Options<DiscardChitData, ThrowOnError>) => (options.client ?? client).delete<DiscardChitResponses, DiscardChitErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chits/{id}',
    ...options
});

/**
 * Get Chit
 */
export const getChit = <ThrowOnError extends boolean = true>(options: Options<GetChitData, ThrowOnError>) => (options.client ?? client).get<GetChitResponses, GetChitErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chits/{id}',
    ...options
});

/**
 * Update Chit
 */
export const updateChit = <ThrowOnError extends boolean = true>(options: Options<UpdateChitData, ThrowOnError>) => (options.client ?? client).put<UpdateChitResponses, UpdateChitErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chits/{id}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Assign Chit Tickets
 */
export const assignChitTickets = <ThrowOnError extends boolean = true>(options: Options<AssignChitTicketsData, ThrowOnError>) => (options.client ?? client).put<AssignChitTicketsResponses, AssignChitTicketsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chits/{id}/tickets',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Start Chit
 */
export const startChit = <ThrowOnError extends boolean = true>(options: Options<StartChitData, ThrowOnError>) => (options.client ?? client).post<StartChitResponses, StartChitErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chits/{id}/start',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Finish Chit
 */
export const finishChit = <ThrowOnError extends boolean = true>(options: Options<FinishChitData, ThrowOnError>) => (options.client ?? client).post<FinishChitResponses, FinishChitErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chits/{id}/finish',
    ...options
});

/**
 * Preview Chit Auction
 */
export const previewChitAuction = <ThrowOnError extends boolean = true>(options: Options<PreviewChitAuctionData, ThrowOnError>) => (options.client ?? client).post<PreviewChitAuctionResponses, PreviewChitAuctionErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chits/{id}/auctions/preview',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Record Chit Auction
 */
export const recordChitAuction = <ThrowOnError extends boolean = true>(options: Options<RecordChitAuctionData, ThrowOnError>) => (options.client ?? client).post<RecordChitAuctionResponses, RecordChitAuctionErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chits/{id}/auctions',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Correct Chit Auction
 */
export const correctChitAuction = <ThrowOnError extends boolean = true>(options: Options<CorrectChitAuctionData, ThrowOnError>) => (options.client ?? client).post<CorrectChitAuctionResponses, CorrectChitAuctionErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chit-auctions/{id}/correct',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Chit Ticket
 */
export const getChitTicket = <ThrowOnError extends boolean = true>(options: Options<GetChitTicketData, ThrowOnError>) => (options.client ?? client).get<GetChitTicketResponses, GetChitTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chit-tickets/{id}',
    ...options
});

/**
 * Transfer Chit Ticket
 */
export const transferChitTicket = <ThrowOnError extends boolean = true>(options: Options<TransferChitTicketData, ThrowOnError>) => (options.client ?? client).post<TransferChitTicketResponses, TransferChitTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/chit-tickets/{id}/transfer',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Contracts
 *
 * The running loans and chit tickets: a member's own, or all for an admin. The app keeps them for offline use.
 */
export const listContracts = <ThrowOnError extends boolean = true>(options: Options<ListContractsData, ThrowOnError>) => (options.client ?? client).get<ListContractsResponses, ListContractsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/contracts',
    ...options
});

/**
 * Get Organization Settings
 */
export const getOrganizationSettings = <ThrowOnError extends boolean = true>(options: Options<GetOrganizationSettingsData, ThrowOnError>) => (options.client ?? client).get<GetOrganizationSettingsResponses, GetOrganizationSettingsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/settings',
    ...options
});

/**
 * Update Organization Settings
 */
export const updateOrganizationSettings = <ThrowOnError extends boolean = true>(options: Options<UpdateOrganizationSettingsData, ThrowOnError>) => (options.client ?? client).patch<UpdateOrganizationSettingsResponses, UpdateOrganizationSettingsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/settings',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Regenerate Join Code
 */
export const regenerateJoinCode = <ThrowOnError extends boolean = true>(options: Options<RegenerateJoinCodeData, ThrowOnError>) => (options.client ?? client).post<RegenerateJoinCodeResponses, RegenerateJoinCodeErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/join-code',
    ...options
});

/**
 * Get Plan
 */
export const getPlan = <ThrowOnError extends boolean = true>(options: Options<GetPlanData, ThrowOnError>) => (options.client ?? client).get<GetPlanResponses, GetPlanErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/plan',
    ...options
});

/**
 * Redeem Plan Receipt
 */
export const redeemPlanReceipt = <ThrowOnError extends boolean = true>(options: Options<RedeemPlanReceiptData, ThrowOnError>) => (options.client ?? client).post<RedeemPlanReceiptResponses, RedeemPlanReceiptErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/plan',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Own Tickets
 */
export const listOwnTickets = <ThrowOnError extends boolean = true>(options?: Options<ListOwnTicketsData, ThrowOnError>) => (options?.client ?? client).get<ListOwnTicketsResponses, ListOwnTicketsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/tickets',
    ...options
});

/**
 * Create Ticket
 */
export const createTicket = <ThrowOnError extends boolean = true>(options: Options<CreateTicketData, ThrowOnError>) => (options.client ?? client).post<CreateTicketResponses, CreateTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/tickets',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Own Ticket
 */
export const getOwnTicket = <ThrowOnError extends boolean = true>(options: Options<GetOwnTicketData, ThrowOnError>) => (options.client ?? client).get<GetOwnTicketResponses, GetOwnTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/tickets/{ticketId}',
    ...options
});

/**
 * Reply To Own Ticket
 */
export const replyToOwnTicket = <ThrowOnError extends boolean = true>(options: Options<ReplyToOwnTicketData, ThrowOnError>) => (options.client ?? client).post<ReplyToOwnTicketResponses, ReplyToOwnTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/tickets/{ticketId}/replies',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Close Own Ticket
 */
export const closeOwnTicket = <ThrowOnError extends boolean = true>(options: Options<CloseOwnTicketData, ThrowOnError>) => (options.client ?? client).post<CloseOwnTicketResponses, CloseOwnTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/tickets/{ticketId}/close',
    ...options
});

/**
 * List Inbox Tickets
 */
export const listInboxTickets = <ThrowOnError extends boolean = true>(options: Options<ListInboxTicketsData, ThrowOnError>) => (options.client ?? client).get<ListInboxTicketsResponses, ListInboxTicketsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/tickets',
    ...options
});

/**
 * Get Inbox Ticket
 */
export const getInboxTicket = <ThrowOnError extends boolean = true>(options: Options<GetInboxTicketData, ThrowOnError>) => (options.client ?? client).get<GetInboxTicketResponses, GetInboxTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/tickets/{ticketId}',
    ...options
});

/**
 * Reply To Inbox Ticket
 */
export const replyToInboxTicket = <ThrowOnError extends boolean = true>(options: Options<ReplyToInboxTicketData, ThrowOnError>) => (options.client ?? client).post<ReplyToInboxTicketResponses, ReplyToInboxTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/tickets/{ticketId}/replies',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Close Inbox Ticket
 */
export const closeInboxTicket = <ThrowOnError extends boolean = true>(options: Options<CloseInboxTicketData, ThrowOnError>) => (options.client ?? client).post<CloseInboxTicketResponses, CloseInboxTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/orgs/{orgId}/tickets/{ticketId}/close',
    ...options
});

/**
 * Cancel Account Deletion
 */
export const cancelAccountDeletion = <ThrowOnError extends boolean = true>(options?: Options<CancelAccountDeletionData, ThrowOnError>) => (options?.client ?? client).delete<CancelAccountDeletionResponses, CancelAccountDeletionErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/deletion',
    ...options
});

/**
 * Get Account Deletion
 */
export const getAccountDeletion = <ThrowOnError extends boolean = true>(options?: Options<GetAccountDeletionData, ThrowOnError>) => (options?.client ?? client).get<GetAccountDeletionResponses, GetAccountDeletionErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/deletion',
    ...options
});

/**
 * Request Account Deletion
 */
export const requestAccountDeletion = <ThrowOnError extends boolean = true>(options?: Options<RequestAccountDeletionData, ThrowOnError>) => (options?.client ?? client).post<RequestAccountDeletionResponses, RequestAccountDeletionErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/deletion',
    ...options
});

/**
 * Upload Media
 */
export const uploadMedia = <ThrowOnError extends boolean = true>(options: Options<UploadMediaData, ThrowOnError>) => (options.client ?? client).post<UploadMediaResponses, UploadMediaErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/media',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Download Media
 */
export const downloadMedia = <ThrowOnError extends boolean = true>(options: Options<DownloadMediaData, ThrowOnError>) => (options.client ?? client).get<DownloadMediaResponses, DownloadMediaErrors, ThrowOnError>({
    responseType: 'blob',
    url: '/media/{key}/{variant}',
    ...options
});
